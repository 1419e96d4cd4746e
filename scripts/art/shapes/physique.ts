// What the male and female bodies have in common. Lengths are in metres. Only the left half
// (x >= 0) is defined; the right half is its mirror image.
import { CubicInterpolant, MathUtils } from 'three';
import { type DistanceFunction, getLength } from '../geometry/distanceShapes';

export interface Composition {
  /** 0 for the leanest shape, 1 for the heaviest. */
  fatness: number;
  /** 1 shows every muscle, 0 none. */
  definition: number;
}

export interface Physique {
  /** The picture covers these heights. */
  frame: { bottom: number; top: number };
  /** Neck, torso and legs, with their clothes. */
  getTrunkDistance: DistanceFunction;
  getArmDistance: DistanceFunction;
  /** Distance inside a garment to its nearest edge; negative on bare skin. */
  getGarmentInset: DistanceFunction;
  /** Depth of the navel, folds and muscle grooves, which are also painted darker. */
  getCreaseDepth: DistanceFunction;
}

/** A horizontal cross-section, as its extents along x and z. */
type Section = readonly [inner: number, outer: number, front: number, back: number];

export type LoftRow = readonly [height: number, lean: Section, heavy: Section];

const SLOPE_SAMPLE_OFFSET = 0.004;

/**
 * Returns the surface through `rows`, which ascend in height. `squareness` is the exponent of the
 * cross-section: 2 is an ellipse, and larger values flatten the front and the sides.
 */
export function createLoft(
  rows: readonly LoftRow[],
  fatness: number,
  squareness: number,
): DistanceFunction {
  const heights = rows.map(([height]) => height);
  const extents = rows.flatMap(([, lean, heavy]) =>
    lean.map((extent, index) => MathUtils.lerp(extent, heavy[index], fatness)),
  );
  const interpolant = new CubicInterpolant(heights, extents, 4);

  const getSectionDistance: DistanceFunction = (x, y, z) => {
    const section = interpolant.evaluate(y);
    const halfWidth = (section[1] - section[0]) / 2;
    const halfDepth = (section[2] - section[3]) / 2;
    const offsetX = Math.abs(x - section[0] - halfWidth);
    const offsetZ = Math.abs(z - section[3] - halfDepth);
    const radius =
      ((offsetX / halfWidth) ** squareness + (offsetZ / halfDepth) ** squareness) **
      (1 / squareness);
    return radius === 0 ? -halfDepth : getLength(offsetX, 0, offsetZ) * (1 - 1 / radius);
  };

  return (x, y, z) => {
    const distance = getSectionDistance(x, y, z);
    const slope =
      (getSectionDistance(x, y + SLOPE_SAMPLE_OFFSET, z) - distance) / SLOPE_SAMPLE_OFFSET;
    const surfaceDistance = distance / Math.sqrt(1 + slope * slope);
    return Math.max(surfaceDistance, heights[0] - y, y - heights[heights.length - 1]);
  };
}

/** 1 at `offset` 0, falling to 0.37 at `width`. */
export function computeGaussian(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}
