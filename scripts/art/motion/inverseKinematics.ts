// Analytic two-bone inverse kinematics (IK), shared by arms and legs.
import { MathUtils, Vector3 } from 'three';
import { type BoneTransform, createTransform } from '../figure/skeleton';
import {
  addScaledVector,
  clampValue,
  createBasis,
  getDirection,
  getPerpendicular,
  getRotationBetween,
} from '../geometry/math';
import type { Reach } from './motionFormat';

/** A fully straight limb has no defined bend plane. */
const MAXIMUM_EXTENSION = 0.9995;
const MINIMUM_EXTENSION = 0.1;

/** A limb in the bind pose. `hinge` is the axis about which the middle joint flexes. */
export interface Limb {
  root: Vector3;
  middle: Vector3;
  end: Vector3;
  hinge: Vector3;
}

export interface LimbSolution {
  upper: BoneTransform;
  lower: BoneTransform;
  upperDirection: Vector3;
  lowerDirection: Vector3;
  end: Vector3;
  /** Distance between the solved end and the target. */
  reachError: number;
}

/** Converts `reach` to an offset from the limb root in trunk axes. */
export function getReachOffset(limb: Limb, [elevation, azimuth, extension]: Reach): Vector3 {
  const length = limb.root.distanceTo(limb.middle) + limb.middle.distanceTo(limb.end);
  return new Vector3().setFromSphericalCoords(
    length * extension,
    MathUtils.degToRad(180 - elevation),
    MathUtils.degToRad(90 - azimuth),
  );
}

/** Bends the middle joint towards the direction `pole`. */
export function solveLimb(limb: Limb, root: Vector3, target: Vector3, pole: Vector3): LimbSolution {
  const upperLength = limb.root.distanceTo(limb.middle);
  const lowerLength = limb.middle.distanceTo(limb.end);
  const length = upperLength + lowerLength;
  const distance = clampValue(
    root.distanceTo(target),
    length * MINIMUM_EXTENSION,
    length * MAXIMUM_EXTENSION,
  );
  const axis = getDirection(root, target);
  const hinge = getPerpendicular(pole, axis);

  // The law of cosines gives the middle joint's offsets along and across the axis.
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(upperLength ** 2 - axialOffset ** 2);
  const middle = addScaledVector(root, axis, axialOffset).addScaledVector(
    getPerpendicular(axis, hinge),
    radialOffset,
  );
  const end = addScaledVector(root, axis, distance);

  const alignBone = (
    bindStart: Vector3,
    bindEnd: Vector3,
    start: Vector3,
    direction: Vector3,
  ): BoneTransform => {
    const bindBasis = createBasis(getDirection(bindStart, bindEnd), limb.hinge);
    const rotation = getRotationBetween(bindBasis, createBasis(direction, hinge));
    return createTransform(rotation, bindStart, start);
  };
  const upperDirection = getDirection(root, middle);
  const lowerDirection = getDirection(middle, end);
  return {
    upper: alignBone(limb.root, limb.middle, root, upperDirection),
    lower: alignBone(limb.middle, limb.end, middle, lowerDirection),
    upperDirection,
    lowerDirection,
    end,
    reachError: end.distanceTo(target),
  };
}
