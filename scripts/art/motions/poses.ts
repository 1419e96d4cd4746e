// Poses and limb positions that several exercises share.
import { MathUtils } from 'three';
import type { ArmPose, LegPose, PartialPose } from '../motion/motionFormat';

/** The forearm is shorter than the upper arm, so the wrist turns by less than half the flexion. */
const WRIST_ELEVATION_PER_ELBOW_FLEXION = 0.46;

/** Sideways offset of a swinging wrist, as a fraction of its reach, which clears the hip. */
const WRIST_SPLAY = 0.12;
const MAXIMUM_AZIMUTH_COSINE = 0.85;

/** A free leg from its joint angles. Positive `ankleExtension` points the toes. */
export function bendLeg(
  hipFlexion: number,
  kneeFlexion: number,
  ankleExtension = 0,
): Partial<LegPose> {
  return {
    anchor: 'hip',
    reach: [hipFlexion - kneeFlexion / 2, 90, Math.cos(MathUtils.degToRad(kneeFlexion / 2))],
    foot: [ankleExtension, 0, 0],
    kneeTurnOut: 0,
  };
}

/** A free arm from its joint angles, swinging parallel to the body's midplane. */
export function bendArm(shoulderFlexion: number, elbowFlexion: number): Partial<ArmPose> {
  const elevation = shoulderFlexion + elbowFlexion * WRIST_ELEVATION_PER_ELBOW_FLEXION;
  const radians = MathUtils.degToRad(elevation);
  const azimuthCosine = MathUtils.clamp(
    WRIST_SPLAY / Math.sin(radians),
    -MAXIMUM_AZIMUTH_COSINE,
    MAXIMUM_AZIMUTH_COSINE,
  );
  const azimuth = MathUtils.radToDeg(Math.acos(azimuthCosine));
  return {
    anchor: 'shoulder',
    reach: [elevation, azimuth, Math.cos(MathUtils.degToRad(elbowFlexion / 2))],
    elbow: [0.3, -Math.sin(radians), -Math.cos(radians)],
  };
}

/** A leg with its shin and instep on the floor when the hip is at the matching height. */
export function createKneelingLeg(trunkPitch: number, thighAngle = 0): Partial<LegPose> {
  return bendLeg(trunkPitch + thighAngle, 90 + thighAngle, 70);
}

export const HANDS_ON_HIPS: Partial<ArmPose> = {
  anchor: 'chest',
  position: [0.195, -0.365, -0.01],
  elbow: [1, 0, -0.5],
  fingers: [-0.45, -0.45, 0.8],
  palm: [-1, -0.1, -0.4],
};

export const HANDS_CLASPED: Partial<ArmPose> = {
  anchor: 'chest',
  position: [0.06, -0.08, 0.27],
  elbow: [0.7, -1, 0],
  fingers: [-0.3, 0.7, 0.6],
  palm: [-1, 0, 0],
  fingerCurl: 0.7,
};

export const HANDS_BEHIND_HEAD: Partial<ArmPose> = {
  anchor: 'chest',
  position: [0.135, 0.215, -0.02],
  elbow: [1, 0, 0.45],
  fingers: [-0.75, 0.3, -0.55],
  palm: [-0.6, 0, 0.8],
  fingerCurl: 0.25,
};

/** Add a wrist `position` at a height of 0.03. */
export const PALMS_ON_FLOOR: Partial<ArmPose> = {
  anchor: 'world',
  elbow: [0.5, -1, -0.3],
  fingers: [0.1, -0.08, 1],
  palm: [0, -1, 0],
  fingerCurl: 0,
};

/** Holds a bar that rests on the upper back. */
export const BACK_RACK_GRIP: Partial<ArmPose> = {
  anchor: 'bar',
  gripOffset: 0.42,
  elbow: [0.4, -1, -0.4],
  palm: [0, 0.2, 1],
  fingerCurl: 1,
  protraction: -8,
};

export const SQUAT_STANCE: Partial<LegPose> = {
  position: [0.23, 0, 0.115],
  foot: [0, 18, 0],
  kneeTurnOut: 16,
};

/** Head towards -z, knees bent, palms beside the hips. */
export const SUPINE: PartialPose = {
  rootPosition: [0, 0.11, 0],
  rootRotation: [-90, 0, 0],
  arms: { ...PALMS_ON_FLOOR, position: [0.28, 0.03, 0.025], elbow: [1, 0, -0.3] },
  legs: { position: [0.13, 0, 0.62], foot: [0, 4, 0], kneeTurnOut: 3 },
};

/** Kneeling with the thighs vertical and the insteps on the floor. */
export const QUADRUPED: PartialPose = {
  rootPosition: [0, 0.48, 0],
  rootRotation: [77, 0, 0],
  arms: { ...PALMS_ON_FLOOR, position: [0.2, 0.03, 0.5] },
  legs: createKneelingLeg(77),
};

/** The balls of the feet are at z = 0. */
export const HIGH_PLANK: PartialPose = {
  rootPosition: [0, 0.439, 0.835],
  rootRotation: [72.4, 0, 0],
  head: [-5, 0, 0],
  arms: { ...PALMS_ON_FLOOR, position: [0.21, 0.03, 1.29] },
  legs: { position: [0.1, 0, 0], foot: [75, 0, 0], kneeTurnOut: 0 },
};

export const FOREARM_PLANK: PartialPose = {
  ...HIGH_PLANK,
  rootPosition: [0, 0.295, 0.868],
  rootRotation: [82, 0, 0],
  arms: {
    anchor: 'world',
    position: [0.13, 0.042, 1.61],
    elbow: [0.15, -1, 1],
    fingers: [-0.2, 0, 1],
    palm: [-1, 0, 0],
    fingerCurl: 1,
  },
};
