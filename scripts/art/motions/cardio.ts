import type { ArmPose, Keyframe, MotionTable, PartialPose } from '../motion/motionFormat';
import { JUMP_MOTIONS } from './jumps';
import { bendArm, HIGH_PLANK } from './poses';
import { alternateSides, createRepetition } from './sequences';

const RUNNING_BASE: PartialPose = {
  rootPosition: [0, 0.96, 0.03],
  arms: { fingerCurl: 0.9 },
  legs: { position: [0.1, 0, 0.115], foot: [16, 3, 0], kneeTurnOut: 2 },
};

const GUARD: Partial<ArmPose> = {
  anchor: 'chest',
  position: [0.12, 0.04, 0.22],
  elbow: [0.2, -1, 0.2],
  palm: [-1, 0, -0.4],
  fingerCurl: 1,
};

/** `stride` is the pose at the top of the left leg's swing. A short flight separates the sides. */
function createRunningCycle(stride: PartialPose): Keyframe[] {
  return alternateSides([
    { ...stride, time: 0 },
    {
      time: 0.5,
      rootPosition: [0, 1.02, 0.03],
      arms: bendArm(-4, 88),
      legs: { position: [0.1, 0.04, 0.115], foot: [28, 3, 0] },
    },
  ]);
}

export const CARDIO_MOTIONS: MotionTable = {
  ...JUMP_MOTIONS,
  'high-knees': {
    durationSeconds: 0.9,
    view: { yaw: 58, pitch: 8 },
    floor: 'disc',
    posterTime: 0,
    base: RUNNING_BASE,
    keyframes: createRunningCycle({
      rootRotation: [-3, 0, 0],
      leftArm: bendArm(-48, 85),
      rightArm: bendArm(48, 100),
      leftLeg: { position: [0.1, 0.54, 0.46], foot: [28, 3, 0] },
    }),
  },
  'butt-kick': {
    durationSeconds: 0.9,
    view: { yaw: 124, pitch: 8 },
    floor: 'disc',
    posterTime: 0,
    base: { ...RUNNING_BASE, rootRotation: [7, 0, 0] },
    keyframes: alternateSides([
      {
        time: 0,
        leftArm: bendArm(26, 95),
        rightArm: bendArm(-30, 85),
        leftLeg: { position: [0.1, 0.93, -0.35], foot: [185, 0, 0] },
      },
      {
        time: 0.27,
        rootPosition: [0, 0.99, 0.03],
        leftArm: bendArm(14, 92),
        rightArm: bendArm(-18, 87),
        leftLeg: { position: [0.1, 0.32, -0.34], foot: [100, 0, 0] },
        rightLeg: { foot: [28, -3, 0] },
      },
      {
        time: 0.5,
        rootPosition: [0, 1.03, 0.03],
        arms: bendArm(-2, 90),
        legs: { position: [0.1, 0.05, 0.08], foot: [32, 3, 0] },
      },
      {
        time: 0.73,
        rootPosition: [0, 0.99, 0.03],
        leftArm: bendArm(-18, 87),
        rightArm: bendArm(14, 92),
        leftLeg: { foot: [28, 3, 0] },
        rightLeg: { position: [-0.1, 0.32, -0.34], foot: [100, 0, 0] },
      },
    ]),
  },
  'mountain-climber': {
    durationSeconds: 1.2,
    view: { yaw: 76, pitch: 10 },
    floor: 'mat',
    posterTime: 0,
    base: HIGH_PLANK,
    keyframes: alternateSides([
      {
        time: 0,
        rootPosition: [0, 0.53, 0.8],
        rootRotation: [83, 0, 0],
        leftLeg: { position: [0.1, 0.09, 0.62], foot: [92, 0, 0] },
      },
      {
        time: 0.5,
        rootPosition: [0, 0.55, 0.81],
        rootRotation: [85, 0, 0],
        legs: { position: [0.1, 0.11, 0.15], foot: [82, 0, 0] },
      },
    ]),
  },
  'jog-in-place': {
    durationSeconds: 0.9,
    view: { yaw: 72, pitch: 8 },
    floor: 'disc',
    posterTime: 0,
    base: { ...RUNNING_BASE, rootRotation: [4, 0, 0] },
    keyframes: createRunningCycle({
      leftArm: bendArm(-32, 85),
      rightArm: bendArm(24, 95),
      leftLeg: { position: [0.1, 0.18, 0.13], foot: [40, 3, 0] },
    }),
  },
  'march-in-place': {
    durationSeconds: 1.6,
    view: { yaw: 42, pitch: 8 },
    floor: 'disc',
    posterTime: 0.25,
    base: {
      arms: { ...bendArm(-6, 35), fingerCurl: 0.7 },
      legs: { position: [0.11, 0, 0.115], foot: [0, 4, 0], kneeTurnOut: 2 },
    },
    keyframes: alternateSides(
      createRepetition(
        {},
        {
          rootPosition: [-0.025, 0.943, -0.01],
          leftArm: bendArm(-38, 20),
          rightArm: bendArm(36, 45),
          leftLeg: { position: [0.11, 0.32, 0.46], foot: [6, 4, 0] },
        },
      ),
    ),
  },
  'shadow-boxing': {
    durationSeconds: 1.8,
    view: { yaw: -58, pitch: 8 },
    floor: 'disc',
    posterTime: 0.62,
    base: {
      rootPosition: [0, 0.875, -0.02],
      rootRotation: [6, -28, 0],
      head: [6, 26, 0],
      arms: GUARD,
      leftLeg: { position: [0.13, 0, 0.38], foot: [0, -14, 0], kneeTurnOut: 14 },
      rightLeg: { position: [-0.23, 0, -0.2], foot: [14, -42, 0], kneeTurnOut: 8 },
    },
    keyframes: [
      { time: 0 },
      {
        time: 0.18,
        rootPosition: [0, 0.875, 0.02],
        rootRotation: [6, -34, 0],
        spine: [0, -16, 0],
        head: [6, 46, 0],
        leftArm: { position: [0.54, 0.11, 0.42], elbow: [0.6, -1, -0.4], palm: [0, -1, 0] },
      },
      { time: 0.4 },
      {
        time: 0.62,
        rootPosition: [0.01, 0.875, 0.07],
        rootRotation: [8, 6, 0],
        spine: [0, 28, 0],
        head: [4, -30, 0],
        leftLeg: { kneeTurnOut: -8 },
        rightArm: { position: [-0.42, 0.125, 0.495], elbow: [-0.6, -1, -0.3], palm: [0, -1, 0] },
        rightLeg: { foot: [42, -10, 0] },
      },
      { time: 0.88 },
    ],
  },
};
