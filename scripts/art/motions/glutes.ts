import type { MotionTable, PartialPose } from '../motion/motionFormat';
import { BACK_RACK_GRIP, bendLeg, HANDS_CLASPED, PALMS_ON_FLOOR, QUADRUPED, SUPINE } from './poses';
import { createRepetition } from './sequences';

/** The root pivots on the shoulder blades. */
const BRIDGE_BASE: PartialPose = {
  ...SUPINE,
  rootPivot: [0, 0.46, -0.08],
  rootPosition: [0, 0.03, -0.46],
  arms: { ...SUPINE.arms, position: [0.28, 0.03, 0.01] },
  legs: { ...SUPINE.legs, position: [0.13, 0, 0.56] },
};

const BRIDGE_TOP: PartialPose = { rootRotation: [-119, 0, 0], spine: [6, 0, 0], head: [50, 0, 0] };

/** On the right side, propped on the forearm. */
const SIDE_LYING: PartialPose = {
  rootPosition: [0, 0.186, 0],
  rootRotation: [0, 0, 76],
  spine: [0, 0, -38],
  head: [0, 0, -6],
  leftArm: {
    anchor: 'world',
    position: [-0.03, 0.395, 0.04],
    elbow: [0.8, 0, -0.6],
    fingers: [0.5, -0.5, 0.8],
    palm: [0, -1, -0.4],
  },
  rightArm: {
    ...PALMS_ON_FLOOR,
    position: [-0.55, 0.03, 0.26],
    elbow: [-0.5, -0.6, -1],
    fingers: [0.1, -0.08, 1],
  },
};

