import type { Motion, PartialPose } from '../motion/motionFormat';

export const SQUAT: Motion = {
  primary: ['quadriceps', 'glutes'],
  secondary: ['hamstrings', 'adductors'],
  durationSeconds: 2.4,
  view: { yaw: 55, pitch: 10 },
  floor: 'disc',
  posterTime: 0.5,
  base: {
    rootPosition: [0, 0.938, -0.01],
    arms: { reach: [14, 40, 0.99], elbow: [0.6, -0.4, -0.7], palm: [-1, 0, -0.3] },
    legs: { position: [0.23, 0, 0.115], foot: [0, 18, 0], kneeTurnOut: 16 },
  },
  keyframes: [
    { time: 0 },
    {
      time: 0.5,
      rootPosition: [0, 0.46, -0.22],
      rootRotation: [36, 0, 0],
      head: [-24, 0, 0],
      arms: {
        reach: [122, 88, 0.99],
        elbow: [0.8, -0.6, 0],
        palm: [-0.3, -0.8, 0.5],
        fingerCurl: 0.1,
      },
    },
  ],
};

const LUNGE_SWING: PartialPose = {
  rootPosition: [0, 0.91, 0.2],
  leftLeg: { position: [0.12, 0.12, 0.56], foot: [-5, 3, 0] },
  rightLeg: { foot: [10, -3, 0] },
};

const LUNGE_CONTACT: PartialPose = {
  rootPosition: [0, 0.79, 0.5],
  leftLeg: { position: [0.12, 0, 1.06] },
  rightLeg: { foot: [35, -3, 0] },
};

/** Independent legs: the left foot steps forward while the right one pivots on its ball. */
export const LUNGE: Motion = {
  primary: ['quadriceps', 'glutes'],
  secondary: ['hamstrings', 'calves'],
  durationSeconds: 2.7,
  view: { yaw: 62, pitch: 10 },
  floor: 'mat',
  posterTime: 0.5,
  base: {
    arms: {
      anchor: 'chest',
      position: [0.195, -0.365, -0.01],
      elbow: [1, 0, -0.5],
      fingers: [-0.45, -0.45, 0.8],
      palm: [-1, -0.1, -0.4],
    },
    legs: { position: [0.12, 0, 0.115], foot: [0, 3, 0], kneeTurnOut: 2 },
  },
  keyframes: [
    { time: 0, easing: 'easeIn' },
    { time: 0.17, easing: 'linear', ...LUNGE_SWING },
    { time: 0.3, easing: 'easeOut', ...LUNGE_CONTACT },
    {
      time: 0.5,
      easing: 'easeIn',
      ...LUNGE_CONTACT,
      rootPosition: [0, 0.52, 0.52],
      rootRotation: [4, 0, 0],
      rightLeg: { foot: [62, -3, 0] },
    },
    { time: 0.7, easing: 'linear', ...LUNGE_CONTACT },
    { time: 0.83, easing: 'easeOut', ...LUNGE_SWING },
  ],
};

const JACK_AIRBORNE: PartialPose = {
  rootPosition: [0, 1.04, 0.03],
  arms: { reach: [88, 10, 0.98], elbow: [0, -0.5, -1], palm: [0, -0.4, 1] },
  legs: { position: [0.27, 0.06, 0.115], foot: [28, 12, 0] },
};

/** A free root: both feet leave the floor between the two landings. */
export const JUMPING_JACK: Motion = {
  primary: ['calves', 'deltoids'],
  secondary: ['quadriceps', 'glutes'],
  durationSeconds: 1.2,
  view: { yaw: 18, pitch: 10 },
  floor: 'disc',
  posterTime: 0.5,
  base: { arms: { fingerCurl: 0.05 } },
  keyframes: [
    {
      time: 0,
      easing: 'easeIn',
      rootPosition: [0, 0.925, -0.01],
      legs: { position: [0.085, 0, 0.115], foot: [4, 5, 0] },
    },
    { time: 0.25, easing: 'easeOut', ...JACK_AIRBORNE },
    {
      time: 0.5,
      easing: 'easeIn',
      rootPosition: [0, 0.865, -0.01],
      arms: { reach: [170, 25, 0.96], elbow: [1, 0, -0.2], palm: [-0.5, 0, 1] },
      legs: { position: [0.44, 0, 0.115], foot: [4, 20, 0], kneeTurnOut: 18 },
    },
    { time: 0.75, easing: 'easeOut', ...JACK_AIRBORNE },
  ],
};
