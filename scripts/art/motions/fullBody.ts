import type { ArmPose, MotionTable, PartialPose } from '../motion/motionFormat';
import { BARBELL_LIFT_MOTIONS } from './barbellLifts';
import { CRAWL_MOTIONS } from './crawls';
import { SQUAT_STANCE } from './poses';
import { alternateSides, createRepetition } from './sequences';

const DUMBBELLS_RACKED: Partial<ArmPose> = { position: [0.23, 0, 0.2], elbow: [0.2, -1, 0.5] };

const WIDE_STANCE: PartialPose = {
  legs: { position: [0.29, 0, 0.115], foot: [0, 16, 0], kneeTurnOut: 16 },
};

export const FULL_BODY_MOTIONS: MotionTable = {
  ...CRAWL_MOTIONS,
  ...BARBELL_LIFT_MOTIONS,
  thruster: {
    durationSeconds: 2.6,
    view: { yaw: 42, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'dumbbells' }],
    posterTime: 0,
    base: {
      rootPosition: [0, 0.938, -0.01],
      arms: { anchor: 'chest', fingers: [0, 1, -0.1], palm: [-1, 0, 0.2], fingerCurl: 1 },
      legs: SQUAT_STANCE,
    },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.46, -0.2],
        rootRotation: [28, 0, 0],
        head: [-18, 0, 0],
        arms: { ...DUMBBELLS_RACKED, fingers: [0, 1, -0.4] },
      },
      {
        rootPosition: [0, 0.87, -0.05],
        rootRotation: [6, 0, 0],
        arms: { ...DUMBBELLS_RACKED, position: [0.24, 0.06, 0.19] },
      },
      { arms: { position: [0.22, 0.6, 0.03], elbow: [0.7, -0.3, 1] } },
    ),
  },
  'kettlebell-swing': {
    durationSeconds: 1.8,
    view: { yaw: 60, pitch: 12 },
    floor: 'disc',
    equipment: [{ type: 'kettlebell' }],
    posterTime: 0.37,
    base: { ...WIDE_STANCE, arms: { elbow: [1, -0.5, -0.3], fingerCurl: 1 } },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.81, -0.27],
        rootRotation: [68, 0, 0],
        head: [-22, 0, 0],
        arms: { reach: [40, 110, 0.995], palm: [0, -0.64, -0.77] },
      },
      {
        rootPosition: [0, 0.9, -0.1],
        rootRotation: [20, 0, 0],
        head: [-8, 0, 0],
        arms: { reach: [42, 109, 0.995], palm: [0, -0.67, -0.74] },
      },
      {
        rootPosition: [0, 0.93, -0.01],
        rootRotation: [-3, 0, 0],
        arms: { reach: [88, 102, 0.995], palm: [0, -1, -0.1] },
      },
    ),
  },
  'dumbbell-snatch': {
    durationSeconds: 3,
    view: { yaw: 34, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'dumbbells', side: 'left' }],
    posterTime: 0.5,
    base: {
      ...WIDE_STANCE,
      leftArm: { anchor: 'chest', elbow: [1, 0.2, -0.5], fingerCurl: 1 },
      rightArm: { reach: [38, 0, 0.97] },
    },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.52, -0.26],
        rootRotation: [60, 0, 0],
        head: [-26, 0, 0],
        leftArm: { position: [0.04, -0.27, 0.48], fingers: [0, -0.5, 0.87], palm: [0, -1, -0.5] },
      },
      {
        rootPosition: [0, 0.8, -0.17],
        rootRotation: [32, 0, 0],
        head: [-16, 0, 0],
        leftArm: { position: [0.05, -0.38, 0.36], fingers: [0, -0.8, 0.6], palm: [0, -0.5, -1] },
      },
      {
        rootPosition: [0, 0.975, 0.02],
        rootRotation: [-3, 0, 0],
        leftArm: {
          position: [0.14, -0.1, 0.27],
          elbow: [1, 0.7, -0.2],
          fingers: [-0.3, -0.6, 0.7],
          palm: [0, -1, -0.6],
        },
        legs: { foot: [24, 16, 0] },
      },
      {
        rootPosition: [0, 0.8, -0.1],
        rootRotation: [10, 0, 0],
        leftArm: {
          position: [0.23, 0.48, 0.08],
          elbow: [1, -0.2, 0.2],
          fingers: [0, 1, 0.2],
          palm: [0, -0.2, 1],
        },
      },
      {
        rootPosition: [0, 0.93, -0.01],
        leftArm: {
          position: [0.2, 0.616, 0.01],
          elbow: [1, -0.2, 0.3],
          fingers: [0, 1, 0],
          palm: [0, 0, 1],
        },
      },
    ),
  },
  'renegade-row': {
    durationSeconds: 3.6,
    view: { yaw: 62, pitch: 16 },
    floor: 'mat',
    equipment: [{ type: 'dumbbells' }],
    posterTime: 0.25,
    base: {
      rootPosition: [0, 0.505, 0.8],
      rootRotation: [66, 0, 0],
      arms: {
        anchor: 'world',
        position: [0.23, 0.156, 1.24],
        elbow: [0.2, -0.8, -1],
        fingers: [0, -1, 0],
        palm: [-1, 0, 0],
        fingerCurl: 1,
      },
      legs: { position: [0.24, 0, 0], foot: [72, 0, 0], kneeTurnOut: 0 },
    },
    keyframes: alternateSides(
      createRepetition(
        {},
        {
          spine: [0, 7, 0],
          leftArm: { position: [0.27, 0.57, 1.04], elbow: [0.2, -0.5, -1], protraction: -10 },
        },
      ),
    ),
  },
  'farmers-carry': {
    durationSeconds: 1.4,
    view: { yaw: 56, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'dumbbells' }],
    travelSpeed: 1 / 1.4,
    posterTime: 0.05,
    base: {
      rootRotation: [2, 0, 0],
      arms: { reach: [11, 5, 0.995], fingerCurl: 1 },
      legs: { kneeTurnOut: 2 },
    },
    keyframes: alternateSides([
      {
        time: 0,
        easing: 'linear',
        rootPosition: [0, 0.91, 0],
        leftLeg: { position: [0.1, 0.03, 0.38], foot: [-10, 4, 0] },
        rightLeg: { position: [-0.1, 0, -0.12], foot: [14, -4, 0] },
      },
      {
        time: 0.2,
        easing: 'linear',
        rootPosition: [0.008, 0.922, 0],
        leftLeg: { position: [0.1, 0, 0.28], foot: [0, 4, 0] },
        rightLeg: { position: [-0.1, 0, -0.22], foot: [40, -4, 0] },
      },
      {
        time: 0.5,
        easing: 'linear',
        rootPosition: [0.016, 0.942, 0],
        leftLeg: { position: [0.1, 0, 0.13], foot: [0, 4, 0] },
        rightLeg: { position: [-0.1, 0.07, -0.04], foot: [34, -4, 0] },
      },
      {
        time: 0.8,
        easing: 'linear',
        rootPosition: [0.008, 0.932, 0],
        leftLeg: { position: [0.1, 0, -0.02], foot: [2, 4, 0] },
        rightLeg: { position: [-0.1, 0.06, 0.32], foot: [0, -4, 0] },
      },
    ]),
  },
  woodchop: {
    durationSeconds: 2.4,
    view: { yaw: 4, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'sharedDumbbell', axis: 'fingers' }],
    posterTime: 0.5,
    base: { ...WIDE_STANCE, arms: { elbow: [1, -0.7, 0], fingerCurl: 0.9 } },
    keyframes: createRepetition(
      {
        rootPosition: [-0.03, 0.72, -0.18],
        rootRotation: [32, -22, 0],
        spine: [4, -38, 0],
        arms: { reach: [56, 104, 0.97] },
        leftLeg: { kneeTurnOut: 26 },
        rightLeg: { kneeTurnOut: 0 },
      },
      {
        rootPosition: [0, 0.87, -0.07],
        rootRotation: [10, 4, 0],
        spine: [0, 4, 0],
        arms: { reach: [88, 102, 0.95] },
      },
      {
        rootPosition: [0.07, 0.925, 0],
        rootRotation: [0, 32, 0],
        spine: [-4, 36, 0],
        head: [-14, 0, 0],
        arms: { reach: [136, 104, 0.97] },
        leftLeg: { kneeTurnOut: -6 },
        rightLeg: { foot: [36, 26, 0], kneeTurnOut: 4 },
      },
    ),
  },
};