export const GLUTE_MOTIONS: MotionTable = {
  'glute-bridge': {
    durationSeconds: 2.4,
    view: { yaw: 78, pitch: 12 },
    floor: 'mat',
    posterTime: 0.5,
    base: BRIDGE_BASE,
    keyframes: createRepetition({}, BRIDGE_TOP),
  },
  'single-leg-glute-bridge': {
    durationSeconds: 2.4,
    view: { yaw: 84, pitch: 12 },
    floor: 'mat',
    posterTime: 0.5,
    base: BRIDGE_BASE,
    keyframes: createRepetition(
      { rightLeg: bendLeg(56, 4, 15) },
      { ...BRIDGE_TOP, rightLeg: bendLeg(10, 4, 15) },
    ),
  },
  'hip-thrust': {
    durationSeconds: 2.6,
    view: { yaw: 62, pitch: 10 },
    floor: 'mat',
    equipment: [
      { type: 'bench', center: [0, -0.12], yaw: 90, height: 0.4, length: 0.9 },
      { type: 'barbell', plateRadius: 0.14 },
    ],
    posterTime: 0.5,
    base: {
      rootPivot: [0, 0.37, -0.11],
      rootPosition: [0, 0.4, 0],
      arms: {
        anchor: 'bar',
        gripOffset: 0.32,
        elbow: [1, 0, -0.6],
        palm: [0, -1, -0.3],
        fingerCurl: 1,
      },
      legs: { position: [0.19, 0, 0.93], foot: [0, 12, 0], kneeTurnOut: 10 },
    },
    keyframes: createRepetition(
      { rootRotation: [-46, 0, 0], head: [10, 0, 0], barPosition: [0, 0.35, 0.39] },
      { rootRotation: [-68, 0, 0], head: [20, 0, 0], barPosition: [0, 0.49, 0.41] },
      { rootRotation: [-90, 0, 0], head: [32, 0, 0], barPosition: [0, 0.632, 0.37] },
    ),
  },
  'donkey-kick': {
    durationSeconds: 2,
    view: { yaw: 108, pitch: 16 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: QUADRUPED,
    keyframes: createRepetition({}, { leftLeg: bendLeg(-20, 84) }),
  },
  'fire-hydrant': {
    durationSeconds: 2,
    view: { yaw: 166, pitch: 18 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: QUADRUPED,
    keyframes: createRepetition(
      {},
      { leftLeg: { reach: [40, 6, 0.707], foot: [35, 0, 0], kneeTurnOut: 80 } },
    ),
  },
  clamshell: {
    durationSeconds: 2,
    view: { yaw: 44, pitch: 20 },
    floor: 'mat',
    posterTime: 0.5,
    base: {
      ...SIDE_LYING,
      legs: { anchor: 'hip', foot: [15, 0, 0] },
      leftLeg: { reach: [3.5, 0, 0.7] },
      rightLeg: { reach: [-11, 0, 0.7], kneeTurnOut: 2 },
    },
    keyframes: createRepetition({ leftLeg: { kneeTurnOut: -6 } }, { leftLeg: { kneeTurnOut: 74 } }),
  },
  'side-lying-leg-raise': {
    durationSeconds: 2.2,
    view: { yaw: 168, pitch: 16 },
    floor: 'mat',
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      ...SIDE_LYING,
      legs: { anchor: 'hip', foot: [10, 0, 0], kneeTurnOut: 0 },
      rightLeg: { reach: [-11.5, 0, 0.998] },
    },
    keyframes: createRepetition(
      { leftLeg: { reach: [7, 0, 1] } },
      { leftLeg: { reach: [56, 0, 1] } },
    ),
  },
  'sumo-squat': {
    durationSeconds: 2.6,
    view: { yaw: 18, pitch: 10 },
    floor: 'disc',
    posterTime: 0.5,
    base: {
      arms: HANDS_CLASPED,
      legs: { position: [0.48, 0, 0.1], foot: [0, 42, 0], kneeTurnOut: 42 },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.89, -0.01] },
      { rootPosition: [0, 0.51, -0.14], rootRotation: [20, 0, 0], head: [-14, 0, 0] },
    ),
  },
  'curtsy-lunge': {
    durationSeconds: 3,
    view: { yaw: 12, pitch: 12 },
    floor: 'disc',
    posterTime: 0.5,
    base: { arms: HANDS_CLASPED },
    keyframes: createRepetition(
      {},
      {
        rootPosition: [0.08, 0.92, -0.07],
        rootRotation: [8, 0, 0],
        rightLeg: { position: [0, 0.1, -0.27], foot: [38, -10, 0] },
      },
      {
        rootPosition: [0.17, 0.78, -0.19],
        rootRotation: [12, -10, 0],
        spine: [0, 8, 0],
        rightLeg: { position: [0.54, 0, -0.52], foot: [52, -30, 0], kneeTurnOut: 14 },
      },
      {
        rootPosition: [0.19, 0.57, -0.28],
        rootRotation: [18, -14, 0],
        spine: [0, 12, 0],
        head: [-12, 0, 0],
        leftLeg: { kneeTurnOut: 16 },
        rightLeg: { position: [0.54, 0, -0.52], foot: [66, -30, 0], kneeTurnOut: 14 },
      },
    ),
  },
  'single-leg-deadlift': {
    durationSeconds: 3.2,
    view: { yaw: 104, pitch: 10 },
    floor: 'disc',
    posterTime: 0.5,
    base: {
      leftLeg: { position: [0.08, 0, 0.115], foot: [0, 4, 0], kneeTurnOut: 3 },
    },
    keyframes: createRepetition(
      {
        rootPosition: [0.03, 0.94, -0.01],
        arms: { reach: [12, 50, 0.99] },
        rightLeg: bendLeg(16, 62, -8),
      },
      {
        rootPosition: [0.04, 0.915, -0.11],
        rootRotation: [80, 0, 0],
        head: [-12, 0, 0],
        arms: { reach: [80, 88, 0.99], elbow: [0.5, -1, -0.2] },
        rightLeg: bendLeg(0, 8, 5),
      },
    ),
  },
  'cable-kickback': {
    durationSeconds: 2.4,
    view: { yaw: 108, pitch: 10 },
    floor: 'mat',
    equipment: [{ type: 'cable', pulley: [0, 0.14, 0.62], attachment: 'leftAnkle' }],
    posterTime: 0.5,
    highlightSide: 'left',
    base: {
      rootPosition: [-0.03, 0.93, -0.08],
      rootRotation: [34, 0, 0],
      head: [-14, 0, 0],
      arms: {
        anchor: 'world',
        position: [0.17, 1.2, 0.64],
        elbow: [0.5, -1, 0],
        fingers: [0, 0.2, 1],
        palm: [-1, 0, 0],
        fingerCurl: 0.8,
      },
      rightLeg: { position: [-0.09, 0, 0.115] },
    },
    keyframes: createRepetition(
      { leftLeg: bendLeg(68, 62, -14) },
      { rootRotation: [36, 0, 0], leftLeg: bendLeg(32, 46, -8) },
      { rootRotation: [38, 0, 0], spine: [-5, 0, 0], leftLeg: bendLeg(-14, 10, 8) },
    ),
  },
  'good-morning': {
    durationSeconds: 3,
    view: { yaw: 122, pitch: 12 },
    floor: 'disc',
    equipment: [{ type: 'barbell', plateRadius: 0.14 }],
    posterTime: 0.5,
    base: { barOrigin: 'shoulders', arms: BACK_RACK_GRIP },
    keyframes: createRepetition(
      { rootPosition: [0, 0.94, -0.01], rootRotation: [5, 0, 0], barPosition: [0, 0.053, -0.093] },
      {
        rootPosition: [0, 0.915, -0.15],
        rootRotation: [40, 0, 0],
        head: [-8, 0, 0],
        barPosition: [0, 0.097, -0.045],
        arms: { palm: [0, -0.4, 1] },
      },
      {
        rootPosition: [0, 0.88, -0.27],
        rootRotation: [74, 0, 0],
        head: [-16, 0, 0],
        barPosition: [0, 0.105, 0.016],
        arms: { palm: [0, -1, 0.5] },
      },
    ),
  },
};
