// The exercises of the full-body category that put the hands on the floor.
import { MathUtils } from 'three';
import type { ArmPose, MotionTable, PartialPose } from '../motion/motionFormat';
import { FOREARM_PLANK, HIGH_PLANK, PALMS_ON_FLOOR } from './poses';
import { alternateSides, createPath, createRepetition, mirrorPose } from './sequences';

/**
 * Arms between floor contacts. They keep the 'world' anchor, so the hands travel directly to the
 * floor. `fingerElevation`: 0 points down, 90 forward and 180 up.
 */
function placeWrists(height: number, distance: number, fingerElevation: number): Partial<ArmPose> {
  const radians = MathUtils.degToRad(fingerElevation);
  return {
    anchor: 'world',
    position: [0.24, height, distance],
    elbow: [0.8, -0.6, -0.4],
    fingers: [0, -Math.cos(radians), Math.sin(radians)],
    palm: [-0.5, -Math.sin(radians), -Math.cos(radians)],
    fingerCurl: 0.15,
  };
}

const BURPEE_CROUCH: PartialPose = {
  rootPosition: [0, 0.48, 0.72],
  rootRotation: [72, 0, 0],
  spine: [15, 0, 0],
  head: [-24, 0, 0],
  arms: { ...PALMS_ON_FLOOR, position: [0.21, 0.03, 1.29] },
  legs: { foot: [24, 18, 0], kneeTurnOut: 32 },
};

const BURPEE_KICK: PartialPose = {
  ...BURPEE_CROUCH,
  rootPosition: [0, 0.73, 0.8],
  rootRotation: [103, 0, 0],
  spine: [8, 0, 0],
  legs: { position: [0.17, 0.24, 0.3], foot: [70, 8, 0], kneeTurnOut: 12 },
};

/** Straightens the legs before the hips come down, so the knees stay clear of the floor. */
const BURPEE_LEG_EXTENSION: PartialPose = {
  ...HIGH_PLANK,
  rootPosition: [0, 0.58, 0.81],
  rootRotation: [89, 0, 0],
  legs: { ...HIGH_PLANK.legs, position: [0.11, 0.12, 0.02] },
};

const BURPEE_HALF_SQUAT: PartialPose = {
  rootPosition: [0, 0.64, 0.66],
  rootRotation: [48, 0, 0],
  head: [-18, 0, 0],
  arms: placeWrists(0.58, 1.27, 45),
  legs: { kneeTurnOut: 26 },
};

const ON_LEFT_FOREARM: PartialPose = {
  rootPosition: [0, 0.35, 0.845],
  rootRotation: [79, 0, 0],
  spine: [0, -28, 0],
  leftArm: FOREARM_PLANK.arms,
};

const ON_BOTH_FOREARMS: PartialPose = { ...FOREARM_PLANK, legs: {} };

/** Between the high plank and `ON_LEFT_FOREARM`. */
const LEFT_HAND_LIFTED: PartialPose = {
  rootPosition: [-0.02, 0.41, 0.83],
  rootRotation: [75, 0, 0],
  spine: [0, -8, 0],
  leftArm: { position: [0.18, 0.16, 1.5], elbow: [0.3, -1, 0.3], palm: [-0.6, -0.6, 0] },
};

/** Between `ON_LEFT_FOREARM` and the forearm plank. */
const RIGHT_HAND_LIFTED: PartialPose = {
  ...ON_LEFT_FOREARM,
  rootPosition: [0.01, 0.33, 0.85],
  rootRotation: [80, 0, 0],
  spine: [0, -18, 0],
  rightArm: { position: [-0.19, 0.13, 1.48], elbow: [-0.3, -1, 0.3], palm: [0.6, -0.6, 0] },
};

/** One step of the inchworm. Each wrist is [height, distance from the feet]. */
function walkHands(
  trunk: PartialPose,
  heelPitch: number,
  leftWrist: readonly [number, number],
  rightWrist: readonly [number, number],
): PartialPose {
  return {
    ...trunk,
    arms: PALMS_ON_FLOOR,
    leftArm: { position: [0.21, ...leftWrist] },
    rightArm: { position: [-0.21, ...rightWrist] },
    legs: { foot: [heelPitch, 0, 0] },
  };
}

function foldTrunk(
  hipHeight: number,
  hipDistance: number,
  pitch: number,
  spineBend: number,
): PartialPose {
  return {
    rootPosition: [0, hipHeight, hipDistance],
    rootRotation: [pitch, 0, 0],
    spine: [spineBend, 0, 0],
  };
}

