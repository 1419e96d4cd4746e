import type { Keyframe, MotionTable, PartialPose } from '../motion/motionFormat';
import { PALMS_ON_FLOOR } from './poses';
import { createRepetition } from './sequences';
import {
  BAR_GRIP,
  BENT_OVER,
  CURL_BAR,
  DUMBBELLS,
  JOINT_GRIP,
  PRONE,
  STAGGERED_STANCE,
  THIGH_HEIGHT,
} from './upperBodyPoses';

const DUMBBELL_PRESS: PartialPose = {
  arms: { anchor: 'chest', fingers: [0, 1, -0.05], palm: [-0.2, 0, 1], fingerCurl: 1 },
};
const DUMBBELL_LOCKOUT: PartialPose = {
  arms: { position: [0.2, 0.605, 0.03], elbow: [1, -0.3, 0.4] },
};

const CIRCLE = { keyframeCount: 12, radiusDegrees: 19 };
const ARM_CIRCLE = Array.from({ length: CIRCLE.keyframeCount }, (_, i): Keyframe => {
  const time = i / CIRCLE.keyframeCount;
  const elevation = 88 + CIRCLE.radiusDegrees * Math.cos(2 * Math.PI * time);
  const azimuth = 8 + CIRCLE.radiusDegrees * Math.sin(2 * Math.PI * time);
  return { time, arms: { reach: [elevation, azimuth, 0.997] } };
});

