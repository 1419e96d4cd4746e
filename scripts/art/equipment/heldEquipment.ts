// Free weights, the band and the jump rope. All of them follow the pose.
import { MathUtils, Vector3 } from 'three';
import { GRIP_POINT, SIDES } from '../figure/skeleton';
import { addScaledVector, getDirection, getPerpendicular, X_AXIS, Y_AXIS } from '../geometry/math';
import type { ColoredMesh } from '../geometry/mesh';
import { createCylinder, createSphere, createTube } from '../geometry/solids';
import type { PosedSkeleton } from '../motion/posing';
import {
  ACCENT,
  createLoadedBar,
  createRod,
  getGrip,
  getMidpoint,
  HANDLE_RADIUS,
  STEEL,
  WEIGHT,
} from './parts';

const OLYMPIC_PLATE_RADIUS = 0.225;
const KETTLEBELL = { bellRadius: 0.1, bellOffset: 0.18, handleHalfWidth: 0.095 };
const BAND_RADIUS = 0.012;
const ROPE = {
  radius: 0.008,
  pointCount: 49,
  floorClearance: 0.004,
  handleLength: 0.1,
  bulge: 0.1,
};

export function createBarbell(center: Vector3, plateRadius = OLYMPIC_PLATE_RADIUS): ColoredMesh[] {
  // A bar with small plates is a short curl bar.
  const collar = plateRadius < 0.15 ? 0.44 : 0.6;
  return createLoadedBar(center, X_AXIS, collar + 0.02, [
    [collar, collar + 0.04, 0.036, STEEL],
    [collar + 0.04, collar + 0.085, plateRadius, WEIGHT],
    [collar + 0.085, collar + 0.11, 0.044, STEEL],
    [collar + 0.09, collar + 0.2, 0.025, STEEL],
  ]);
}

export function createDumbbell(center: Vector3, axis: Vector3): ColoredMesh[] {
  return createLoadedBar(center, axis, 0.148, [
    [0.068, 0.104, 0.07, WEIGHT],
    [0.104, 0.136, 0.058, WEIGHT],
  ]);
}

/** The hands cup one head, and the rest of the dumbbell hangs or extends from it. */
export function createSharedDumbbell(
  skeleton: PosedSkeleton,
  axisName: 'vertical' | 'fingers',
): ColoredMesh[] {
  const axis = axisName === 'vertical' ? Y_AXIS.clone().negate() : getMeanFingerAxis(skeleton);
  return createDumbbell(
    addScaledVector(getMidpoint(skeleton, 'hand', GRIP_POINT), axis, 0.035),
    axis,
  );
}

export function createKettlebell(skeleton: PosedSkeleton): ColoredMesh[] {
  const { bellRadius, bellOffset, handleHalfWidth } = KETTLEBELL;
  const grip = getMidpoint(skeleton, 'hand', GRIP_POINT);
  const axis = getMeanFingerAxis(skeleton);
  const bell = addScaledVector(grip, axis, bellOffset);
  // Half of a rounded rectangle, from one side of the bell over the hands to the other.
  const handle = Array.from({ length: 25 }, (_, i) => {
    const angle = (Math.PI * i) / 24;
    return addScaledVector(
      bell,
      X_AXIS,
      handleHalfWidth * Math.cos(angle) * (0.7 + 0.9 * Math.sin(angle)),
    ).addScaledVector(axis, -bellOffset * Math.sin(angle) ** 0.8);
  });
  return [
    createSphere(bell, bellRadius, WEIGHT),
    createTube(handle, getPerpendicular(X_AXIS, axis), HANDLE_RADIUS, WEIGHT),
  ];
}

export function createBand(skeleton: PosedSkeleton): ColoredMesh[] {
  const [left, right] = SIDES.map((side) => getGrip(skeleton, side).center);
  const axis = getDirection(right, left);
  return [createRod(right, axis, [-0.07, right.distanceTo(left) + 0.07, BAND_RADIUS, ACCENT])];
}

/** `turn` is the fraction of a revolution since the rope passed under the feet. */
export function createJumpRope(skeleton: PosedSkeleton, turn: number): ColoredMesh[] {
  const grips = SIDES.map((side) => getGrip(skeleton, side));
  const [left, right] = grips.map(({ center, thumbAxis }) =>
    addScaledVector(center, thumbAxis, ROPE.handleLength),
  );
  // The rope comes down in front, passes under the feet and rises behind the back.
  const angle = 2 * Math.PI * turn;
  const swingAxis = new Vector3(0, -Math.cos(angle), -Math.sin(angle));
  const length =
    MathUtils.lerp(left.y, 1.08, (1 - Math.cos(angle)) / 2) - ROPE.radius - ROPE.floorClearance;
  const path = Array.from({ length: ROPE.pointCount }, (_, i) => {
    const arc = (Math.PI * i) / (ROPE.pointCount - 1);
    const point = left
      .clone()
      .lerp(right, (1 - Math.cos(arc)) / 2)
      .addScaledVector(X_AXIS, ROPE.bulge * Math.sin(2 * arc))
      .addScaledVector(swingAxis, length * Math.sin(arc));
    return point.setY(Math.max(point.y, ROPE.radius));
  });
  return [
    createTube(path, getPerpendicular(X_AXIS, swingAxis), ROPE.radius, ACCENT),
    ...grips.map(({ center, thumbAxis }, i) =>
      createCylinder(
        addScaledVector(center, thumbAxis, -0.06),
        [left, right][i],
        HANDLE_RADIUS,
        WEIGHT,
      ),
    ),
  ];
}

function getMeanFingerAxis(skeleton: PosedSkeleton): Vector3 {
  return getGrip(skeleton, 'left')
    .fingerAxis.add(getGrip(skeleton, 'right').fingerAxis)
    .normalize();
}
