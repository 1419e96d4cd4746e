// Surface detail of the abdomen: navel, muscle grooves and waist folds.
import type { DistanceFunction } from '../geometry/distanceShapes';
import { computeSmoothstep } from '../geometry/math';
import { computeGaussian } from './physique';

export interface AbdomenOptions {
  navelHeight: number;
  /** Height of the lower edge of the chest. */
  topHeight: number;
  /** Half-width of the rectus abdominis. */
  halfWidth: number;
  /** The next three are 0 to 1. The outline outlasts the segments as body fat rises. */
  outlineStrength: number;
  segmentStrength: number;
  foldStrength: number;
}

/** Heights of the grooves between the segments, from the navel (0) to `topHeight` (1). */
const SEGMENT_POSITIONS = [0.06, 0.4, 0.72];

/** Returns how far the skin is pressed in. */
export function createAbdomenCreases(options: AbdomenOptions): DistanceFunction {
  const { navelHeight, topHeight, halfWidth, outlineStrength, segmentStrength, foldStrength } =
    options;
  return (x, y, z) => {
    const position = (y - navelHeight) / (topHeight - navelHeight);
    const verticalMask =
      computeSmoothstep(-0.75, -0.2, position) * computeSmoothstep(1.1, 0.8, position);
    const edgeX = halfWidth * (1 - 0.3 * Math.min(position - 0.3, 0) ** 2);
    // Shallow grooves are also wider, as under a thicker layer of fat.
    const outlineWidth = 0.019 - 0.008 * outlineStrength;
    const midline = computeGaussian(x, outlineWidth * 0.6) * computeSmoothstep(-0.5, 0.1, position);
    const outline = verticalMask * (0.8 * midline + computeGaussian(x - edgeX, outlineWidth));

    const segments = SEGMENT_POSITIONS.reduce((sum, grooveHeight) => {
      const arch = 0.1 * grooveHeight * (x / halfWidth) ** 2;
      return sum + computeGaussian(position - grooveHeight + arch, 0.05);
    }, 0);
    const segmentMask = computeSmoothstep(edgeX + 0.004, edgeX - 0.02, x);

    const navel = computeGaussian(x, 0.0065) * computeGaussian(y - navelHeight, 0.008);
    const navelHollow = computeGaussian(x, 0.035) * computeGaussian(y - navelHeight, 0.022);
    const foldHeight = navelHeight + 0.045 + 0.9 * x * x;
    const fold = computeGaussian(y - foldHeight, 0.018) * computeSmoothstep(0.06, 0.2, x);

    const frontDepth =
      0.0055 * outlineStrength * outline +
      0.0045 * segmentStrength * segments * segmentMask +
      0.0065 * navel +
      0.006 * foldStrength * navelHollow;
    return frontDepth * computeSmoothstep(0, 0.04, z) + 0.007 * foldStrength * fold;
  };
}
