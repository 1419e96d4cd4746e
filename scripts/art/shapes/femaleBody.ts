// A 1.66 m woman in a sports top and shorts. Her shoulders are narrower than the man's, her waist
// is higher, her pelvis is wider, and fat goes to the hips and thighs first.
import { MathUtils } from 'three';
import { defineCapsule } from '../figure/volume';
import { blendShapes, computeSmoothUnion, type DistanceFunction } from '../geometry/distanceShapes';
import { computeSmoothstep } from '../geometry/math';
import { createAbdomenCreases } from './abdomen';
import { createArm } from './arms';
import {
  type Composition,
  computeGaussian,
  createLoft,
  type LoftRow,
  type Physique,
} from './physique';

/** By `shapeIndex`. */
export const FEMALE_COMPOSITIONS: readonly Composition[] = [
  { fatness: 0, definition: 1 },
  { fatness: 0.09, definition: 0.68 },
  { fatness: 0.2, definition: 0.36 },
  { fatness: 0.33, definition: 0.06 },
  { fatness: 0.47, definition: 0 },
  { fatness: 0.63, definition: 0 },
  { fatness: 0.81, definition: 0 },
  { fatness: 1, definition: 0 },
];

const TORSO: readonly LoftRow[] = [
  [0.75, [-0.03, 0.03, 0.03, -0.03], [-0.04, 0.04, 0.055, -0.04]],
  [0.8, [-0.11, 0.11, 0.07, -0.09], [-0.16, 0.16, 0.118, -0.13]],
  [0.87, [-0.15, 0.15, 0.076, -0.115], [-0.222, 0.222, 0.148, -0.165]],
  [0.93, [-0.143, 0.143, 0.074, -0.098], [-0.23, 0.23, 0.195, -0.15]],
  [0.99, [-0.122, 0.122, 0.074, -0.07], [-0.222, 0.222, 0.208, -0.125]],
  [1.06, [-0.104, 0.104, 0.076, -0.06], [-0.2, 0.2, 0.19, -0.108]],
  [1.13, [-0.114, 0.114, 0.085, -0.07], [-0.186, 0.186, 0.16, -0.11]],
  [1.2, [-0.127, 0.127, 0.088, -0.082], [-0.176, 0.176, 0.13, -0.118]],
  [1.27, [-0.137, 0.137, 0.076, -0.088], [-0.174, 0.174, 0.108, -0.116]],
  [1.33, [-0.136, 0.136, 0.05, -0.08], [-0.162, 0.162, 0.074, -0.102]],
  [1.365, [-0.095, 0.095, 0.026, -0.066], [-0.12, 0.12, 0.048, -0.086]],
  [1.395, [-0.04, 0.04, 0.005, -0.05], [-0.055, 0.055, 0.025, -0.066]],
];

const LEG: readonly LoftRow[] = [
  [0.55, [0.045, 0.155, 0.062, -0.05], [0.028, 0.2, 0.092, -0.078]],
  [0.66, [0.026, 0.165, 0.08, -0.064], [0.004, 0.23, 0.122, -0.105]],
  [0.76, [0.01, 0.171, 0.083, -0.078], [-0.004, 0.247, 0.134, -0.13]],
  [0.85, [0.004, 0.163, 0.068, -0.095], [0, 0.24, 0.12, -0.15]],
  [0.96, [0.03, 0.11, 0.03, -0.05], [0.03, 0.185, 0.07, -0.09]],
];

const HEM_HEIGHT = 0.705;
const FABRIC_THICKNESS = 0.003;

