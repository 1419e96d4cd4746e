// Materials and parts that several pieces of equipment share.
import { type Quaternion, Vector3 } from 'three';
import { type Bone, GRIP_POINT, HAND_AXES, type Side } from '../figure/skeleton';
import { addScaledVector, getDirection, type Triple } from '../geometry/math';
import type { ColoredMesh } from '../geometry/mesh';
import { createBeveledBox, createCylinder } from '../geometry/solids';
import { getPosedPoint, type PosedSkeleton } from '../motion/posing';

export const STEEL: Triple = [0.84, 0.86, 0.9];
export const WEIGHT: Triple = [0.4, 0.48, 0.61];
export const FRAME: Triple = [0.52, 0.56, 0.64];
export const PADDING: Triple = [0.36, 0.44, 0.57];
/** Ropes and bands are thin, so they take the app's accent colour to stay visible. */
export const ACCENT: Triple = [0.31, 0.67, 1];

export const HANDLE_RADIUS = 0.015;
export const TUBE_RADIUS = 0.026;
export const PAD_THICKNESS = 0.07;

/** A cylinder between two distances along an axis. */
export type Section = readonly [start: number, end: number, radius: number, color: Triple];

interface Grip {
  center: Vector3;
  /** Along the handle, towards the thumb. */
  thumbAxis: Vector3;
  fingerAxis: Vector3;
}

export function getGrip(skeleton: PosedSkeleton, side: Side): Grip {
  const center = getPosedPoint(skeleton, 'hand', side, GRIP_POINT);
  const getAxis = (bindAxis: Vector3): Vector3 =>
    getDirection(center, getPosedPoint(skeleton, 'hand', side, bindAxis.clone().add(GRIP_POINT)));
  return { center, thumbAxis: getAxis(HAND_AXES.thumb), fingerAxis: getAxis(HAND_AXES.fingers) };
}

/** The midpoint of a bind point and its mirror image, in the pose. */
export function getMidpoint(skeleton: PosedSkeleton, bone: Bone, bindPoint: Vector3): Vector3 {
  return getPosedPoint(skeleton, bone, 'left', bindPoint).lerp(
    getPosedPoint(skeleton, bone, 'right', bindPoint),
    0.5,
  );
}

export function createRod(
  center: Vector3,
  axis: Vector3,
  [start, end, radius, color]: Section,
): ColoredMesh {
  return createCylinder(
    addScaledVector(center, axis, start),
    addScaledVector(center, axis, end),
    radius,
    color,
  );
}

/** A shaft with `sections` on each side of its centre. */
export function createLoadedBar(
  center: Vector3,
  axis: Vector3,
  shaftHalfLength: number,
  sections: readonly Section[],
): ColoredMesh[] {
  const oppositeAxis = axis.clone().negate();
  return [
    createRod(center, axis, [-shaftHalfLength, shaftHalfLength, HANDLE_RADIUS, STEEL]),
    ...sections.map((section) => createRod(center, axis, section)),
    ...sections.map((section) => createRod(center, oppositeAxis, section)),
  ];
}

export function createFrameTube(start: Vector3, end: Vector3): ColoredMesh {
  return createCylinder(start, end, TUBE_RADIUS, FRAME);
}

/** A vertical tube from `top` to a horizontal foot on the floor. */
export function createPost(top: Vector3, footAxis: Vector3, footHalfLength: number): ColoredMesh[] {
  const base = top.clone().setY(TUBE_RADIUS);
  return [
    createFrameTube(base, top),
    createRod(base, footAxis, [-footHalfLength, footHalfLength, TUBE_RADIUS, FRAME]),
  ];
}

/** A slab whose upper face, after `rotation`, is centred on `surfaceCenter`. */
export function createSlab(
  surfaceCenter: Vector3,
  size: Triple,
  rotation: Quaternion,
  color: Triple,
): ColoredMesh {
  const center = new Vector3(0, -size[1] / 2, 0).applyQuaternion(rotation).add(surfaceCenter);
  return createBeveledBox(center, size, rotation, color);
}
