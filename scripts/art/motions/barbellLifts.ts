// The barbell exercises of the full-body category.
import type { MotionTable, PartialPose } from '../motion/motionFormat';
import { createRepetition } from './sequences';

const LIFTING_BASE: PartialPose = {
  rootPosition: [0, 0.94, -0.01],
  barOrigin: 'shoulders',
  arms: { anchor: 'bar', gripOffset: 0.3, fingerCurl: 1 },
  legs: { position: [0.17, 0, 0.115], foot: [0, 10, 0], kneeTurnOut: 8 },
};

const OVERHAND_HANG: PartialPose['arms'] = {
  elbow: [1, 0.2, -0.8],
  fingers: [0, -1, 0],
  palm: [0, 0, -1],
  protraction: -10,
};

const BAR_RACKED: PartialPose = {
  head: [-5, 0, 0],
  barPosition: [0, 0.03, 0.125],
  arms: { elbow: [0.3, -1, 0.6], fingers: [0, 1, -0.6], palm: [0, 0.6, 1] },
};

const BAR_AT_FOREHEAD: PartialPose = {
  rootRotation: [-3, 0, 0],
  head: [-10, 0, 0],
  barPosition: [0, 0.32, 0.13],
  arms: { elbow: [0.6, -1, 0.8], fingers: [0, 1, -0.3], palm: [0, 0.3, 1] },
};

const BAR_OVERHEAD: PartialPose = {
  barPosition: [0, 0.682, 0.02],
  arms: { elbow: [1, -0.3, 0.5], fingers: [0, 1, -0.15], palm: [0, 0.15, 1] },
};

export const BARBELL_LIFT_MOTIONS: MotionTable = {
  'clean-and-press': {
    durationSeconds: 5,
    view: { yaw: 32, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'barbell' }],
    posterTime: 0.31,
    base: LIFTING_BASE,
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.58, -0.3],
        rootRotation: [58, 0, 0],
        head: [-26, 0, 0],
        barPosition: [0, -0.617, 0],
        arms: OVERHAND_HANG,
      },
      {
        rootPosition: [0, 0.84, -0.22],
        rootRotation: [42, 0, 0],
        head: [-18, 0, 0],
        barPosition: [0, -0.617, 0],
        arms: OVERHAND_HANG,
      },
      {
        rootPosition: [0, 0.95, 0],
        rootRotation: [-2, 0, 0],
        barPosition: [0, -0.565, 0.16],
        arms: { ...OVERHAND_HANG, shrug: 6 },
        legs: { foot: [10, 10, 0] },
      },
      {
        rootPosition: [0, 0.99, 0.02],
        rootRotation: [-4, 0, 0],
        barPosition: [0, -0.25, 0.19],
        arms: { elbow: [1, 0.6, -0.3], fingers: [0, -1, 0.6], palm: [0, -0.6, -1], shrug: 8 },
        legs: { foot: [26, 10, 0] },
      },
      {
        rootPosition: [0, 0.87, -0.05],
        barPosition: [0, -0.05, 0.26],
        arms: { elbow: [1, -0.4, -0.1], fingers: [0, 0.4, 1], palm: [0, -1, 0.4] },
      },
      {
        ...BAR_RACKED,
        rootPosition: [0, 0.7, -0.13],
        rootRotation: [10, 0, 0],
        barPosition: [0, 0.01, 0.13],
      },
      BAR_RACKED,
      BAR_AT_FOREHEAD,
      BAR_OVERHEAD,
    ),
  },
  'push-press': {
    durationSeconds: 2.8,
    view: { yaw: 34, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'barbell', plateRadius: 0.19 }],
    posterTime: 0.39,
    base: LIFTING_BASE,
    keyframes: [
      { ...BAR_RACKED, time: 0 },
      { ...BAR_RACKED, time: 0.18, rootPosition: [0, 0.81, -0.05] },
      { ...BAR_RACKED, time: 0.29 },
      {
        ...BAR_AT_FOREHEAD,
        time: 0.36,
        rootPosition: [0, 0.975, 0.01],
        legs: { foot: [16, 10, 0] },
      },
      { ...BAR_OVERHEAD, time: 0.5 },
      { ...BAR_OVERHEAD, time: 0.58 },
      { ...BAR_AT_FOREHEAD, time: 0.79 },
    ],
  },
};
