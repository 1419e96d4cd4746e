// The left half of the body as a smooth union of volumes: trunk, head, limbs, hand and muscles.
import {
  blendShapes,
  computeSmoothIntersection,
  type DistanceFunction,
} from '../geometry/distanceShapes';
import { MUSCLES } from './muscleVolumes';
import { getHandPoint, JOINTS, PHALANGES, THUMB_JOINT } from './skeleton';
import { defineCapsule, defineEllipsoid, type Volume } from './volume';

const TRUNK = {
  ribCage: defineEllipsoid('torso', [0, 1.52, 0], [0, 1.1, 0.012], [0.15, 0.108], 0.03),
  abdomen: defineEllipsoid('torso', [0, 1.3, 0.01], [0, 0.9, 0.005], [0.122, 0.09], 0.03),
  pelvis: defineEllipsoid('torso', [0, 1.09, 0], [0, 0.84, -0.005], [0.145, 0.092], 0.03),
  clavicle: defineCapsule('torso', [0.03, 1.455, 0.005], JOINTS.shoulder, [0.04, 0.04], 0.03),
  scapula: defineCapsule('torso', [0.05, 1.455, -0.045], [0.16, 1.43, -0.03], [0.04, 0.038], 0.02),
  // Fills the armpit; a deep bind-pose hollow becomes a notch when the arm is overhead.
  armpit: defineCapsule(
    'torso',
    [0.115, 1.35, -0.005],
    [0.19, 1.39, -0.005],
    [0.048, 0.044],
    0.025,
  ),
  neck: defineCapsule('neck', [0, 1.49, -0.015], [0, 1.64, 0], [0.054, 0.048], 0.02),
};

const HEAD = {
  cranium: defineEllipsoid('head', [0, 1.78, 0.006], [0, 1.62, 0.006], [0.074, 0.094], 0.015),
  face: defineEllipsoid('head', [0, 1.74, 0.025], [0, 1.56, 0.06], [0.063, 0.06], 0.02),
  jaw: defineCapsule('head', [0.048, 1.62, 0.018], [0.013, 1.578, 0.08], [0.014, 0.016], 0.02),
  brow: defineCapsule('head', [0.008, 1.699, 0.094], [0.046, 1.702, 0.078], [0.01, 0.008], 0.012),
  nose: defineCapsule('head', [0, 1.686, 0.096], [0, 1.648, 0.113], [0.005, 0.01], 0.012),
  ear: defineEllipsoid(
    'head',
    [0.078, 1.694, -0.002],
    [0.071, 1.637, 0.008],
    [0.008, 0.016],
    0.006,
  ),
};

const EYE_SOCKET = defineCapsule(
  'head',
  [0.026, 1.679, 0.104],
  [0.046, 1.68, 0.095],
  [0.011, 0.011],
  0.012,
);

const LIMBS = [
  defineCapsule('upperArm', JOINTS.shoulder, JOINTS.elbow, [0.04, 0.034], 0.02),
  defineCapsule('forearm', JOINTS.elbow, JOINTS.wrist, [0.034, 0.023], 0.012),
  defineCapsule('thigh', JOINTS.hip, JOINTS.knee, [0.072, 0.046], 0.02),
  defineCapsule('shin', JOINTS.knee, JOINTS.ankle, [0.047, 0.03], 0.012),
  defineCapsule('foot', [0.22, 0.06, -0.035], [0.22, 0.03, 0.115], [0.032, 0.02], 0.02),
];

/** Knuckle offsets towards the thumb, from the index finger to the little finger. */
const KNUCKLE_OFFSETS = [0.027, 0.009, -0.009, -0.027];
/** Lengths relative to the middle finger, in the same order. */
const FINGER_LENGTH_OFFSETS = [-0.008, 0, -0.005, -0.018];
const FINGER_RADIUS = 0.0098;
/** Adjacent fingers overlap: a gap narrower than one mesh cell produces holes. */
const FINGER_BLEND_RADIUS = 0.003;

const THUMB_KNUCKLE = getHandPoint(0.055, 0.045, 0.006);
const THUMB = [
  defineCapsule('thumb', THUMB_JOINT, THUMB_KNUCKLE, [0.018, 0.012], 0.008),
  defineCapsule('thumb', THUMB_KNUCKLE, getHandPoint(0.102, 0.062, 0.008), [0.012, 0.009], 0.004),
];

function createFinger(knuckleOffset: number, index: number): Volume[] {
  const tipEnd = PHALANGES[2].end + FINGER_LENGTH_OFFSETS[index];
  const metacarpalStart = getHandPoint(0, knuckleOffset * 0.35);
  const knuckle = getHandPoint(PHALANGES[0].start, knuckleOffset);
  const phalanges = PHALANGES.map(({ bone, start, end }) =>
    defineCapsule(
      bone,
      getHandPoint(start, knuckleOffset),
      getHandPoint(Math.min(end, tipEnd), knuckleOffset),
      [FINGER_RADIUS, FINGER_RADIUS],
      FINGER_BLEND_RADIUS,
    ),
  );
  return [defineCapsule('hand', metacarpalStart, knuckle, [0.017, 0.0115], 0.012), ...phalanges];
}

export const BODY_VOLUMES: readonly Volume[] = [
  ...Object.values(TRUNK),
  ...Object.values(HEAD),
  ...LIMBS,
  ...KNUCKLE_OFFSETS.flatMap(createFinger),
  ...THUMB,
  ...MUSCLES.map((muscle) => muscle.volume),
];

const getSolidDistance = blendShapes(BODY_VOLUMES);

export const getSkinDistance: DistanceFunction = (x, y, z) =>
  computeSmoothIntersection(
    getSolidDistance(x, y, z),
    -EYE_SOCKET.getDistance(x, y, z),
    EYE_SOCKET.blendRadius,
  );
