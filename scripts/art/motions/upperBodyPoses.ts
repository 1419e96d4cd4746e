// Poses and equipment that the chest, back, shoulder and arm exercises share.
import type { Equipment } from '../motion/equipmentFormat';
import type { ArmPose, PartialPose } from '../motion/motionFormat';
import { bendLeg, PALMS_ON_FLOOR } from './poses';

export const DUMBBELLS: Equipment = { type: 'dumbbells' };
export const FLAT_BENCH: Equipment = { type: 'bench' };
export const CURL_BAR: Equipment = { type: 'barbell', plateRadius: 0.115 };

/** A `posterCropHeight` at the top of the thighs of a standing figure. */
export const THIGH_HEIGHT = 0.82;

/** A closed hand on an arm that is posed by its joint angles. */
export const JOINT_GRIP: Partial<ArmPose> = { anchor: 'joints', fingerCurl: 1 };
export const BAR_GRIP: Partial<ArmPose> = { anchor: 'bar', fingerCurl: 1 };

/** The root pivots at the ankles, so the body stays straight between keyframes. */
export const PUSH_UP: PartialPose = {
  rootPivot: [0, -0.854, 0],
  rootPosition: [0, 0.181, 0.022],
  head: [-10, 0, 0],
  arms: { ...PALMS_ON_FLOOR, position: [0.3, 0.03, 1.23], elbow: [0.8, -0.7, -0.6] },
  legs: { position: [0.09, 0, 0], foot: [75, 0, 0], kneeTurnOut: 0 },
};

/** Lying on FLAT_BENCH, with the shoulders at z = -0.5. */
export const ON_FLAT_BENCH: PartialPose = {
  rootPosition: [0, 0.545, 0],
  rootRotation: [-86, 0, 0],
  spine: [-9, 0, 0],
  head: [7, 0, 0],
  legs: { position: [0.31, 0, 0.5], foot: [0, 15, 0], kneeTurnOut: 14 },
};

export const ROW_EQUIPMENT: readonly Equipment[] = [
  { type: 'bench', center: [-0.13, 0.2] },
  { type: 'dumbbells', side: 'left' },
];

/** The right knee and hand are on the bench of ROW_EQUIPMENT; the left arm works. */
export const KNEELING_ON_BENCH: PartialPose = {
  rootPosition: [0, 0.908, 0],
  rootRotation: [80, 0, 0],
  head: [-8, 0, 0],
  leftArm: JOINT_GRIP,
  rightArm: {
    ...PALMS_ON_FLOOR,
    position: [-0.16, 0.46, 0.54],
    elbow: [-0.5, -1, 0],
    fingers: [0, -0.08, 1],
  },
  leftLeg: { position: [0.27, 0, 0.05], foot: [0, 12, 0] },
  rightLeg: bendLeg(80, 90, 45),
};

/** Hinged at the hips with a flat back and soft knees. */
export const BENT_OVER: PartialPose = {
  rootPosition: [0, 0.86, -0.2],
  rootRotation: [64, 0, 0],
  head: [-14, 0, 0],
};

/** The left foot is ahead, to brace against a cable. */
export const STAGGERED_STANCE: PartialPose = {
  rootPosition: [0, 0.9, 0.02],
  leftLeg: { position: [0.14, 0, 0.34] },
  rightLeg: { position: [-0.14, 0, -0.14], foot: [12, -7, 0] },
};

/** Face down, with the head towards +z. */
export const PRONE: PartialPose = {
  rootPosition: [0, 0.108, 0],
  rootRotation: [88, 0, 0],
  head: [-4, 0, 0],
  legs: bendLeg(2, 7, 58),
};
