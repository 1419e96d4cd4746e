import type { MotionTable } from '../motion/motionFormat';
import { LUNGE_MOTIONS } from './lunges';
import { BACK_RACK_GRIP, bendLeg, HANDS_ON_HIPS, SQUAT_STANCE } from './poses';
import { createRepetition } from './sequences';

export const LEG_MOTIONS: MotionTable = {
  squat: {
    durationSeconds: 2.4,
    view: { yaw: 55, pitch: 10 },
    floor: 'disc',
    posterTime: 0.5,
    base: { legs: SQUAT_STANCE },
    keyframes: createRepetition(
      {
        rootPosition: [0, 0.938, -0.01],
        arms: { reach: [14, 40, 0.99], elbow: [0.6, -0.4, -0.7], palm: [-1, 0, -0.3] },
      },
      {
        rootPosition: [0, 0.46, -0.22],
        rootRotation: [36, 0, 0],
        head: [-24, 0, 0],
        arms: {
          reach: [122, 88, 0.99],
          elbow: [0.8, -0.6, 0],
          palm: [-0.3, -0.8, 0.5],
          fingerCurl: 0.1,
        },
      },
    ),
  },
  'barbell-back-squat': {
    durationSeconds: 2.8,
    view: { yaw: 34, pitch: 10 },
    floor: 'disc',
    equipment: [{ type: 'barbell' }],
    posterTime: 0.5,
    base: { barOrigin: 'shoulders', arms: BACK_RACK_GRIP, legs: SQUAT_STANCE },
    keyframes: createRepetition(
      { rootPosition: [0, 0.938, 0], rootRotation: [6, 0, 0], barPosition: [0, 0.055, -0.092] },
      {
        rootPosition: [0, 0.46, -0.23],
        rootRotation: [38, 0, 0],
        head: [-20, 0, 0],
        barPosition: [0, 0.096, -0.049],
        arms: { palm: [0, -0.3, 1] },
      },
    ),
  },
  'front-squat': {
    durationSeconds: 2.8,
    view: { yaw: 40, pitch: 8 },
    floor: 'disc',
    equipment: [{ type: 'barbell' }],
    posterTime: 0.5,
    base: {
      barOrigin: 'shoulders',
      arms: {
        anchor: 'bar',
        gripOffset: 0.32,
        elbow: [0.1, -0.1, 1],
        fingers: [0, -0.5, -1],
        palm: [0, 1, -0.5],
        fingerCurl: 0.75,
      },
      legs: SQUAT_STANCE,
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.938, -0.02], head: [-5, 0, 0], barPosition: [0, 0.065, 0.08] },
      {
        rootPosition: [0, 0.43, -0.17],
        rootRotation: [24, 0, 0],
        spine: [-8, 0, 0],
        head: [-16, 0, 0],
        barPosition: [0, 0.045, 0.095],
        arms: { elbow: [0.1, 0.1, 1] },
      },
    ),
  },
  'goblet-squat': {
    durationSeconds: 2.6,
    view: { yaw: 36, pitch: 10 },
    floor: 'disc',
    equipment: [{ type: 'sharedDumbbell', axis: 'vertical' }],
    posterTime: 0.5,
    base: {
      arms: {
        anchor: 'chest',
        position: [0.06, -0.1, 0.21],
        elbow: [0.3, -1, 0],
        fingers: [-0.1, 0.8, 0.5],
        palm: [-1, 0.2, 0],
        fingerCurl: 0.6,
      },
      legs: { position: [0.26, 0, 0.115], foot: [0, 22, 0], kneeTurnOut: 22 },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.934, -0.01] },
      { rootPosition: [0, 0.42, -0.18], rootRotation: [24, 0, 0], head: [-16, 0, 0] },
    ),
  },
  ...LUNGE_MOTIONS,
  'romanian-deadlift': {
    durationSeconds: 3,
    view: { yaw: 128, pitch: 12 },
    floor: 'disc',
    equipment: [{ type: 'barbell', plateRadius: 0.17 }],
    posterTime: 0.5,
    base: {
      barOrigin: 'shoulders',
      arms: {
        anchor: 'bar',
        gripOffset: 0.26,
        elbow: [1, 0.2, -0.8],
        palm: [0, 0, -1],
        fingerCurl: 1,
        protraction: -8,
      },
    },
    keyframes: createRepetition(
      { rootPosition: [0, 0.94, -0.01], barPosition: [0, -0.616, 0.135] },
      {
        rootPosition: [0, 0.915, -0.15],
        rootRotation: [38, 0, 0],
        head: [-8, 0, 0],
        barPosition: [0, -0.625, -0.04],
      },
      {
        rootPosition: [0, 0.875, -0.27],
        rootRotation: [76, 0, 0],
        head: [-16, 0, 0],
        barPosition: [0, -0.617, -0.11],
      },
    ),
  },
  'leg-press': {
    durationSeconds: 2.8,
    view: { yaw: 104, pitch: 14 },
    floor: 'mat',
    equipment: [
      { type: 'inclineBench', hinge: [0, 0.35, -0.08], angle: 35 },
      { type: 'legPressSled' },
    ],
    posterTime: 0.34,
    base: {
      rootPosition: [0, 0.47, 0],
      rootRotation: [-55, 0, 0],
      head: [6, 0, 0],
      arms: {
        anchor: 'world',
        position: [0.21, 0.42, 0.0],
        elbow: [1, 0, -0.6],
        fingers: [0, -0.8, 0.6],
        palm: [-1, 0, 0],
        fingerCurl: 0.7,
      },
      legs: { foot: [-135, 0, 0], kneeTurnOut: 12 },
    },
    keyframes: createRepetition(
      { legs: { position: [0.17, 1.18, 0.53] } },
      { legs: { position: [0.17, 0.98, 0.33] } },
    ),
  },
  'lying-leg-curl': {
    durationSeconds: 2.6,
    view: { yaw: 104, pitch: 20 },
    floor: 'mat',
    equipment: [
      { type: 'bench', center: [0, 0.2], height: 0.6, length: 1.16 },
      { type: 'legCurlLever' },
    ],
    posterTime: 0.33,
    base: {
      rootPosition: [0, 0.7, 0],
      rootRotation: [88, 0, 0],
      head: [-18, 0, 0],
      arms: {
        anchor: 'world',
        position: [0.17, 0.51, 0.66],
        elbow: [0.8, -1, 0.5],
        fingers: [-0.2, 0.4, 1],
        palm: [-1, 0.3, 0],
        fingerCurl: 0.7,
      },
    },
    keyframes: createRepetition(
      { legs: bendLeg(2, 12) },
      { legs: bendLeg(2, 38) },
      { legs: bendLeg(2, 62) },
      { legs: bendLeg(2, 88) },
      { legs: bendLeg(2, 114) },
    ),
  },
  'calf-raise': {
    durationSeconds: 2,
    view: { yaw: 122, pitch: 6 },
    floor: 'disc',
    posterTime: 0.5,
    base: { arms: HANDS_ON_HIPS },
    keyframes: createRepetition(
      {},
      { rootPosition: [0, 0.991, 0.03], legs: { foot: [22, 7, 0] } },
      { rootPosition: [0, 1.025, 0.075], legs: { foot: [46, 7, 0] } },
    ),
  },
};
