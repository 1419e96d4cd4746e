// A 1.80 m man in shorts, with the exercise figure's joints.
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
export const MALE_COMPOSITIONS: readonly Composition[] = [
  { fatness: 0, definition: 1 },
  { fatness: 0.08, definition: 0.74 },
  { fatness: 0.17, definition: 0.48 },
  { fatness: 0.28, definition: 0.22 },
  { fatness: 0.44, definition: 0.03 },
  { fatness: 0.61, definition: 0 },
  { fatness: 0.79, definition: 0 },
  { fatness: 1, definition: 0 },
];

const TORSO: readonly LoftRow[] = [
  [0.8, [-0.03, 0.03, 0.04, -0.03], [-0.04, 0.04, 0.055, -0.04]],
  [0.86, [-0.12, 0.12, 0.088, -0.09], [-0.15, 0.15, 0.12, -0.12]],
  [0.94, [-0.152, 0.152, 0.094, -0.112], [-0.2, 0.2, 0.135, -0.145]],
  [1.01, [-0.143, 0.143, 0.086, -0.095], [-0.214, 0.214, 0.185, -0.135]],
  [1.07, [-0.133, 0.133, 0.09, -0.078], [-0.228, 0.228, 0.226, -0.13]],
  [1.14, [-0.127, 0.127, 0.097, -0.076], [-0.218, 0.218, 0.232, -0.118]],
  [1.22, [-0.14, 0.14, 0.105, -0.088], [-0.206, 0.206, 0.204, -0.118]],
  [1.3, [-0.162, 0.162, 0.106, -0.104], [-0.204, 0.204, 0.158, -0.13]],
  [1.38, [-0.172, 0.172, 0.096, -0.112], [-0.2, 0.2, 0.124, -0.132]],
  [1.44, [-0.165, 0.165, 0.066, -0.1], [-0.186, 0.186, 0.09, -0.12]],
  [1.48, [-0.125, 0.125, 0.036, -0.085], [-0.145, 0.145, 0.058, -0.102]],
  [1.52, [-0.05, 0.05, 0.01, -0.06], [-0.07, 0.07, 0.03, -0.08]],
];

const LEG: readonly LoftRow[] = [
  [0.6, [0.06, 0.19, 0.075, -0.055], [0.05, 0.225, 0.1, -0.075]],
  [0.72, [0.03, 0.188, 0.094, -0.072], [0.018, 0.232, 0.124, -0.1]],
  [0.82, [0.008, 0.18, 0.096, -0.084], [0.002, 0.229, 0.13, -0.12]],
  [0.92, [0.002, 0.165, 0.08, -0.095], [0, 0.212, 0.115, -0.13]],
  [1.02, [0.03, 0.12, 0.04, -0.05], [0.03, 0.17, 0.07, -0.08]],
];

const HEM_HEIGHT = 0.745;
const FABRIC_THICKNESS = 0.004;

export function createMaleBody(composition: Composition): Physique {
  const { fatness, definition } = composition;
  const mix = (lean: number, heavy: number): number => MathUtils.lerp(lean, heavy, fatness);
  const getTorsoDistance = createTorso(composition);
  const getLegDistance = createLoft(LEG, fatness, 2.1);
  const getCreaseDepth = createAbdomenCreases({
    navelHeight: mix(1.095, 1.085),
    topHeight: 1.3,
    halfWidth: 0.072,
    outlineStrength: Math.min(1, 1.25 * definition),
    segmentStrength: 1.2 * computeSmoothstep(0.2, 1, definition),
    foldStrength: computeSmoothstep(0.35, 1, fatness),
  });
  // The waistband dips at the front, under the abdomen.
  const getWaistInset: DistanceFunction = (_x, y, z) => 1.02 - mix(0.14, 0.26) * z - y;
  const getGarmentInset: DistanceFunction = (x, y, z) =>
    Math.min(getWaistInset(x, y, z), y - HEM_HEIGHT);
  const overhang = 0.018 * computeSmoothstep(0.2, 0.9, fatness);

  return {
    frame: { bottom: 0.66, top: 1.585 },
    getTrunkDistance(x, y, z) {
      const waistInset = getWaistInset(x, y, z);
      const waistbandPressure =
        overhang * computeGaussian(waistInset - 0.006, waistInset > 0.006 ? 0.05 : 0.018);
      const fabric = FABRIC_THICKNESS * computeSmoothstep(-0.002, 0.002, getGarmentInset(x, y, z));
      const skinDistance = computeSmoothUnion(
        getTorsoDistance(x, y, z),
        getLegDistance(x, y, z),
        0.02,
      );
      return skinDistance + getCreaseDepth(x, y, z) + waistbandPressure - fabric;
    },
    getArmDistance: createArm({
      shoulder: [mix(0.182, 0.2), 1.412, -0.012],
      abduction: mix(13, 20),
      scale: 1,
      radius: mix(0.046, 0.068),
      definition,
    }),
    getGarmentInset,
    getCreaseDepth,
  };
}

function createTorso({ fatness, definition }: Composition): DistanceFunction {
  const mix = (lean: number, heavy: number): number => MathUtils.lerp(lean, heavy, fatness);
  const getLoftDistance = createLoft(TORSO, fatness, mix(2.6, 2.2));
  const boneBlendRadius = MathUtils.lerp(0.035, 0.014, definition);
  const getNeckDistance = blendShapes([
    defineCapsule(
      'neck',
      [0, 1.46, -0.022],
      [0, 1.66, 0],
      [mix(0.056, 0.074), mix(0.05, 0.07)],
      0.02,
    ),
    defineCapsule(
      'torso',
      [0.02, 1.52, -0.035],
      [mix(0.17, 0.19), 1.438, -0.015],
      [mix(0.034, 0.046), 0.04],
      0.025,
    ),
    defineCapsule('neck', [0.046, 1.62, 0], [0.014, 1.47, 0.036], [0.014, 0.011], boneBlendRadius),
    defineCapsule(
      'torso',
      [0.025, 1.462, 0.04],
      [0.15, 1.46, 0.01],
      [0.009, 0.008],
      boneBlendRadius,
    ),
  ]);
  const chestDepth = mix(0.022, 0.012) + 0.026 * computeSmoothstep(0.45, 1, fatness);
  // The lower edge is sharp on a lean chest, faint at medium fatness, and rounded above that.
  const edgeWidth = MathUtils.lerp(0.045, 0.02, definition);
  const sternumWidth = MathUtils.lerp(0.04, 0.013, definition);
  const getChestRelief = (x: number, y: number): number => {
    const edgeHeight = mix(1.288, 1.268) + 3.6 * (x - mix(0.065, 0.095)) ** 2;
    return (
      chestDepth *
      computeSmoothstep(edgeHeight - edgeWidth / 2, edgeHeight + edgeWidth, y) *
      computeSmoothstep(1.48, mix(1.37, 1.3), y) *
      (1 - 0.55 * computeGaussian(x, sternumWidth))
    );
  };
  return (x, y, z) => {
    const relief = getChestRelief(x, y) * computeSmoothstep(0, 0.08, z);
    const chestDistance = getLoftDistance(x, y, z - relief);
    return computeSmoothUnion(chestDistance, getNeckDistance(x, y, z), boneBlendRadius);
  };
}
