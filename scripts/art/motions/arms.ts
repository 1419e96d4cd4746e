import { MathUtils } from 'three';
import type { Triple } from '../geometry/math';
import type { Keyframe, MotionTable } from '../motion/motionFormat';
import { PALMS_ON_FLOOR } from './poses';
import { createRepetition } from './sequences';
import {
  BAR_GRIP,
  CURL_BAR,
  DUMBBELLS,
  FLAT_BENCH,
  JOINT_GRIP,
  KNEELING_ON_BENCH,
  ON_FLAT_BENCH,
  PUSH_UP,
  ROW_EQUIPMENT,
  THIGH_HEIGHT,
} from './upperBodyPoses';

const ELBOW_TO_GRIP_LENGTH = 0.338;
/** Fractions of an arc, spaced to match the timing of `createRepetition`. */
const ARC_FRACTIONS = [0, 0.2, 0.5, 0.8, 1];

/**
 * Swings the bar about fixed elbows at `pivot`. A forearm angle of 0 points down and 90 points to
 * +z. With a `palmSign` of 1 the palms face the direction in which the angle grows.
 */
function createBarArc(
  pivot: Triple,
  startAngle: number,
  endAngle: number,
  palmSign: 1 | -1,
): Keyframe[] {
  const poses = ARC_FRACTIONS.map((fraction) => {
    const angle = MathUtils.degToRad(MathUtils.lerp(startAngle, endAngle, fraction));
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    const barPosition: Triple = [
      0,
      pivot[1] - ELBOW_TO_GRIP_LENGTH * cosine,
      pivot[2] + ELBOW_TO_GRIP_LENGTH * sine,
    ];
    const palm: Triple = [0, palmSign * sine, palmSign * cosine];
    return { barPosition, arms: { palm } };
  });
  return createRepetition(...poses);
}