export const CRAWL_MOTIONS: MotionTable = {
  burpee: {
    durationSeconds: 4,
    view: { yaw: 66, pitch: 10 },
    floor: 'mat',
    posterTime: 0.28,
    base: {
      rootPosition: [0, 0.935, 0.81],
      arms: placeWrists(0.905, 0.9, 12),
      legs: { position: [0.23, 0, 0.935], foot: [0, 14, 0], kneeTurnOut: 16 },
    },
    keyframes: [
      { time: 0 },
      { ...BURPEE_HALF_SQUAT, time: 0.1 },
      { ...BURPEE_CROUCH, time: 0.2 },
      { ...BURPEE_KICK, time: 0.28 },
      { ...BURPEE_LEG_EXTENSION, time: 0.32 },
      { ...HIGH_PLANK, time: 0.37 },
      { ...HIGH_PLANK, time: 0.45, breath: 1 },
      { ...BURPEE_LEG_EXTENSION, time: 0.5 },
      { ...BURPEE_KICK, time: 0.54 },
      { ...BURPEE_CROUCH, time: 0.61 },
      { ...BURPEE_HALF_SQUAT, time: 0.7 },
      {
        time: 0.75,
        rootPosition: [0, 0.975, 0.84],
        arms: placeWrists(1.55, 1.32, 115),
        legs: { foot: [38, 14, 0] },
      },
      {
        time: 0.81,
        rootPosition: [0, 1.19, 0.85],
        arms: placeWrists(2.25, 1, 168),
        legs: { position: [0.21, 0.18, 0.92], foot: [48, 12, 0] },
      },
      {
        time: 0.87,
        rootPosition: [0, 0.96, 0.83],
        arms: placeWrists(1.62, 1.29, 120),
        legs: { foot: [30, 14, 0] },
      },
      {
        time: 0.93,
        rootPosition: [0, 0.85, 0.75],
        rootRotation: [14, 0, 0],
        arms: placeWrists(1.02, 1.22, 65),
      },
      { time: 0.99 },
    ],
  },
  'bear-crawl': {
    durationSeconds: 1.6,
    view: { yaw: 70, pitch: 14 },
    floor: 'mat',
    travelSpeed: 0.35,
    posterTime: 0.05,
    base: {
      rootPosition: [0, 0.55, 0],
      rootRotation: [88, 0, 0],
      head: [-14, 0, 0],
      arms: PALMS_ON_FLOOR,
      legs: { foot: [68, 0, 0], kneeTurnOut: 4 },
    },
    keyframes: alternateSides([
      {
        time: 0,
        easing: 'linear',
        leftArm: { position: [0.22, 0.03, 0.68] },
        rightArm: { position: [-0.22, 0.03, 0.4] },
        leftLeg: { position: [0.13, 0, -0.54] },
        rightLeg: { position: [-0.13, 0, -0.26] },
      },
      {
        time: 0.5,
        easing: 'linear',
        rootPosition: [0, 0.565, 0],
        leftArm: { position: [0.22, 0.03, 0.54] },
        rightArm: { position: [-0.22, 0.14, 0.56] },
        leftLeg: { position: [0.13, 0.09, -0.38] },
        rightLeg: { position: [-0.13, 0, -0.4] },
      },
    ]),
  },
  inchworm: {
    durationSeconds: 6,
    view: { yaw: 76, pitch: 10 },
    floor: 'mat',
    posterTime: 0.3,
    base: { legs: { position: [0.1, 0, 0], foot: [0, 0, 0], kneeTurnOut: 0 } },
    keyframes: createRepetition(
      { rootPosition: [0, 0.943, -0.125], arms: placeWrists(0.915, -0.04, 10) },
      { ...foldTrunk(0.925, -0.23, 62, 14), arms: placeWrists(0.61, 0.33, 20) },
      walkHands(foldTrunk(0.91, -0.12, 116, 36), 0, [0.03, 0.38], [0.03, 0.38]),
      walkHands(foldTrunk(0.92, -0.02, 118, 28), 3, [0.12, 0.54], [0.03, 0.38]),
      walkHands(foldTrunk(0.91, 0.12, 121, 21), 12, [0.03, 0.7], [0.03, 0.38]),
      walkHands(foldTrunk(0.88, 0.27, 120, 13), 24, [0.03, 0.7], [0.13, 0.7]),
      walkHands(foldTrunk(0.82, 0.43, 116, 6), 38, [0.03, 0.7], [0.03, 1.02]),
      walkHands(foldTrunk(0.73, 0.6, 105, 3), 54, [0.13, 1.02], [0.03, 1.02]),
      walkHands(foldTrunk(0.62, 0.72, 96, 0), 66, [0.03, 1.29], [0.03, 1.02]),
      walkHands(foldTrunk(0.53, 0.79, 84, 0), 71, [0.03, 1.29], [0.11, 1.17]),
      walkHands(foldTrunk(0.439, 0.835, 72.4, 0), 75, [0.03, 1.29], [0.03, 1.29]),
    ),
  },
  'plank-up-down': {
    durationSeconds: 3.6,
    view: { yaw: 34, pitch: 12 },
    floor: 'mat',
    posterTime: 0.25,
    base: { ...HIGH_PLANK, legs: { ...HIGH_PLANK.legs, position: [0.17, 0, 0.005] } },
    keyframes: [
      ...createPath([ON_BOTH_FOREARMS, RIGHT_HAND_LIFTED, ON_LEFT_FOREARM], 0, 0.25),
      ...createPath([ON_LEFT_FOREARM, LEFT_HAND_LIFTED, {}], 0.25, 0.5),
      ...createPath([{}, LEFT_HAND_LIFTED, ON_LEFT_FOREARM].map(mirrorPose), 0.5, 0.75),
      ...createPath(
        [ON_LEFT_FOREARM, RIGHT_HAND_LIFTED, ON_BOTH_FOREARMS].map(mirrorPose),
        0.75,
        1,
      ),
    ],
  },
};