export function createFemaleBody(composition: Composition): Physique {
  const { fatness, definition } = composition;
  const mix = (lean: number, heavy: number): number => MathUtils.lerp(lean, heavy, fatness);
  const getTorsoDistance = createTorso(composition);
  const getLegDistance = createLoft(LEG, fatness, 2);
  const getCreaseDepth = createAbdomenCreases({
    navelHeight: mix(1.005, 0.995),
    topHeight: 1.17,
    halfWidth: 0.058,
    outlineStrength: 0.85 * definition,
    segmentStrength: 0.6 * computeSmoothstep(0.5, 1, definition),
    foldStrength: computeSmoothstep(0.3, 1, fatness),
  });
  const getWaistInset: DistanceFunction = (_x, y, z) => 0.965 - 0.13 * z - y;
  const topHemHeight = mix(1.15, 1.128);
  const getGarmentInset: DistanceFunction = (x, y, z) =>
    Math.max(
      Math.min(getWaistInset(x, y, z), y - HEM_HEIGHT),
      Math.min(y - topHemHeight, getTopOpeningInset(x, y, fatness)),
    );
  const bandPressure = 0.009 * computeSmoothstep(0.25, 1, fatness);

  return {
    frame: { bottom: 0.605, top: 1.46 },
    getTrunkDistance(x, y, z) {
      const bands =
        computeGaussian(getWaistInset(x, y, z) - 0.008, 0.02) +
        computeGaussian(y - topHemHeight - 0.008, 0.018);
      const fabric = FABRIC_THICKNESS * computeSmoothstep(-0.002, 0.002, getGarmentInset(x, y, z));
      const skinDistance = computeSmoothUnion(
        getTorsoDistance(x, y, z),
        getLegDistance(x, y, z),
        0.022,
      );
      return skinDistance + getCreaseDepth(x, y, z) + bandPressure * bands - fabric;
    },
    getArmDistance: createArm({
      shoulder: [mix(0.15, 0.178), 1.308, -0.014],
      abduction: mix(15, 23),
      scale: 0.88,
      radius: mix(0.038, 0.073),
      definition: 0.35 * definition,
    }),
    getGarmentInset,
    getCreaseDepth,
  };
}

/** Distance to the neckline or the armhole of the top, whichever is nearer. */
function getTopOpeningInset(x: number, y: number, fatness: number): number {
  const necklineInset = Math.hypot(x, Math.min(0, y - 1.375)) - 0.072;
  const armholeX = MathUtils.lerp(0.112, 0.128, fatness) + 0.1;
  const armholeInset = Math.hypot(Math.min(0, x - armholeX), 0.85 * Math.min(0, y - 1.345)) - 0.1;
  return Math.min(necklineInset, armholeInset);
}

function createTorso({ fatness, definition }: Composition): DistanceFunction {
  const mix = (lean: number, heavy: number): number => MathUtils.lerp(lean, heavy, fatness);
  const getLoftDistance = createLoft(TORSO, fatness, mix(2.4, 2.2));
  const boneBlendRadius = MathUtils.lerp(0.028, 0.014, definition);
  const getNeckDistance = blendShapes([
    defineCapsule(
      'neck',
      [0, 1.35, -0.02],
      [0, 1.54, 0],
      [mix(0.044, 0.06), mix(0.04, 0.056)],
      0.02,
    ),
    defineCapsule(
      'torso',
      [0.02, 1.385, -0.03],
      [mix(0.13, 0.155), 1.34, -0.018],
      [mix(0.022, 0.034), 0.024],
      0.025,
    ),
    defineCapsule(
      'torso',
      [0.02, 1.35, 0.032],
      [0.13, 1.356, 0.002],
      [0.008, 0.008],
      boneBlendRadius,
    ),
  ]);
  const bustHeight = mix(1.224, 1.216);
  const bustX = mix(0.06, 0.082);
  // The top spans both breasts, so the centre dips only slightly.
  const getBustRelief = (x: number, y: number): number => {
    const offsetY = (y - bustHeight) / (y > bustHeight ? mix(0.068, 0.088) : mix(0.042, 0.05));
    const offsetX = (x - bustX) / mix(0.06, 0.085);
    const centerDip = x < bustX ? 0.26 * computeSmoothstep(bustX, 0, x) : 0;
    const radius = Math.hypot(Math.max(0, offsetX), offsetY);
    return mix(0.036, 0.078) * (1 - centerDip) * Math.exp(-(radius ** 2.4));
  };
  return (x, y, z) => {
    const relief = getBustRelief(x, y) * computeSmoothstep(-0.02, 0.11, z);
    const chestDistance = getLoftDistance(x, y, z - relief);
    return computeSmoothUnion(chestDistance, getNeckDistance(x, y, z), boneBlendRadius);
  };
}
