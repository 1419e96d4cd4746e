// Solves a left leg: IK, knee direction, foot and toes.
import { Euler, MathUtils, type Quaternion, type Vector3 } from 'three';
import {
  type BoneTransform,
  createChildTransform,
  createTransform,
  JOINTS,
  type LegBone,
  transformPoint,
} from '../figure/skeleton';
import {
  aimRotation,
  computeSmoothstep,
  createAxisRotation,
  createEulerRotation,
  createVector,
  getDirection,
  getPerpendicular,
  rotateVector,
  X_AXIS,
  Y_AXIS,
} from '../geometry/math';
import { getReachOffset, type Limb, solveLimb } from './inverseKinematics';
import type { LegPose, Rotation } from './motionFormat';

const LEG: Limb = { root: JOINTS.hip, middle: JOINTS.knee, end: JOINTS.ankle, hinge: X_AXIS };
const BIND_SHIN_UP = getDirection(JOINTS.ankle, JOINTS.knee);
/** Below this height the toes bend to stay flat on the floor. */
const TOE_CONTACT_HEIGHT = 0.1;
/** Between these foot pitches the toes straighten again, as the instep turns to the floor. */
const TOE_RELEASE_PITCHES = [130, 100] as const;

interface LegSolution {
  bones: Record<LegBone, BoneTransform>;
  reachError: number;
}

export function solveLeg(leg: LegPose, pelvis: BoneTransform): LegSolution {
  const isPlanted = leg.anchor === 'world';
  const hip = transformPoint(pelvis, JOINTS.hip);
  const ankle = isPlanted
    ? getPlantedAnkle(leg)
    : rotateVector(getReachOffset(LEG, leg.reach), pelvis.rotation).add(hip);

  // The knee hinge is parallel to the line between the hips, then turned out about the leg axis.
  const legAxis = getDirection(hip, ankle);
  const pole = getPerpendicular(legAxis, rotateVector(X_AXIS, pelvis.rotation));
  pole.applyQuaternion(createAxisRotation(legAxis, -leg.kneeTurnOut));
  const limb = solveLimb(LEG, hip, ankle, pole);

  const footRotation = createEulerRotation(leg.foot);
  if (!isPlanted) {
    // The bind shin is splayed, so the foot's up axis is first aligned with it.
    const shinUp = rotateVector(BIND_SHIN_UP, limb.lower.rotation);
    footRotation.premultiply(aimRotation(limb.lower.rotation, Y_AXIS, shinUp));
  }
  const foot = createTransform(footRotation, JOINTS.ankle, limb.end);
  const toeContact = isPlanted
    ? computeSmoothstep(TOE_CONTACT_HEIGHT, 0, leg.position[1] - leg.surfaceHeight) *
      computeSmoothstep(...TOE_RELEASE_PITCHES, leg.foot[0])
    : 0;
  const toeRotation = createAxisRotation(X_AXIS, -Math.max(leg.foot[0], 0) * toeContact);
  const toes = createChildTransform(foot, toeRotation, JOINTS.ballOfFoot);
  return {
    bones: { thigh: limb.upper, shin: limb.lower, foot, toes },
    reachError: limb.reachError,
  };
}

/** The same leg, expressed with the 'world' anchor. */
export function convertLegToWorld(leg: LegPose, pelvis: BoneTransform): LegPose {
  if (leg.anchor === 'world') return leg;
  const { foot } = solveLeg(leg, pelvis).bones;
  const ball = transformPoint(foot, JOINTS.ballOfFoot);
  return {
    ...leg,
    anchor: 'world',
    position: [ball.x, ball.y - JOINTS.ballOfFoot.y, ball.z],
    foot: getFootAngles(foot.rotation),
  };
}

/** Of the two equivalent angle triples, returns the one with less yaw and roll. */
function getFootAngles(rotation: Quaternion): Rotation {
  const { x, y, z } = new Euler().setFromQuaternion(rotation, 'YXZ');
  const [pitch, yaw, roll] = [x, y, z].map(MathUtils.radToDeg);
  if (Math.abs(yaw) + Math.abs(roll) <= 180) return [pitch, yaw, roll];
  return [Math.sign(pitch) * 180 - pitch, yaw - Math.sign(yaw) * 180, roll - Math.sign(roll) * 180];
}

/** The foot rotates about its ball, so raising the heel does not slide the contact point. */
function getPlantedAnkle(leg: LegPose): Vector3 {
  const ballToAnkle = JOINTS.ankle.clone().sub(JOINTS.ballOfFoot);
  return createVector(leg.position)
    .addScaledVector(Y_AXIS, JOINTS.ballOfFoot.y)
    .add(rotateVector(ballToAnkle, createEulerRotation(leg.foot)));
}
