import type { Motion, PartialPose } from '../motion/motionFormat';

/** Prone. The root pivots at the ankles, so the body stays straight between keyframes. */
export const PUSH_UP: Motion = {
  primary: ['chest'],
  secondary: ['triceps', 'deltoids', 'abs'],
  durationSeconds: 2,
  view: { yaw: 52, pitch: 12 },
  floor: 'mat',
  posterTime: 0,
  base: {
    rootPivot: [0, -0.854, 0],
    rootPosition: [0, 0.181, 0.022],
    head: [-10, 0, 0],
    arms: {
      anchor: 'world',
      position: [0.27, 0.03, 1.25],
      elbow: [0.7, -0.8, -0.5],
      fingers: [0.15, -0.08, 1],
      palm: [0, -1, 0],
      fingerCurl: 0,
    },
    legs: { position: [0.09, 0, 0], foot: [75, 0, 0], kneeTurnOut: 0 },
  },
  keyframes: [
    { time: 0, rootRotation: [72.4, 0, 0] },
    { time: 0.5, rootRotation: [88, 0, 0] },
  ],
};

const SIDE_PLANK_HOLD: PartialPose = {
  rootPosition: [-0.813, 0.355, 0],
  rootRotation: [0, 0, 73.2],
};

/** Side-lying on the right forearm, with all four limbs independent. */
export const SIDE_PLANK: Motion = {
  primary: ['obliques'],
  secondary: ['abs', 'glutes', 'deltoids'],
  durationSeconds: 3,
  view: { yaw: -12, pitch: 14 },
  floor: 'mat',
  posterTime: 0.5,
  base: {
    leftArm: { reach: [106, 4, 0.995], elbow: [0, -0.3, -1], palm: [0, -0.2, 1], fingerCurl: 0.05 },
    rightArm: {
      anchor: 'world',
      position: [-1.34, 0.04, 0.255],
      elbow: [-1, 0, -1],
      palm: [1, 0, 0],
      fingerCurl: 1,
    },
    legs: { kneeTurnOut: 0 },
    leftLeg: { position: [0.066, 0.11, 0.14], foot: [0, 0, 76] },
    rightLeg: { position: [0.045, 0.02, 0.14], foot: [0, 0, 76] },
  },
  keyframes: [
    {
      time: 0,
      rootPosition: [-0.822, 0.29, 0],
      rootRotation: [0, 0, 75],
      spine: [0, 0, -15],
      leftArm: { reach: [24, 4, 0.99] },
    },
    { time: 0.35, ...SIDE_PLANK_HOLD },
    { time: 0.75, ...SIDE_PLANK_HOLD },
  ],
};

/** Seated spine twist. The hands follow the chest and the ball follows the hands. */
export const RUSSIAN_TWIST: Motion = {
  primary: ['obliques'],
  secondary: ['abs'],
  durationSeconds: 2,
  view: { yaw: 36, pitch: 24 },
  floor: 'mat',
  equipment: ['medicineBall'],
  posterTime: 0.5,
  base: {
    rootPosition: [0, 0.102, 0],
    rootRotation: [-42, 0, 0],
    arms: {
      anchor: 'chest',
      position: [0.115, -0.21, 0.28],
      elbow: [0.7, -1, -0.2],
      fingers: [0.08, -0.15, 1],
      palm: [-1, 0, 0],
      fingerCurl: 0.2,
    },
    legs: { position: [0.08, 0.23, 0.84], foot: [-35, 3, 0], kneeTurnOut: 2 },
  },
  keyframes: [
    { time: 0, spine: [10, -56, 0], head: [14, -12, 0] },
    { time: 0.5, spine: [10, 56, 0], head: [14, 12, 0] },
  ],
};
