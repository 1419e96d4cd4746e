import type { ArmPose, MotionTable } from '../motion/motionFormat';
import { FLOOR_STRETCH_MOTIONS } from './floorStretches';
import { bendLeg, HANDS_ON_HIPS } from './poses';
import { createHold } from './sequences';

const ARM_ACROSS_CHEST: Partial<ArmPose> = {
  elbow: [0.3, -1, 0.3],
  palm: [0, -1, -0.3],
  fingerCurl: 0.1,
};

export const STRETCHING_MOTIONS: MotionTable = {
  'forward-fold': {
    durationSeconds: 6,
    view: { yaw: 104, pitch: 8 },
    floor: 'disc',
    posterTime: 0.5,
    base: { legs: { position: [0.11, 0, 0.115], foot: [0, 3, 0], kneeTurnOut: 2 } },
    keyframes: createHold(
      { arms: { reach: [12, 45, 0.99] } },
      {
        rootPosition: [0, 0.93, -0.13],
        rootRotation: [58, 0, 0],
        spine: [10, 0, 0],
        arms: { reach: [66, 88, 0.99], elbow: [1, -0.5, -0.3], palm: [-0.5, -1, -0.3] },
      },
      {
        rootPosition: [0, 0.93, -0.13],
        rootRotation: [104, 0, 0],
        spine: [44, 0, 0],
        head: [14, 0, 0],
        arms: { reach: [128, 86, 0.87], elbow: [1, -0.3, 0], palm: [-0.5, -1, 0.3] },
      },
    ),
  },
  'quad-stretch': {
    durationSeconds: 6,
    view: { yaw: 72, pitch: 8 },
    floor: 'disc',
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      rootPosition: [-0.03, 0.942, -0.01],
      leftArm: { anchor: 'world', palm: [-1, 0, 0.3], elbow: [0.4, 0, -1], fingerCurl: 0.6 },
      rightArm: { reach: [70, 40, 0.98], elbow: [0, -0.5, -1], palm: [0, -1, 0] },
      rightLeg: { position: [-0.08, 0, 0.115] },
    },
    keyframes: createHold(
      {
        rootRotation: [5, 0, 0],
        leftArm: { position: [0.145, 0.955, -0.26] },
        leftLeg: bendLeg(20, 146, 40),
      },
      { leftArm: { position: [0.14, 1.03, -0.3] }, leftLeg: bendLeg(-10, 146, 45) },
    ),
  },
  'calf-stretch': {
    durationSeconds: 6,
    view: { yaw: 112, pitch: 8 },
    floor: 'mat',
    equipment: [{ type: 'wall', z: 0.52 }],
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      arms: {
        anchor: 'world',
        position: [0.22, 1.32, 0.493],
        elbow: [0.4, -1, 0],
        fingers: [0, 1, 0.08],
        palm: [0, 0, 1],
        fingerCurl: 0,
      },
      legs: { foot: [0, 0, 0], kneeTurnOut: 0 },
      leftLeg: { position: [0.11, 0, -0.44] },
      rightLeg: { position: [-0.11, 0, 0.32] },
    },
    keyframes: createHold(
      { rootPosition: [0, 0.855, -0.195], rootRotation: [17, 0, 0], head: [-8, 0, 0] },
      { rootPosition: [0, 0.8, -0.105], rootRotation: [25, 0, 0], head: [-12, 0, 0] },
    ),
  },
  'cross-body-shoulder-stretch': {
    durationSeconds: 6,
    view: { yaw: 22, pitch: 10 },
    floor: 'disc',
    posterTime: 0.5,
    posterCropHeight: 0.85,
    highlightSide: 'left',
    base: {
      leftArm: ARM_ACROSS_CHEST,
      rightArm: { anchor: 'chest', elbow: [0, -1, 0.3], palm: [0.3, 0, -1], fingerCurl: 0.8 },
    },
    keyframes: createHold(
      {
        leftArm: { reach: [86, 128, 0.99] },
        rightArm: { position: [0.02, -0.02, 0.41] },
      },
      {
        head: [0, 18, 0],
        leftArm: { reach: [88, 154, 0.99], protraction: 18 },
        rightArm: { position: [-0.03, 0.01, 0.285] },
      },
    ),
  },
  'standing-side-bend': {
    durationSeconds: 6,
    view: { yaw: 12, pitch: 8 },
    floor: 'disc',
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      arms: HANDS_ON_HIPS,
      leftArm: {
        anchor: 'shoulder',
        elbow: [1, 0, 0],
        fingers: null,
        palm: [-1, -0.2, 0],
        fingerCurl: 0.1,
      },
      legs: { position: [0.19, 0, 0.115] },
    },
    keyframes: createHold(
      { rootPosition: [0, 0.938, -0.01], leftArm: { reach: [172, 10, 0.98] } },
      {
        rootPosition: [0.06, 0.926, -0.01],
        rootRotation: [0, 0, 5],
        spine: [0, 0, 32],
        head: [0, 0, 4],
        leftArm: { reach: [200, -10, 0.95] },
        rightArm: { position: [-0.3, -0.27, -0.01] },
      },
    ),
  },
  ...FLOOR_STRETCH_MOTIONS,
};
