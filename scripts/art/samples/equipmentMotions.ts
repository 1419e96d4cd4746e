import type { Motion, PartialPose } from '../motion/motionFormat';

/** Supine. The bar is animated in world space and the hands follow it. */
export const BENCH_PRESS: Motion = {
  primary: ['chest'],
  secondary: ['triceps', 'deltoids'],
  durationSeconds: 2.4,
  view: { yaw: 36, pitch: 28 },
  floor: 'mat',
  equipment: ['bench', 'barbell'],
  posterTime: 0,
  base: {
    rootPosition: [0, 0.545, 0],
    rootRotation: [-86, 0, 0],
    spine: [-9, 0, 0],
    head: [7, 0, 0],
    arms: {
      anchor: 'bar',
      gripOffset: 0.35,
      elbow: [0.8, -0.6, -0.7],
      palm: [0, 0.2, 1],
      fingerCurl: 1,
      protraction: -10,
    },
    legs: { position: [0.31, 0, 0.5], foot: [0, 15, 0], kneeTurnOut: 14 },
  },
  keyframes: [
    { time: 0, barPosition: [0, 1.143, -0.48] },
    { time: 0.5, barPosition: [0, 0.71, -0.37] },
  ],
};

/** Hanging. The bar is static and the root moves. */
export const PULL_UP: Motion = {
  primary: ['lats'],
  secondary: ['biceps', 'upperBack', 'trapezius', 'forearms'],
  durationSeconds: 2.4,
  view: { yaw: 155, pitch: 8 },
  floor: 'mat',
  equipment: ['pullUpBar'],
  posterTime: 0.33,
  base: {
    barPosition: [0, 2.15, 0],
    arms: {
      anchor: 'bar',
      gripOffset: 0.33,
      elbow: [1, -0.4, 0.5],
      palm: [0, 0, 1],
      fingerCurl: 1,
    },
    legs: { anchor: 'hip', reach: [-31, 90, 0.82], foot: [30, 0, 0], kneeTurnOut: 0 },
  },
  keyframes: [
    { time: 0, rootPosition: [0, 0.98, -0.02] },
    {
      time: 0.5,
      rootPosition: [0, 1.57, -0.04],
      rootRotation: [-8, 0, 0],
      spine: [-10, 0, 0],
      head: [-4, 0, 0],
      arms: { elbow: [0.8, -1, 0.1] },
    },
  ],
};

const DEADLIFT_KNEE_HEIGHT: PartialPose = {
  rootPosition: [0, 0.83, -0.29],
  rootRotation: [50, 0, 0],
  head: [-14, 0, 0],
  barPosition: [0, -0.628, -0.005],
  arms: { protraction: -10 },
};

/** The bar hangs from the shoulders, which keeps the arms straight between keyframes. */
export const DEADLIFT: Motion = {
  primary: ['glutes', 'hamstrings', 'lowerBack'],
  secondary: ['quadriceps', 'trapezius', 'lats', 'forearms'],
  durationSeconds: 2.7,
  view: { yaw: 126, pitch: 12 },
  floor: 'mat',
  equipment: ['barbell'],
  posterTime: 0.2,
  base: {
    barOrigin: 'shoulders',
    arms: {
      anchor: 'bar',
      gripOffset: 0.27,
      elbow: [1, 0.2, -0.8],
      palm: [0, 0, -1],
      fingerCurl: 1,
    },
  },
  keyframes: [
    {
      time: 0,
      easing: 'easeIn',
      rootPosition: [0, 0.66, -0.35],
      rootRotation: [68, 0, 0],
      head: [-22, 0, 0],
      barPosition: [0, -0.625, -0.035],
      arms: { protraction: -12 },
    },
    { time: 0.23, easing: 'easeOut', ...DEADLIFT_KNEE_HEIGHT },
    {
      time: 0.47,
      easing: 'easeIn',
      rootRotation: [-1, 0, 0],
      barPosition: [0, -0.618, 0.14],
      arms: { protraction: -3 },
    },
    { time: 0.75, easing: 'easeOut', ...DEADLIFT_KNEE_HEIGHT },
  ],
};

/** Keeps the forearms vertical, which a straight wrist path does not. */
const PRESS_MIDPOINT: PartialPose = {
  arms: { position: [0.41, 0.34, 0.1], elbow: [1, -0.8, 0.35] },
};

/** The dumbbells follow the hands. */
export const OVERHEAD_PRESS: Motion = {
  primary: ['deltoids'],
  secondary: ['triceps', 'trapezius'],
  durationSeconds: 2.2,
  view: { yaw: 24, pitch: 10 },
  floor: 'disc',
  equipment: ['dumbbells'],
  posterTime: 0.27,
  base: {
    arms: { anchor: 'chest', fingers: [0, 1, -0.1], palm: [-0.2, 0, 1], fingerCurl: 1 },
  },
  keyframes: [
    { time: 0, easing: 'easeIn', arms: { position: [0.36, 0.06, 0.13], elbow: [0.6, -1, 0.3] } },
    { time: 0.25, easing: 'easeOut', ...PRESS_MIDPOINT },
    { time: 0.5, easing: 'easeIn', arms: { position: [0.22, 0.605, 0.03], elbow: [1, -0.3, 0.4] } },
    { time: 0.75, easing: 'easeOut', ...PRESS_MIDPOINT },
  ],
};
