import type { Equipment } from '../motion/equipmentFormat';
import type { MotionTable, PartialPose } from '../motion/motionFormat';
import { bendLeg } from './poses';
import { createRepetition } from './sequences';
import {
  BAR_GRIP,
  DUMBBELLS,
  FLAT_BENCH,
  JOINT_GRIP,
  ON_FLAT_BENCH,
  PUSH_UP,
  STAGGERED_STANCE,
} from './upperBodyPoses';

const INCLINE_BENCH: Equipment = { type: 'inclineBench', hinge: [0, 0.43, -0.08], angle: 32 };
const ON_INCLINE_BENCH: PartialPose = {
  rootPosition: [0, 0.527, -0.02],
  rootRotation: [-55, 0, 0],
  spine: [-6, 0, 0],
  head: [4, 0, 0],
  legs: { position: [0.3, 0, 0.55], foot: [0, 15, 0], kneeTurnOut: 14 },
};

export const CHEST_MOTIONS: MotionTable = {
  'push-up': {
    durationSeconds: 2.2,
    view: { yaw: 44, pitch: 7 },
    floor: 'mat',
    posterTime: 0.12,
    base: PUSH_UP,
    keyframes: createRepetition({ rootRotation: [72.8, 0, 0] }, { rootRotation: [87, 0, 0] }),
  },
  'knee-push-up': {
    durationSeconds: 2.2,
    view: { yaw: 56, pitch: 8 },
    floor: 'mat',
    posterTime: 0.1,
    base: {
      ...PUSH_UP,
      rootPivot: [0, -0.43, 0],
      rootPosition: [0, 0.06, 0.46],
      legs: bendLeg(0, 66, 35),
    },
    keyframes: createRepetition(
      { rootRotation: [57, 0, 0] },
      { rootRotation: [81, 0, 0], legs: bendLeg(0, 44, 35) },
    ),
  },
  'incline-push-up': {
    durationSeconds: 2.2,
    view: { yaw: 54, pitch: 8 },
    floor: 'mat',
    posterTime: 0.12,
    equipment: [{ type: 'bench', center: [0, 1.25], yaw: 90, length: 1 }],
    base: {
      ...PUSH_UP,
      rootPosition: [0, 0.179, -0.031],
      arms: { ...PUSH_UP.arms, position: [0.28, 0.46, 1.18] },
      legs: { ...PUSH_UP.legs, foot: [55, 0, 0] },
    },
    keyframes: createRepetition({ rootRotation: [52.6, 0, 0] }, { rootRotation: [67.5, 0, 0] }),
  },
  'decline-push-up': {
    durationSeconds: 2.2,
    view: { yaw: 54, pitch: 5 },
    floor: 'mat',
    posterTime: 0.14,
    equipment: [{ type: 'bench', center: [0, 0], yaw: 90, length: 0.9 }],
    base: {
      ...PUSH_UP,
      rootPosition: [0, 0.605, 0.048],
      head: [-18, 0, 0],
      arms: { ...PUSH_UP.arms, position: [0.28, 0.03, 1.3] },
      legs: { ...PUSH_UP.legs, position: [0.09, 0.43, 0], surfaceHeight: 0.43, foot: [85, 0, 0] },
    },
    keyframes: createRepetition({ rootRotation: [91.8, 0, 0] }, { rootRotation: [105, 0, 0] }),
  },
  'wide-push-up': {
    durationSeconds: 2.2,
    view: { yaw: 30, pitch: 6 },
    floor: 'mat',
    posterTime: 0.14,
    base: {
      ...PUSH_UP,
      arms: {
        ...PUSH_UP.arms,
        position: [0.46, 0.03, 1.27],
        elbow: [1, -0.4, -0.7],
        fingers: [0.4, -0.08, 1],
      },
    },
    keyframes: createRepetition({ rootRotation: [75.3, 0, 0] }, { rootRotation: [87.5, 0, 0] }),
  },
  'bench-press': {
    durationSeconds: 2.4,
    view: { yaw: 34, pitch: 30 },
    floor: 'mat',
    posterTime: 0.1,
    equipment: [FLAT_BENCH, { type: 'barbell' }],
    base: {
      ...ON_FLAT_BENCH,
      arms: {
        ...BAR_GRIP,
        gripOffset: 0.35,
        elbow: [0.8, -0.6, -0.7],
        palm: [0, 0.2, 1],
        protraction: -10,
      },
    },
    keyframes: createRepetition(
      { barPosition: [0, 1.143, -0.48] },
      { barPosition: [0, 0.71, -0.37] },
    ),
  },
  'incline-bench-press': {
    durationSeconds: 2.4,
    view: { yaw: 40, pitch: 14 },
    floor: 'mat',
    posterTime: 0.1,
    equipment: [INCLINE_BENCH, { type: 'barbell', plateRadius: 0.2 }],
    base: {
      ...ON_INCLINE_BENCH,
      arms: {
        ...BAR_GRIP,
        gripOffset: 0.35,
        elbow: [0.8, -0.9, -0.4],
        palm: [0, 0.2, 1],
        protraction: -8,
      },
    },
    keyframes: createRepetition(
      { barPosition: [0, 1.42, -0.42] },
      { barPosition: [0, 0.93, -0.3] },
    ),
  },
  'dumbbell-bench-press': {
    durationSeconds: 2.4,
    view: { yaw: 24, pitch: 26 },
    floor: 'mat',
    posterTime: 0.27,
    equipment: [FLAT_BENCH, DUMBBELLS],
    base: {
      ...ON_FLAT_BENCH,
      arms: {
        anchor: 'chest',
        elbow: [0.9, -0.55, -0.6],
        fingers: [0, 0, 1],
        palm: [-0.25, -1, 0],
        fingerCurl: 1,
        protraction: -8,
      },
    },
    keyframes: createRepetition(
      { arms: { position: [0.19, -0.07, 0.55] } },
      { arms: { position: [0.34, -0.11, 0.38] } },
      { arms: { position: [0.4, -0.14, 0.15] } },
    ),
  },
  'incline-dumbbell-press': {
    durationSeconds: 2.4,
    view: { yaw: 30, pitch: 12 },
    floor: 'mat',
    posterTime: 0.27,
    equipment: [INCLINE_BENCH, DUMBBELLS],
    base: {
      ...ON_INCLINE_BENCH,
      arms: {
        anchor: 'chest',
        elbow: [0.9, -0.8, -0.3],
        fingers: [0, 0.5, 0.87],
        palm: [-0.25, -0.87, 0.5],
        fingerCurl: 1,
        protraction: -8,
      },
    },
    keyframes: createRepetition(
      { arms: { position: [0.39, -0.04, 0.16] } },
      { arms: { position: [0.35, 0.12, 0.35] } },
      { arms: { position: [0.19, 0.27, 0.5] } },
    ),
  },
  'dumbbell-fly': {
    durationSeconds: 2.6,
    view: { yaw: 28, pitch: 30 },
    floor: 'mat',
    posterTime: 0.36,
    equipment: [FLAT_BENCH, DUMBBELLS],
    base: { ...ON_FLAT_BENCH, arms: { ...JOINT_GRIP, supination: 88, protraction: -6 } },
    keyframes: createRepetition(
      { arms: { shoulder: [84, 5, -90], elbowFlexion: 18 } },
      { arms: { shoulder: [84, 92, -90], elbowFlexion: 30 } },
    ),
  },
  'cable-crossover': {
    durationSeconds: 2.4,
    view: { yaw: 14, pitch: 7 },
    floor: 'mat',
    posterTime: 0.22,
    equipment: [
      { type: 'cable', pulley: [1, 1.85, -0.12], attachment: 'leftHand', armLength: 0.1 },
      { type: 'cable', pulley: [-1, 1.85, -0.12], attachment: 'rightHand', armLength: 0.1 },
    ],
    base: {
      ...STAGGERED_STANCE,
      rootRotation: [16, 0, 0],
      head: [-10, 0, 0],
      arms: { ...JOINT_GRIP, supination: 75 },
    },
    keyframes: createRepetition(
      { arms: { shoulder: [62, 92, -90], elbowFlexion: 38 } },
      { arms: { shoulder: [58, 2, -85], elbowFlexion: 24 } },
    ),
  },
  'chest-dip': {
    durationSeconds: 2.4,
    view: { yaw: 48, pitch: 8 },
    floor: 'mat',
    posterTime: 0.3,
    equipment: [{ type: 'dipBars', height: 1.05, halfWidth: 0.27 }],
    base: {
      rootPivot: [0, 0.5, 0],
      arms: {
        anchor: 'world',
        position: [0.296, 1.13, -0.02],
        elbow: [0.35, 0.2, -1],
        fingers: [0, -1, 0.25],
        fingerCurl: 1,
      },
    },
    keyframes: createRepetition(
      {
        rootPosition: [0, 1.675, 0.03],
        rootRotation: [12, 0, 0],
        head: [-6, 0, 0],
        legs: bendLeg(14, 85, 25),
      },
      {
        rootPosition: [0, 1.41, 0.16],
        rootRotation: [32, 0, 0],
        head: [-16, 0, 0],
        legs: bendLeg(32, 95, 25),
      },
    ),
  },
};
