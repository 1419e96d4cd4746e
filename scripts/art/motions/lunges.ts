// The split-stance exercises of the legs category. The left leg works.
import type { MotionTable, PartialPose } from '../motion/motionFormat';
import { bendArm, HANDS_CLASPED, HANDS_ON_HIPS } from './poses';
import { createRepetition } from './sequences';

const HIP_WIDTH_STANCE: PartialPose = {
  legs: { position: [0.12, 0, 0.115], foot: [0, 3, 0], kneeTurnOut: 2 },
};

export const LUNGE_MOTIONS: MotionTable = {
  lunge: {
    durationSeconds: 3,
    view: { yaw: 62, pitch: 10 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: { ...HIP_WIDTH_STANCE, arms: HANDS_ON_HIPS },
    keyframes: createRepetition(
      {},
      {
        rootPosition: [0, 0.92, 0.17],
        leftLeg: { position: [0.12, 0.13, 0.52], foot: [5, 3, 0] },
        rightLeg: { foot: [8, -3, 0] },
      },
      {
        rootPosition: [0, 0.79, 0.48],
        leftLeg: { position: [0.12, 0, 1.08] },
        rightLeg: { foot: [35, -3, 0] },
      },
      {
        rootPosition: [0, 0.52, 0.53],
        rootRotation: [4, 0, 0],
        leftLeg: { position: [0.12, 0, 1.08] },
        rightLeg: { foot: [64, -3, 0] },
      },
    ),
  },
  'reverse-lunge': {
    durationSeconds: 3,
    view: { yaw: 104, pitch: 10 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: { ...HIP_WIDTH_STANCE, arms: HANDS_CLASPED },
    keyframes: createRepetition(
      {},
      {
        rootPosition: [0, 0.92, -0.08],
        rootRotation: [8, 0, 0],
        rightLeg: { position: [-0.12, 0.1, -0.3], foot: [40, -3, 0] },
      },
      {
        rootPosition: [0, 0.77, -0.28],
        rootRotation: [12, 0, 0],
        rightLeg: { position: [-0.12, 0, -0.84], foot: [52, -3, 0] },
      },
      {
        rootPosition: [0, 0.52, -0.38],
        rootRotation: [13, 0, 0],
        head: [-8, 0, 0],
        rightLeg: { position: [-0.12, 0, -0.84], foot: [68, -3, 0] },
      },
    ),
  },
  'side-lunge': {
    durationSeconds: 3,
    view: { yaw: 14, pitch: 10 },
    floor: 'mat',
    posterTime: 0.5,
    base: { arms: HANDS_CLASPED },
    keyframes: createRepetition(
      {},
      {
        rootPosition: [0.12, 0.91, -0.02],
        rootRotation: [5, 0, 0],
        leftLeg: { position: [0.48, 0.11, 0.13], foot: [5, 10, 0] },
      },
      {
        rootPosition: [0.39, 0.8, -0.08],
        rootRotation: [16, 0, 0],
        head: [-8, 0, 0],
        leftLeg: { position: [0.88, 0, 0.115], foot: [0, 16, 0], kneeTurnOut: 12 },
      },
      {
        rootPosition: [0.63, 0.56, -0.26],
        rootRotation: [38, 0, 0],
        head: [-24, 0, 0],
        leftLeg: { position: [0.88, 0, 0.115], foot: [0, 16, 0], kneeTurnOut: 14 },
      },
    ),
  },
  'bulgarian-split-squat': {
    durationSeconds: 2.6,
    view: { yaw: 68, pitch: 10 },
    floor: 'mat',
    equipment: [{ type: 'bench', center: [0, -0.72], yaw: 90, length: 0.9 }],
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      arms: HANDS_CLASPED,
      leftLeg: { position: [0.11, 0, 0.43], foot: [0, 3, 0], kneeTurnOut: 2 },
      rightLeg: { position: [-0.11, 0.44, -0.72], foot: [145, 0, 0], kneeTurnOut: 0 },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.9, 0.04], rootRotation: [10, 0, 0], head: [-6, 0, 0] },
      { rootPosition: [0, 0.54, -0.07], rootRotation: [18, 0, 0], head: [-12, 0, 0] },
    ),
  },
  'step-up': {
    durationSeconds: 3,
    view: { yaw: 70, pitch: 10 },
    floor: 'mat',
    equipment: [{ type: 'box', center: [0, 0.58], size: [0.6, 0.4, 0.42] }],
    posterTime: 0.1,
    highlightSide: 'left',
    base: {
      ...HIP_WIDTH_STANCE,
      arms: { fingerCurl: 0.8 },
      leftLeg: { position: [0.12, 0.4, 0.64] },
    },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.935, 0.07],
        rootRotation: [8, 0, 0],
        leftArm: bendArm(-25, 80),
        rightArm: bendArm(25, 85),
      },
      {
        rootPosition: [0, 0.985, 0.25],
        rootRotation: [20, 0, 0],
        head: [-10, 0, 0],
        leftArm: bendArm(-20, 80),
        rightArm: bendArm(30, 85),
        rightLeg: { foot: [42, -3, 0] },
      },
      {
        rootPosition: [0, 1.23, 0.41],
        rootRotation: [14, 0, 0],
        head: [-6, 0, 0],
        arms: bendArm(0, 80),
        rightLeg: { position: [-0.12, 0.34, 0.22], foot: [42, -3, 0] },
      },
      {
        rootPosition: [0, 1.32, 0.49],
        rootRotation: [5, 0, 0],
        arms: bendArm(-6, 75),
        rightLeg: { position: [-0.12, 0.48, 0.5], foot: [12, -3, 0] },
      },
      {
        rootPosition: [0, 1.343, 0.515],
        arms: bendArm(-8, 70),
        rightLeg: { position: [-0.12, 0.4, 0.64] },
      },
    ),
  },
};
