// The seated, kneeling and prone exercises of the stretching category.
import type { MotionTable } from '../motion/motionFormat';
import {
  bendLeg,
  HANDS_ON_HIPS,
  HIGH_PLANK,
  createKneelingLeg,
  PALMS_ON_FLOOR,
  QUADRUPED,
} from './poses';
import { createHold, createRepetition } from './sequences';

export const FLOOR_STRETCH_MOTIONS: MotionTable = {
  'seated-hamstring-stretch': {
    durationSeconds: 6,
    view: { yaw: 78, pitch: 12 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      rootPosition: [0, 0.103, 0],
      arms: { anchor: 'world', elbow: [0.7, -1, -0.3], fingers: [-0.1, -0.3, 1], fingerCurl: 0.35 },
      leftLeg: { position: [0.13, 0.165, 0.935], foot: [-80, 0, 0], kneeTurnOut: 0 },
      rightLeg: { position: [-0.01, 0.03, 0.44], foot: [0, -10, 70], kneeTurnOut: 82 },
    },
    keyframes: createHold(
      {
        leftArm: { position: [0.2, 0.2, 0.33] },
        rightArm: { position: [0.03, 0.23, 0.3] },
      },
      {
        rootRotation: [38, 0, 0],
        spine: [14, 8, 0],
        head: [-8, 0, 0],
        leftArm: { position: [0.21, 0.2, 0.8] },
        rightArm: { position: [0.05, 0.2, 0.8] },
      },
    ),
  },
  'hip-flexor-stretch': {
    durationSeconds: 6,
    view: { yaw: 70, pitch: 10 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      arms: HANDS_ON_HIPS,
      rightLeg: { position: [-0.13, 0, 0.68], foot: [0, -3, 0], kneeTurnOut: 2 },
    },
    keyframes: createHold(
      { rootPosition: [0, 0.484, 0], leftLeg: createKneelingLeg(0) },
      { rootPosition: [0, 0.437, 0.195], spine: [-6, 0, 0], leftLeg: createKneelingLeg(0, -27) },
    ),
  },
  'butterfly-stretch': {
    durationSeconds: 6,
    view: { yaw: 16, pitch: 22 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      rootPosition: [0, 0.085, 0],
      arms: {
        anchor: 'world',
        position: [0.1, 0.19, 0.37],
        elbow: [1, -0.3, -0.4],
        fingers: [-0.2, -0.8, 0.6],
        palm: [-1, -0.3, 0],
        fingerCurl: 0.5,
      },
      legs: { position: [0.03, 0.025, 0.46], foot: [0, 0, -66] },
    },
    keyframes: createHold(
      { rootRotation: [2, 0, 0], spine: [8, 0, 0], legs: { kneeTurnOut: 52 } },
      { rootRotation: [14, 0, 0], spine: [8, 0, 0], head: [-8, 0, 0], legs: { kneeTurnOut: 76 } },
    ),
  },
  'childs-pose': {
    durationSeconds: 6,
    view: { yaw: 80, pitch: 18 },
    floor: 'mat',
    posterTime: 0.5,
    base: { arms: { ...PALMS_ON_FLOOR, position: [0.21, 0.03, 0.68], elbow: [1, -0.2, 0.5] } },
    keyframes: createHold(
      { rootPosition: [0, 0.486, 0], rootRotation: [82, 0, 0], legs: createKneelingLeg(82) },
      {
        rootPosition: [0, 0.432, -0.215],
        rootRotation: [82, 0, 0],
        spine: [14, 0, 0],
        legs: createKneelingLeg(82, 30),
      },
      {
        rootPosition: [0, 0.291, -0.361],
        rootRotation: [70, 0, 0],
        spine: [42, 0, 0],
        head: [14, 0, 0],
        legs: createKneelingLeg(70, 57),
      },
    ),
  },
  'cat-cow': {
    durationSeconds: 4,
    view: { yaw: 84, pitch: 12 },
    floor: 'mat',
    posterTime: 0.5,
    base: QUADRUPED,
    keyframes: createRepetition(
      {
        rootRotation: [100, 0, 0],
        spine: [-42, 0, 0],
        head: [-30, 0, 0],
        breath: 1,
        legs: createKneelingLeg(100),
      },
      {
        rootRotation: [42, 0, 0],
        spine: [60, 0, 0],
        head: [40, 0, 0],
        legs: createKneelingLeg(42),
      },
    ),
  },
  'cobra-stretch': {
    durationSeconds: 6,
    view: { yaw: 62, pitch: 12 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      rootPosition: [0, 0.115, 0],
      arms: { ...PALMS_ON_FLOOR, position: [0.26, 0.03, 0.45], elbow: [0.25, -0.7, -1] },
    },
    keyframes: createHold(
      { rootRotation: [88, 0, 0], spine: [-3, 0, 0], head: [-8, 0, 0], legs: bendLeg(4, 4, 70) },
      {
        rootRotation: [66, 0, 0],
        spine: [-50, 0, 0],
        head: [-14, 0, 0],
        legs: bendLeg(-18, 4, 70),
      },
    ),
  },
  'downward-dog': {
    durationSeconds: 6,
    view: { yaw: 96, pitch: 10 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      arms: { ...PALMS_ON_FLOOR, position: [0.21, 0.03, 1.13], elbow: [1, -0.3, 0] },
      legs: HIGH_PLANK.legs,
    },
    keyframes: createHold(
      { rootPosition: [0, 0.484, 0.46], rootRotation: [80, 0, 0] },
      { rootPosition: [0, 0.7, 0.43], rootRotation: [112, 0, 0], legs: { foot: [52, 0, 0] } },
      { rootPosition: [0, 0.815, 0.35], rootRotation: [134.5, 0, 0], legs: { foot: [10, 0, 0] } },
    ),
  },
};
