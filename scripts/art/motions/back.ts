import type { MotionTable, PartialPose } from '../motion/motionFormat';
import { bendLeg } from './poses';
import { createRepetition } from './sequences';
import {
  BAR_GRIP,
  BENT_OVER,
  FLAT_BENCH,
  JOINT_GRIP,
  KNEELING_ON_BENCH,
  ON_FLAT_BENCH,
  PRONE,
  ROW_EQUIPMENT,
  THIGH_HEIGHT,
} from './upperBodyPoses';

/** `rootPosition` is the centre of the shoulders. */
const HANGING: PartialPose = {
  rootPivot: [0, 0.5, 0],
  barPosition: [0, 2.05, 0],
  legs: bendLeg(4, 75, 30),
};

export const BACK_MOTIONS: MotionTable = {
  'pull-up': {
    durationSeconds: 2.4,
    view: { yaw: 158, pitch: 6 },
    floor: 'mat',
    posterTime: 0.3,
    posterCropHeight: 0.95,
    equipment: [{ type: 'barRack' }],
    base: {
      ...HANGING,
      arms: { ...BAR_GRIP, gripOffset: 0.34, elbow: [1, -0.6, 0.4], palm: [0, 0, 1] },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 1.385, -0.02] },
      { rootPosition: [0, 1.68, -0.12], rootRotation: [-6, 0, 0], spine: [-6, 0, 0] },
      {
        rootPosition: [0, 1.96, -0.11],
        rootRotation: [-8, 0, 0],
        spine: [-10, 0, 0],
        arms: { elbow: [0.8, -1, 0.1] },
      },
    ),
  },
  'chin-up': {
    durationSeconds: 2.4,
    view: { yaw: 42, pitch: 5 },
    floor: 'mat',
    posterTime: 0.42,
    posterCropHeight: 0.95,
    equipment: [{ type: 'barRack' }],
    base: {
      ...HANGING,
      arms: { ...BAR_GRIP, gripOffset: 0.21, elbow: [0.25, -0.4, 1], palm: [0, 0, -1] },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 1.365, -0.04] },
      { rootPosition: [0, 1.66, -0.2], rootRotation: [-10, 0, 0] },
      {
        rootPosition: [0, 1.95, -0.16],
        rootRotation: [-10, 0, 0],
        spine: [-6, 0, 0],
        arms: { elbow: [0.25, -1, 0.3] },
      },
    ),
  },
  'lat-pulldown': {
    durationSeconds: 2.4,
    view: { yaw: 142, pitch: 8 },
    floor: 'mat',
    posterTime: 0.28,
    equipment: [
      { type: 'bench', center: [0, 0.03], height: 0.45, length: 0.36 },
      { type: 'thighPad', center: [0, 0.655, 0.3] },
      {
        type: 'cable',
        pulley: [0, 1.86, 0.06],
        attachment: 'bar',
        armLength: 0.72,
        barLength: 1.15,
      },
    ],
    base: {
      rootPosition: [0, 0.545, 0],
      arms: { ...BAR_GRIP, gripOffset: 0.38, elbow: [1, -0.8, 0.2], palm: [0, 0, 1] },
      legs: { position: [0.2, 0, 0.54], kneeTurnOut: 8 },
    },
    keyframes: createRepetition(
      { rootRotation: [-4, 0, 0], barPosition: [0, 1.675, 0.06] },
      {
        rootRotation: [-12, 0, 0],
        spine: [-10, 0, 0],
        barPosition: [0, 1.07, 0.02],
        arms: { elbow: [0.7, -1, -0.1], protraction: -10 },
      },
    ),
  },
  'seated-cable-row': {
    durationSeconds: 2.4,
    view: { yaw: 132, pitch: 14 },
    floor: 'mat',
    posterTime: 0.36,
    equipment: [
      { type: 'bench', center: [0, 0], height: 0.35, length: 0.75 },
      { type: 'footPlate' },
      { type: 'cable', pulley: [0, 0.66, 1.05], attachment: 'rowHandle' },
    ],
    base: {
      rootPosition: [0, 0.445, 0],
      arms: { anchor: 'world', elbow: [0.5, -0.6, -1], fingers: [-0.1, 0, 1], fingerCurl: 1 },
      legs: { position: [0.14, 0.36, 0.88], foot: [-62, 3, 0] },
    },
    keyframes: createRepetition(
      { rootRotation: [6, 0, 0], arms: { position: [0.09, 0.72, 0.56], protraction: 6 } },
      {
        rootRotation: [-4, 0, 0],
        spine: [-5, 0, 0],
        arms: { position: [0.13, 0.66, 0.12], protraction: -14 },
      },
    ),
  },
  'barbell-row': {
    durationSeconds: 2.2,
    view: { yaw: 146, pitch: 18 },
    floor: 'mat',
    posterTime: 0.4,
    equipment: [{ type: 'barbell', plateRadius: 0.18 }],
    base: {
      ...BENT_OVER,
      barOrigin: 'shoulders',
      arms: { ...BAR_GRIP, gripOffset: 0.28, elbow: [0.6, -0.6, -0.8], palm: [0, 0, -1] },
    },
    keyframes: createRepetition(
      { barPosition: [0, -0.645, -0.02] },
      { barPosition: [0, -0.245, -0.14], arms: { protraction: -12 } },
    ),
  },
  'one-arm-dumbbell-row': {
    durationSeconds: 2.2,
    view: { yaw: 66, pitch: 26 },
    floor: 'mat',
    posterTime: 0.16,
    highlightSide: 'left',
    equipment: ROW_EQUIPMENT,
    base: KNEELING_ON_BENCH,
    keyframes: createRepetition(
      { leftArm: { shoulder: [78, 5, 0], elbowFlexion: 6 } },
      { leftArm: { shoulder: [28, 8, 0], elbowFlexion: 72 } },
      { leftArm: { shoulder: [-28, 12, 0], elbowFlexion: 112, protraction: -10 } },
    ),
  },
  'inverted-row': {
    durationSeconds: 2.2,
    view: { yaw: 124, pitch: 8 },
    floor: 'mat',
    posterTime: 0.3,
    equipment: [{ type: 'barRack' }],
    base: {
      rootPivot: [0, -0.854, 0],
      rootPosition: [0, 0.079, 0.9],
      barPosition: [0, 0.95, 0],
      arms: { ...BAR_GRIP, gripOffset: 0.31, elbow: [0.8, -0.6, -0.7], palm: [0, 0.3, 1] },
      legs: { position: [0.1, 0.15, 1.013], foot: [-65, 0, 0], kneeTurnOut: 0 },
    },
    keyframes: createRepetition(
      { rootRotation: [-74.2, 0, 0] },
      { rootRotation: [-54.5, 0, 0], arms: { protraction: -12 } },
    ),
  },
  deadlift: {
    durationSeconds: 2.8,
    view: { yaw: 128, pitch: 12 },
    floor: 'mat',
    posterTime: 0.18,
    equipment: [{ type: 'barbell' }],
    // The bar hangs from the shoulders, which keeps the arms straight between keyframes.
    base: {
      barOrigin: 'shoulders',
      arms: {
        ...BAR_GRIP,
        gripOffset: 0.27,
        elbow: [1, 0.2, -0.8],
        palm: [0, 0, -1],
        protraction: -10,
      },
    },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.66, -0.35],
        rootRotation: [68, 0, 0],
        head: [-22, 0, 0],
        barPosition: [0, -0.625, -0.035],
      },
      {
        rootPosition: [0, 0.83, -0.29],
        rootRotation: [50, 0, 0],
        head: [-14, 0, 0],
        barPosition: [0, -0.628, -0.005],
      },
      { rootRotation: [-1, 0, 0], barPosition: [0, -0.618, 0.14], arms: { protraction: -3 } },
    ),
  },
  'dumbbell-pullover': {
    durationSeconds: 2.8,
    view: { yaw: 72, pitch: 18 },
    floor: 'mat',
    posterTime: 0.34,
    equipment: [FLAT_BENCH, { type: 'sharedDumbbell', axis: 'fingers' }],
    base: { ...ON_FLAT_BENCH, arms: { ...JOINT_GRIP, supination: 60 } },
    keyframes: createRepetition(
      { arms: { shoulder: [82, -3, -65], elbowFlexion: 22 } },
      { arms: { shoulder: [158, 2, -60], elbowFlexion: 28 } },
    ),
  },
  superman: {
    durationSeconds: 2.6,
    view: { yaw: 60, pitch: 20 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      ...PRONE,
      arms: { anchor: 'joints', elbowFlexion: 6, supination: -40, fingerCurl: 0.05 },
    },
    keyframes: createRepetition(
      { arms: { shoulder: [168, 10, -50] } },
      {
        spine: [-30, 0, 0],
        head: [2, 0, 0],
        arms: { shoulder: [174, 10, -50] },
        legs: bendLeg(-18, 7, 58),
      },
    ),
  },
  'reverse-snow-angel': {
    durationSeconds: 3,
    view: { yaw: 62, pitch: 44 },
    floor: 'mat',
    posterTime: 0.24,
    base: {
      ...PRONE,
      spine: [-12, 0, 0],
      arms: { palm: [0, 0, 1], fingerCurl: 0.05, protraction: -6 },
    },
    keyframes: createRepetition(
      { arms: { reach: [16, -25, 0.995], elbow: [1, 0, -0.4] } },
      { arms: { reach: [88, 0, 0.995], elbow: [0, 0, -1] } },
      { arms: { reach: [162, 10, 0.995], elbow: [1, 0, -0.2] } },
    ),
  },
  'band-pull-apart': {
    durationSeconds: 2.2,
    view: { yaw: 128, pitch: 26 },
    floor: 'disc',
    posterTime: 0.27,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [{ type: 'band' }],
    base: { arms: { ...JOINT_GRIP, elbowFlexion: 8 } },
    keyframes: createRepetition(
      { arms: { shoulder: [86, 6, -90] } },
      { arms: { shoulder: [84, 72, -90], protraction: -10 } },
    ),
  },
};