export const SHOULDER_MOTIONS: MotionTable = {
  'overhead-press': {
    durationSeconds: 2.4,
    view: { yaw: 30, pitch: 6 },
    floor: 'disc',
    posterTime: 0.3,
    posterCropHeight: 0.55,
    equipment: [{ type: 'barbell', plateRadius: 0.18 }],
    base: { arms: { ...BAR_GRIP, gripOffset: 0.3, palm: [0, 0.2, 1] } },
    keyframes: createRepetition(
      { barPosition: [0, 1.48, 0.13], spine: [-4, 0, 0], arms: { elbow: [0.4, -1, 0.3] } },
      {
        barPosition: [0, 1.79, 0.11],
        spine: [-7, 0, 0],
        head: [-5, 0, 0],
        arms: { elbow: [0.7, -0.7, 0.7] },
      },
      { barPosition: [0, 2.115, 0], arms: { elbow: [1, -0.2, 0.5] } },
    ),
  },
  'dumbbell-shoulder-press': {
    durationSeconds: 2.2,
    view: { yaw: 20, pitch: 8 },
    floor: 'disc',
    posterTime: 0.22,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: DUMBBELL_PRESS,
    keyframes: createRepetition(
      { arms: { position: [0.41, 0.1, 0.1], elbow: [0.7, -1, 0.25] } },
      { arms: { position: [0.4, 0.36, 0.09], elbow: [1, -0.8, 0.35] } },
      DUMBBELL_LOCKOUT,
    ),
  },
  'arnold-press': {
    durationSeconds: 2.8,
    view: { yaw: -28, pitch: 8 },
    floor: 'disc',
    posterTime: 0,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: DUMBBELL_PRESS,
    keyframes: createRepetition(
      { arms: { position: [0.165, 0.02, 0.25], elbow: [0, -1, 0.5], palm: [-0.1, 0, -1] } },
      { arms: { position: [0.34, 0.25, 0.22], elbow: [0.6, -1, 0.7], palm: [-1, 0, 0.15] } },
      DUMBBELL_LOCKOUT,
    ),
  },
  'lateral-raise': {
    durationSeconds: 2.4,
    view: { yaw: 16, pitch: 8 },
    floor: 'disc',
    posterTime: 0.42,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: { rootRotation: [3, 0, 0], arms: { ...JOINT_GRIP, elbowFlexion: 18 } },
    keyframes: createRepetition(
      { arms: { shoulder: [2, 11, 0] } },
      { arms: { shoulder: [8, 86, -4] } },
    ),
  },
  'front-raise': {
    durationSeconds: 2.4,
    view: { yaw: 54, pitch: 8 },
    floor: 'disc',
    posterTime: 0.42,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: { arms: { ...JOINT_GRIP, elbowFlexion: 12, supination: -35 } },
    keyframes: createRepetition(
      { arms: { shoulder: [13, 7, -55] } },
      { arms: { shoulder: [88, 6, -55] } },
    ),
  },
  'reverse-fly': {
    durationSeconds: 2.4,
    view: { yaw: 32, pitch: 28 },
    floor: 'disc',
    posterTime: 0.42,
    equipment: [DUMBBELLS],
    base: { ...BENT_OVER, arms: { ...JOINT_GRIP, elbowFlexion: 22, supination: 80 } },
    keyframes: createRepetition(
      { arms: { shoulder: [64, 5, -85] } },
      { arms: { shoulder: [70, 92, -85], protraction: -10 } },
    ),
  },
  'upright-row': {
    durationSeconds: 2.2,
    view: { yaw: 22, pitch: 10 },
    floor: 'disc',
    posterTime: 0.46,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [CURL_BAR],
    base: { arms: { ...BAR_GRIP, gripOffset: 0.2, palm: [0, 0, -1] } },
    keyframes: createRepetition(
      { barPosition: [0, 0.82, 0.13], arms: { elbow: [1, 0, -0.5], fingers: [0, -1, 0.25] } },
      {
        barPosition: [0, 1.26, 0.19],
        arms: { elbow: [1, 0.55, 0], fingers: [0, -1, 0.8], shrug: 4 },
      },
    ),
  },
  'face-pull': {
    durationSeconds: 2.4,
    view: { yaw: 126, pitch: 12 },
    floor: 'mat',
    posterTime: 0.44,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [{ type: 'cable', pulley: [0, 1.62, 1.15], attachment: 'rope' }],
    base: {
      ...STAGGERED_STANCE,
      rootRotation: [-3, 0, 0],
      arms: { anchor: 'chest', fingerCurl: 1 },
    },
    keyframes: createRepetition(
      { arms: { position: [0.09, 0.1, 0.55], elbow: [1, -0.4, 0], palm: [-0.4, -1, 0] } },
      {
        arms: {
          position: [0.29, 0.17, 0.15],
          elbow: [1, -0.15, -0.4],
          palm: [-0.5, -0.6, 0.5],
          protraction: -12,
        },
      },
    ),
  },
  shrug: {
    durationSeconds: 2,
    view: { yaw: 160, pitch: 10 },
    floor: 'disc',
    posterTime: 0.5,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: { arms: { ...JOINT_GRIP, elbowFlexion: 6 } },
    keyframes: createRepetition(
      { arms: { shoulder: [0, 9, 0], shrug: -5 } },
      { arms: { shoulder: [0, 10, 0], shrug: 28 } },
    ),
  },
  'pike-push-up': {
    durationSeconds: 2.4,
    view: { yaw: 66, pitch: 10 },
    floor: 'mat',
    posterTime: 0.25,
    base: {
      arms: { ...PALMS_ON_FLOOR, position: [0.26, 0.03, 0.83], elbow: [0.7, -0.9, 0.15] },
      legs: { position: [0.1, 0, 0], foot: [40, 0, 0], kneeTurnOut: 0 },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.95, 0.26], rootRotation: [138, 0, 0] },
      { rootPosition: [0, 0.88, 0.4], rootRotation: [141, 0, 0], legs: { foot: [43, 0, 0] } },
      {
        rootPosition: [0, 0.78, 0.55],
        rootRotation: [142, 0, 0],
        head: [-12, 0, 0],
        legs: { foot: [52, 0, 0] },
      },
    ),
  },
  'arm-circle': {
    durationSeconds: 1.2,
    view: { yaw: 38, pitch: 10 },
    floor: 'disc',
    posterTime: 0,
    posterCropHeight: THIGH_HEIGHT,
    base: {
      arms: { elbow: [0, 0, -1], palm: [0, -1, 0], fingerCurl: 0.05 },
      legs: { position: [0.17, 0, 0.115] },
    },
    keyframes: ARM_CIRCLE,
  },
  'prone-y-raise': {
    durationSeconds: 2.4,
    view: { yaw: 84, pitch: 40 },
    floor: 'mat',
    posterTime: 0.5,
    base: { ...PRONE, arms: { elbow: [0.3, -0.3, 1], palm: [-0.7, 0.7, 0], fingerCurl: 0.7 } },
    keyframes: createRepetition(
      { arms: { reach: [142, 13, 0.997] } },
      { spine: [-6, 0, 0], head: [2, 0, 0], arms: { reach: [138, -18, 0.997], protraction: -8 } },
    ),
  },
};
