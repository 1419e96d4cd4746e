// Expands the rib cage and abdomen in the bind pose, before skinning.
import { computeSmoothstep } from '../geometry/math';

/** Relative growth of the trunk at full inhalation, in width and in depth. */
const EXPANSION = { width: 0.045, depth: 0.09 };
/** The back stays in place, so a lying figure does not sink into the floor. */
const BACK_Z = -0.1;

/** `breath` is 0 for exhaled and 1 for inhaled. */
export function applyBreath(bindPositions: Float32Array, breath: number): Float32Array {
  if (breath === 0) return bindPositions;
  const positions = bindPositions.slice();
  for (let i = 0; i < positions.length; i += 3) {
    const weight =
      breath *
      computeSmoothstep(1.02, 1.16, positions[i + 1]) *
      computeSmoothstep(1.5, 1.36, positions[i + 1]) *
      computeSmoothstep(0.24, 0.15, Math.abs(positions[i]));
    positions[i] *= 1 + EXPANSION.width * weight;
    positions[i + 2] += (positions[i + 2] - BACK_Z) * EXPANSION.depth * weight;
  }
  return positions;
}
