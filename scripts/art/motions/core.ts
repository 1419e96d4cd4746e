import type { MotionTable } from '../motion/motionFormat';
import {
  bendArm,
  bendLeg,
  FOREARM_PLANK,
  HANDS_BEHIND_HEAD,
  HANDS_CLASPED,
  QUADRUPED,
  SUPINE,
} from './poses';
import { alternateSides, createHold, createRepetition } from './sequences';

export const CORE_MOTIONS: MotionTable = {
  plank: {
    durationSeconds: 6,
    view: { yaw: 72, pitch: 8 },
    floor: 'mat',
    posterTime: 0.5,
    base: FOREARM_PLANK,
    keyframes: createHold({ rootPosition: [0, 0.235, 0.833], rootRotation: [75, 0, 0] }, {}),
  },
  'side-plank': {
    durationSeconds: 6,
    view: { yaw: -12, pitch: 14 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      leftArm: { elbow: [0, -0.3, -1], palm: [0, -0.2, 1], fingerCurl: 0.05 },
      rightArm: {
        anchor: 'world',
        position: [-1.34, 0.04, 0.255],
        elbow: [-1, 0, -1],
        palm: [1, 0, 0],
        fingerCurl: 1,
      },
      legs: { kneeTurnOut: 0 },
      leftLeg: { position: [0.066, 0.11, 0.14], foot: [0, 0, 76] },
      rightLeg: { position: [0.045, 0.02, 0.14], foot: [0, 0, 76] },
    },
    keyframes: createHold(
      {
        rootPosition: [-0.822, 0.29, 0],
        rootRotation: [0, 0, 75],
        spine: [0, 0, -15],
        leftArm: { reach: [24, 4, 0.99] },
      },
      {
        rootPosition: [-0.813, 0.355, 0],
        rootRotation: [0, 0, 73.2],
        leftArm: { reach: [106, 4, 0.995] },
      },
    ),
  },
  crunch: {
    durationSeconds: 2,
    view: { yaw: 58, pitch: 22 },
    floor: 'mat',
    posterTime: 0.5,
    base: { ...SUPINE, arms: HANDS_BEHIND_HEAD },
    keyframes: createRepetition(
      { spine: [2, 0, 0], head: [12, 0, 0] },
      { rootRotation: [-93, 0, 0], spine: [40, 0, 0], head: [14, 0, 0] },
    ),
  },
  'sit-up': {
    durationSeconds: 2.8,
    view: { yaw: 72, pitch: 18 },
    floor: 'mat',
    posterTime: 0.33,
    base: {
      ...SUPINE,
      arms: { anchor: 'chest', elbow: [0.5, -0.7, 1], palm: [0, 0, -1], fingerCurl: 0.15 },
      leftArm: { position: [-0.02, -0.03, 0.19], fingers: [-0.8, 0.4, -0.5] },
      rightArm: { position: [0.03, -0.04, 0.15], fingers: [0.8, 0.45, -0.3] },
      legs: { ...SUPINE.legs, position: [0.13, 0, 0.72] },
    },
    keyframes: createRepetition(
      {},
      { rootRotation: [-74, 0, 0], spine: [32, 0, 0], head: [16, 0, 0] },
      { rootRotation: [-24, 0, 0], spine: [26, 0, 0], head: [4, 0, 0] },
    ),
  },
  'bicycle-crunch': {
    durationSeconds: 2.4,
    view: { yaw: 68, pitch: 28 },
    floor: 'mat',
    posterTime: 0.5,
    base: { ...SUPINE, head: [14, 0, 0], arms: HANDS_BEHIND_HEAD },
    keyframes: alternateSides([
      {
        time: 0,
        spine: [44, -38, -10],
        leftLeg: bendLeg(20, 8, 25),
        rightLeg: bendLeg(116, 112, 20),
      },
    ]),
  },
  'reverse-crunch': {
    durationSeconds: 2.4,
    view: { yaw: 84, pitch: 18 },
    floor: 'mat',
    posterTime: 0.5,
    base: { ...SUPINE, rootPivot: [0, 0.23, 0], rootPosition: [0, 0.11, -0.23] },
    keyframes: createRepetition(
      { legs: bendLeg(82, 92, 20) },
      {
        rootPosition: [0, 0.13, -0.22],
        rootRotation: [-138, 0, 0],
        spine: [44, 0, 0],
        head: [6, 0, 0],
        legs: bendLeg(98, 104, 20),
      },
    ),
  },
  'leg-raise': {
    durationSeconds: 3,
    view: { yaw: 84, pitch: 24 },
    floor: 'mat',
    posterTime: 0.33,
    base: SUPINE,
    keyframes: createRepetition({ legs: bendLeg(8, 5, 30) }, { legs: bendLeg(90, 5, 30) }),
  },
  'hanging-knee-raise': {
    durationSeconds: 2.6,
    view: { yaw: 46, pitch: 6 },
    floor: 'mat',
    equipment: [{ type: 'barRack' }],
    posterTime: 0.5,
    base: {
      barPosition: [0, 2.34, 0],
      arms: {
        anchor: 'bar',
        gripOffset: 0.28,
        elbow: [1, -0.4, 0.5],
        palm: [0, 0, 1],
        fingerCurl: 1,
      },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 1.15, -0.01], legs: bendLeg(4, 8, 25) },
      {
        rootPosition: [0, 1.168, -0.02],
        rootRotation: [-20, 0, 0],
        spine: [20, 0, 0],
        legs: bendLeg(84, 104, 25),
      },
    ),
  },
  'russian-twist': {
    durationSeconds: 2,
    view: { yaw: 36, pitch: 24 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      rootPosition: [0, 0.106, 0],
      rootRotation: [-42, 0, 0],
      arms: { ...HANDS_CLASPED, position: [0.055, -0.2, 0.32], fingers: [-0.3, 0, 1] },
      legs: { position: [0.08, 0.23, 0.84], foot: [-35, 3, 0], kneeTurnOut: 2 },
    },
    keyframes: alternateSides([{ time: 0, spine: [10, -56, 0], head: [14, -12, 0] }]),
  },
  'dead-bug': {
    durationSeconds: 4,
    view: { yaw: 78, pitch: 24 },
    floor: 'mat',
    posterTime: 0.25,
    base: { ...SUPINE, arms: { ...bendArm(86, 12), fingerCurl: 0.1 }, legs: bendLeg(90, 90, 10) },
    keyframes: alternateSides(
      createRepetition(
        {},
        { rightArm: { ...bendArm(164, 12), elbow: [-1, 0, 0.3] }, leftLeg: bendLeg(12, 6, 15) },
      ),
    ),
  },
  'bird-dog': {
    durationSeconds: 4,
    view: { yaw: 96, pitch: 18 },
    floor: 'mat',
    posterTime: 0.25,
    base: QUADRUPED,
    keyframes: alternateSides(
      createRepetition(
        {},
        {
          rightArm: { position: [-0.21, 0.24, 0.9] },
          leftLeg: bendLeg(38, 62, 45),
        },
        {
          rightArm: { position: [-0.2, 0.66, 1.09], elbow: [-1, 0, 0.3] },
          leftLeg: bendLeg(-10, 4, 25),
        },
      ),
    ),
  },
  'hollow-hold': {
    durationSeconds: 6,
    view: { yaw: 68, pitch: 24 },
    floor: 'mat',
    posterTime: 0.5,
    base: { ...SUPINE, arms: { elbow: [1, 0, 0.3], palm: [-1, 0, 0.3], fingerCurl: 0.05 } },
    keyframes: createHold(
      { arms: { reach: [170, 75, 0.995] }, legs: bendLeg(2, 5, 35) },
      {
        rootRotation: [-97, 0, 0],
        spine: [34, 0, 0],
        head: [10, 0, 0],
        arms: { reach: [170, 75, 0.995] },
        legs: bendLeg(15, 4, 45),
      },
    ),
  },
};
