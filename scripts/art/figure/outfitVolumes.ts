// Shorts, shoe and hair for the left half. They join the skin in one mesh, so no layer can
// intersect another after skinning.
import {
  blendShapes,
  computeSmoothIntersection,
  type DistanceFunction,
} from '../geometry/distanceShapes';
import { computeSmoothstep, getDirection } from '../geometry/math';
import { MUSCLES } from './muscleVolumes';
import { JOINTS } from './skeleton';
import { defineCapsule, defineEllipsoid } from './volume';

const EDGE_RADIUS = 0.004;
const FABRIC_THICKNESS = 0.005;
/** Wide enough to bridge the grooves between muscles, as fabric does. */
const FABRIC_BLEND_RADIUS = 0.022;
const WAISTLINE_HEIGHT = 1.03;
const WAISTLINE_SLOPE = 0.12;
const HEM_CENTER = JOINTS.hip.clone().lerp(JOINTS.knee, 0.54);
const THIGH_AXIS = getDirection(JOINTS.hip, JOINTS.knee);
const SHOE_COLLAR_HEIGHT = 0.108;

const SHORTS = {
  waist: defineEllipsoid('torso', [0, 1.25, 0.008], [0, 0.84, 0.004], [0.142, 0.102], 0.02),
  front: defineCapsule('torso', [0, 0.99, 0.035], [0, 0.88, 0.018], [0.064, 0.062], 0.03),
  seat: defineCapsule('torso', [0, 0.93, -0.036], [0.05, 0.93, -0.032], [0.074, 0.072], 0.02),
  leg: defineCapsule('thigh', [0.09, 0.91, 0.004], [0.14, 0.66, 0.008], [0.084, 0.086], 0.02),
};

const getFabricDistance = blendShapes([
  ...Object.values(SHORTS),
  ...MUSCLES.filter(({ group }) => group === 'glutes').map(({ volume }) => ({
    ...volume,
    blendRadius: FABRIC_BLEND_RADIUS,
  })),
]);

/** Distance inside the shorts to the waistline or the hem, whichever is nearer. */
export const getShortsInset: DistanceFunction = (x, y, z) => {
  const waistlineInset = WAISTLINE_HEIGHT - WAISTLINE_SLOPE * z - y;
  const hemInset = (HEM_CENTER.x - x) * THIGH_AXIS.x + (HEM_CENTER.y - y) * THIGH_AXIS.y;
  return Math.min(waistlineInset, hemInset);
};

export const getShortsDistance: DistanceFunction = (x, y, z) =>
  computeSmoothIntersection(
    getFabricDistance(x, y, z) - FABRIC_THICKNESS,
    -getShortsInset(x, y, z),
    EDGE_RADIUS,
  );

const SHOE = {
  heel: defineCapsule('foot', [0.22, 0.02, -0.04], [0.22, 0.1, -0.027], [0.044, 0.038], 0.02),
  sole: defineCapsule('foot', [0.22, 0.014, -0.03], [0.222, 0.01, 0.115], [0.04, 0.048], 0.02),
  instep: defineCapsule('foot', [0.22, 0.08, 0], [0.22, 0.03, 0.11], [0.036, 0.03], 0.02),
  toeBox: defineCapsule('toes', [0.222, 0.01, 0.115], [0.216, 0.012, 0.165], [0.042, 0.034], 0.01),
};
const getUncutShoeDistance = blendShapes(Object.values(SHOE));

export const getShoeDistance: DistanceFunction = (x, y, z) =>
  computeSmoothIntersection(
    getUncutShoeDistance(x, y, z),
    Math.max(-y, y - SHOE_COLLAR_HEIGHT),
    EDGE_RADIUS,
  );

const HAIR = {
  base: defineEllipsoid('head', [0, 1.796, 0], [0, 1.605, -0.004], [0.081, 0.102], 0.01),
  centerLock: defineCapsule('head', [0, 1.778, 0.072], [0, 1.756, -0.02], [0.029, 0.046], 0.012),
  innerLock: defineCapsule(
    'head',
    [0.03, 1.77, 0.066],
    [0.028, 1.75, -0.025],
    [0.025, 0.04],
    0.008,
  ),
  outerLock: defineCapsule(
    'head',
    [0.051, 1.755, 0.05],
    [0.047, 1.735, -0.03],
    [0.02, 0.031],
    0.008,
  ),
};
const getUncutHairDistance = blendShapes(Object.values(HAIR));

/** Height of the hairline from the nape, over the ear and the sideburn, to the forehead. */
function getHairlineHeight(z: number): number {
  const napeHeight = 1.622;
  const earRise = 0.078 * computeSmoothstep(-0.055, -0.008, z);
  const sideburnDrop = 0.025 * computeSmoothstep(0.012, 0.024, z);
  const foreheadRise = 0.07 * computeSmoothstep(0.03, 0.062, z);
  return napeHeight + earRise - sideburnDrop + foreheadRise;
}

export const getHairDistance: DistanceFunction = (x, y, z) =>
  computeSmoothIntersection(getUncutHairDistance(x, y, z), getHairlineHeight(z) - y, EDGE_RADIUS);