export const ARM_MOTIONS: MotionTable = {
  'biceps-curl': {
    durationSeconds: 2.4,
    view: { yaw: 28, pitch: 6 },
    floor: 'disc',
    posterTime: 0.22,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: { arms: { ...JOINT_GRIP, supination: 80 } },
    keyframes: createRepetition(
      { arms: { shoulder: [4, 11, 12], elbowFlexion: 14 } },
      { arms: { shoulder: [12, 8, 12], elbowFlexion: 132 } },
    ),
  },
  'barbell-curl': {
    durationSeconds: 2.4,
    view: { yaw: 26, pitch: 6 },
    floor: 'disc',
    posterTime: 0.2,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [CURL_BAR],
    base: { arms: { ...BAR_GRIP, gripOffset: 0.24, elbow: [0.15, -0.7, -1] } },
    keyframes: createBarArc([0, 1.145, 0.03], 20, 140, 1),
  },
  'hammer-curl': {
    durationSeconds: 2.4,
    view: { yaw: 58, pitch: 6 },
    floor: 'disc',
    posterTime: 0.28,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [DUMBBELLS],
    base: { arms: JOINT_GRIP },
    keyframes: createRepetition(
      { arms: { shoulder: [0, 10, 0], elbowFlexion: 8 } },
      { arms: { shoulder: [8, 8, 0], elbowFlexion: 125 } },
    ),
  },
  'concentration-curl': {
    durationSeconds: 2.4,
    view: { yaw: -14, pitch: 6 },
    floor: 'mat',
    posterTime: 0.24,
    highlightSide: 'left',
    equipment: [
      { type: 'bench', center: [0, 0], yaw: 90, length: 1 },
      { type: 'dumbbells', side: 'left' },
    ],
    base: {
      rootPosition: [0, 0.53, 0],
      rootRotation: [38, 0, 0],
      spine: [14, -10, -4],
      head: [-14, 14, 0],
      leftArm: { ...JOINT_GRIP, shoulder: [48, 2, -55], supination: 80 },
      rightArm: {
        anchor: 'world',
        position: [-0.32, 0.6, 0.3],
        elbow: [-1, 0, -0.4],
        fingers: [0.3, -0.25, 1],
        palm: [0, -1, 0],
        fingerCurl: 0.4,
      },
      legs: { position: [0.42, 0, 0.48], foot: [0, 25, 0], kneeTurnOut: 22 },
    },
    keyframes: createRepetition(
      { leftArm: { elbowFlexion: 12 } },
      { leftArm: { elbowFlexion: 122 } },
    ),
  },
  'incline-curl': {
    durationSeconds: 2.4,
    view: { yaw: 58, pitch: 10 },
    floor: 'mat',
    posterTime: 0.22,
    equipment: [{ type: 'inclineBench', hinge: [0, 0.43, -0.08], angle: 55 }, DUMBBELLS],
    base: {
      rootPosition: [0, 0.529, -0.009],
      rootRotation: [-35, 0, 0],
      head: [6, 0, 0],
      arms: { ...JOINT_GRIP, shoulder: [-31, 13, 12], supination: 78 },
      legs: { position: [0.19, 0, 0.58], kneeTurnOut: 8 },
    },
    keyframes: createRepetition({ arms: { elbowFlexion: 8 } }, { arms: { elbowFlexion: 128 } }),
  },
  'reverse-curl': {
    durationSeconds: 2.4,
    view: { yaw: -36, pitch: 12 },
    floor: 'disc',
    posterTime: 0.3,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [CURL_BAR],
    base: { arms: { ...BAR_GRIP, gripOffset: 0.21, elbow: [0.25, -0.7, -1] } },
    keyframes: createBarArc([0, 1.145, 0.03], 19, 128, -1),
  },
  'triceps-pushdown': {
    durationSeconds: 2.2,
    view: { yaw: 112, pitch: 6 },
    floor: 'mat',
    posterTime: 0.26,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [{ type: 'cable', pulley: [0, 1.92, 0.46], attachment: 'rope', armLength: 0.26 }],
    base: {
      rootPosition: [0, 0.925, -0.07],
      rootRotation: [13, 0, 0],
      arms: { ...JOINT_GRIP, supination: -15 },
    },
    keyframes: createRepetition(
      { arms: { shoulder: [20, 7, -26], elbowFlexion: 104 } },
      { arms: { shoulder: [22, 3, -20], elbowFlexion: 8 } },
    ),
  },
  'overhead-triceps-extension': {
    durationSeconds: 2.4,
    view: { yaw: 58, pitch: 6 },
    floor: 'disc',
    posterTime: 0.44,
    posterCropHeight: THIGH_HEIGHT,
    equipment: [{ type: 'sharedDumbbell', axis: 'fingers' }],
    base: { head: [6, 0, 0], arms: { anchor: 'chest', elbow: [0.4, 0.4, 1], fingerCurl: 0.8 } },
    keyframes: createRepetition(
      { arms: { position: [0.06, 0.595, 0.02] } },
      { arms: { position: [0.06, 0.49, -0.19] } },
      { arms: { position: [0.06, 0.24, -0.19] } },
    ),
  },
  'skull-crusher': {
    durationSeconds: 2.4,
    view: { yaw: 52, pitch: 20 },
    floor: 'mat',
    posterTime: 0.32,
    equipment: [FLAT_BENCH, CURL_BAR],
    base: { ...ON_FLAT_BENCH, arms: { ...BAR_GRIP, gripOffset: 0.16, elbow: [0.15, -0.8, 1] } },
    keyframes: createBarArc([0, 0.865, -0.55], 190, 288, -1),
  },
  'triceps-kickback': {
    durationSeconds: 2.2,
    view: { yaw: 100, pitch: 18 },
    floor: 'mat',
    posterTime: 0.44,
    highlightSide: 'left',
    equipment: ROW_EQUIPMENT,
    base: { ...KNEELING_ON_BENCH, leftArm: { ...JOINT_GRIP, shoulder: [-16, 10, 0] } },
    keyframes: createRepetition(
      { leftArm: { elbowFlexion: 92 } },
      { leftArm: { elbowFlexion: 5 } },
    ),
  },
  'bench-dip': {
    durationSeconds: 2.2,
    view: { yaw: 108, pitch: 14 },
    floor: 'mat',
    posterTime: 0.36,
    equipment: [{ type: 'bench', center: [0, -0.14], yaw: 90, length: 0.9 }],
    base: {
      arms: {
        ...PALMS_ON_FLOOR,
        position: [0.24, 0.46, -0.09],
        elbow: [0.15, 0, -1],
        fingerCurl: 0.6,
      },
      legs: { position: [0.12, 0, 0.9], foot: [0, 3, 0], kneeTurnOut: 2 },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.5, 0.14], rootRotation: [-12, 0, 0], head: [8, 0, 0] },
      { rootPosition: [0, 0.27, 0.15], rootRotation: [-2, 0, 0] },
    ),
  },
  'diamond-push-up': {
    durationSeconds: 2.2,
    view: { yaw: 32, pitch: 14 },
    floor: 'mat',
    posterTime: 0.1,
    base: {
      ...PUSH_UP,
      arms: {
        ...PUSH_UP.arms,
        position: [0.115, 0.03, 1.2],
        elbow: [0.6, -1, -0.4],
        fingers: [-0.55, -0.08, 1],
      },
    },
    keyframes: createRepetition({ rootRotation: [72.7, 0, 0] }, { rootRotation: [86, 0, 0] }),
  },
};
