// Solves a left arm: shoulder girdle, IK, twist distribution and fingers.
import { MathUtils, Quaternion, Vector3 } from 'three';
import {
  type ArmBone,
  type BoneTransform,
  createChildTransform,
  createTransform,
  getHandPoint,
  GRIP_POINT,
  HAND_AXES,
  JOINTS,
  PHALANGES,
  THUMB_JOINT,
  transformPoint,
} from '../figure/skeleton';
import {
  addScaledVector,
  aimRotation,
  computeSmoothstep,
  createAxisRotation,
  createBasis,
  createEulerRotation,
  createVector,
  getDirection,
  getPerpendicular,
  getRotationBetween,
  rotateVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../geometry/math';
import { getReachOffset, type Limb, type LimbSolution, solveLimb } from './inverseKinematics';
import type { ArmPose } from './motionFormat';

const BIND_UPPER_ARM_DIRECTION = getDirection(JOINTS.shoulder, JOINTS.elbow);
const BIND_HAND_BASIS = createBasis(HAND_AXES.fingers, HAND_AXES.palm);
const ARM: Limb = {
  root: JOINTS.shoulder,
  middle: JOINTS.elbow,
  end: JOINTS.wrist,
  hinge: getPerpendicular(BIND_UPPER_ARM_DIRECTION, HAND_AXES.fingers),
};

/** The girdle depends on the elbow and the grip depends on the forearm, so the solve iterates. */
const SOLVER_ITERATION_COUNT = 12;
const SOLVER_DAMPING = 0.5;
// Scapulohumeral rhythm: the girdle rotates upward as the arm rises and forward as it reaches.
const GIRDLE_ROTATION_OVERHEAD = 26;
const GIRDLE_ROTATION_AT_REST = -3;
const GIRDLE_ONSET_ELEVATION = 20;
const GIRDLE_PROTRACTION = 13;
/** Fractions of the axial twist taken by the two twist bones. */
const UPPER_ARM_ROOT_TWIST = 0.5;
const FOREARM_TWIST = 0.7;
const THUMB_GRIP_ANGLE = 55;

interface ArmSolution {
  bones: Record<ArmBone, BoneTransform>;
  reachError: number;
}

export function solveArm(arm: ArmPose, chest: BoneTransform, barCenter: Vector3): ArmSolution {
  const pole = rotateVector(getElbowDirection(arm), chest.rotation);
  const girdleRotation = new Quaternion();
  const gripToWrist = new Vector3();
  for (let iteration = 1; ; iteration++) {
    const shoulderGirdle = createChildTransform(chest, girdleRotation, JOINTS.clavicle);
    const shoulder = transformPoint(shoulderGirdle, JOINTS.shoulder);
    const target = getAnchorPoint(arm, chest, shoulder, barCenter);
    if (arm.anchor === 'bar') target.add(gripToWrist);
    const limb = solveLimb(ARM, shoulder, target, pole);
    const handRotation = getHandRotation(arm, chest, limb);
    if (iteration === SOLVER_ITERATION_COUNT) {
      const bones = createArmBones(shoulderGirdle, limb, handRotation, arm.fingerCurl);
      return { bones, reachError: limb.reachError };
    }
    girdleRotation.slerp(getGirdleRotation(arm, chest, limb.upperDirection), SOLVER_DAMPING);
    gripToWrist.lerp(
      rotateVector(JOINTS.wrist.clone().sub(GRIP_POINT), handRotation),
      SOLVER_DAMPING,
    );
  }
}

/** The same arm, expressed with the 'world' anchor and explicit finger direction. */
export function convertArmToWorld(arm: ArmPose, chest: BoneTransform, barCenter: Vector3): ArmPose {
  if (arm.anchor === 'world' && arm.fingers) return arm;
  const { hand } = solveArm(arm, chest, barCenter).bones;
  return {
    ...arm,
    anchor: 'world',
    elbow: getElbowDirection(arm).toArray(),
    position: transformPoint(hand, JOINTS.wrist).toArray(),
    palm: rotateVector(HAND_AXES.palm, hand.rotation).toArray(),
    fingers: rotateVector(HAND_AXES.fingers, hand.rotation).toArray(),
  };
}

/** World position of the wrist, or of the grip point for the 'bar' anchor. */
function getAnchorPoint(
  arm: ArmPose,
  chest: BoneTransform,
  shoulder: Vector3,
  barCenter: Vector3,
): Vector3 {
  switch (arm.anchor) {
    case 'shoulder':
      return rotateVector(getReachOffset(ARM, arm.reach), chest.rotation).add(shoulder);
    case 'chest':
      return transformPoint(chest, createVector(arm.position).add(JOINTS.shoulderCenter));
    case 'world':
      return createVector(arm.position);
    case 'bar':
      return addScaledVector(barCenter, X_AXIS, arm.gripOffset);
    case 'joints':
      return new Vector3(0, -JOINTS.elbow.distanceTo(JOINTS.wrist), 0)
        .applyQuaternion(createAxisRotation(X_AXIS, -arm.elbowFlexion))
        .addScaledVector(Y_AXIS, -JOINTS.shoulder.distanceTo(JOINTS.elbow))
        .applyQuaternion(getShoulderRotation(arm).premultiply(chest.rotation))
        .add(shoulder);
  }
}

function getShoulderRotation({ shoulder: [flexion, abduction, rotation] }: ArmPose): Quaternion {
  return createAxisRotation(X_AXIS, -flexion)
    .multiply(createAxisRotation(Z_AXIS, abduction))
    .multiply(createAxisRotation(Y_AXIS, rotation));
}

/** In chest axes. */
function getElbowDirection(arm: ArmPose): Vector3 {
  if (arm.anchor !== 'joints') return createVector(arm.elbow);
  return new Vector3(0, -1, -1).applyQuaternion(getShoulderRotation(arm));
}

function getGirdleRotation(
  arm: ArmPose,
  chest: BoneTransform,
  upperArmDirection: Vector3,
): Quaternion {
  const direction = rotateVector(upperArmDirection, chest.rotation.clone().invert());
  const elevation = MathUtils.radToDeg(Math.acos(MathUtils.clamp(-direction.y, -1, 1)));
  const upwardRotation = MathUtils.lerp(
    GIRDLE_ROTATION_AT_REST,
    GIRDLE_ROTATION_OVERHEAD,
    computeSmoothstep(GIRDLE_ONSET_ELEVATION, 180, elevation),
  );
  const protraction = GIRDLE_PROTRACTION * direction.z + arm.protraction;
  return createEulerRotation([0, -protraction, upwardRotation + arm.shrug]);
}

function getHandRotation(arm: ArmPose, chest: BoneTransform, limb: LimbSolution): Quaternion {
  if (arm.anchor === 'joints') {
    return limb.lower.rotation
      .clone()
      .multiply(createAxisRotation(HAND_AXES.fingers, -arm.supination));
  }
  const usesWorldAxes = arm.anchor === 'world' || arm.anchor === 'bar';
  const axes = usesWorldAxes ? new Quaternion() : chest.rotation;
  const palm = rotateVector(createVector(arm.palm), axes);
  const fingers = arm.fingers
    ? rotateVector(createVector(arm.fingers), axes)
    : limb.lowerDirection.clone();
  if (arm.anchor === 'bar') {
    // With both axes perpendicular to the bar, the knuckle line is parallel to it.
    palm.x = 0;
    fingers.x = 0;
  }
  return getRotationBetween(BIND_HAND_BASIS, createBasis(fingers, palm));
}

function createArmBones(
  shoulderGirdle: BoneTransform,
  limb: LimbSolution,
  handRotation: Quaternion,
  fingerCurl: number,
): ArmSolution['bones'] {
  // Twist bones spread axial rotation along the limb so that the skin does not collapse.
  const rootRotation = aimRotation(
    shoulderGirdle.rotation,
    BIND_UPPER_ARM_DIRECTION,
    limb.upperDirection,
  ).slerp(limb.upper.rotation, UPPER_ARM_ROOT_TWIST);
  const twistRotation = aimRotation(handRotation, HAND_AXES.fingers, limb.lowerDirection).slerp(
    limb.lower.rotation,
    1 - FOREARM_TWIST,
  );
  const hand = createTransform(handRotation, JOINTS.wrist, limb.end);
  const curlPhalanx = (parent: BoneTransform, index: number): BoneTransform => {
    const { start, gripAngle } = PHALANGES[index];
    const rotation = createAxisRotation(HAND_AXES.thumb, -gripAngle * fingerCurl);
    return createChildTransform(parent, rotation, getHandPoint(start));
  };
  const fingerBase = curlPhalanx(hand, 0);
  const fingerMiddle = curlPhalanx(fingerBase, 1);
  const thumbRotation = createAxisRotation(HAND_AXES.fingers, THUMB_GRIP_ANGLE * fingerCurl);
  return {
    shoulderGirdle,
    upperArmRoot: createTransform(
      rootRotation,
      JOINTS.shoulder,
      transformPoint(limb.upper, JOINTS.shoulder),
    ),
    upperArm: limb.upper,
    forearm: limb.lower,
    forearmTwist: createTransform(twistRotation, JOINTS.wrist, limb.end),
    hand,
    thumb: createChildTransform(hand, thumbRotation, THUMB_JOINT),
    fingerBase,
    fingerMiddle,
    fingerTip: curlPhalanx(fingerMiddle, 2),
  };
}
