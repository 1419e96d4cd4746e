// Machines: a fixed frame with parts that follow the hands or feet.
import { Quaternion, Vector3 } from 'three';
import { getBoneIndex, GRIP_POINT, JOINTS, type Side, SIDES } from '../figure/skeleton';
import {
  addScaledVector,
  createAxisRotation,
  createVector,
  getDirection,
  rotateVector,
  X_AXIS,
  Y_AXIS,
} from '../geometry/math';
import type { ColoredMesh } from '../geometry/mesh';
import { createBeveledBox, createCylinder, createSphere } from '../geometry/solids';
import type { CableTower } from '../motion/equipmentFormat';
import { getPosedPoint, type PosedSkeleton } from '../motion/posing';
import {
  ACCENT,
  createFrameTube,
  createLoadedBar,
  createPost,
  createRod,
  createSlab,
  FRAME,
  getGrip,
  getMidpoint,
  HANDLE_RADIUS,
  PADDING,
  STEEL,
  TUBE_RADIUS,
  WEIGHT,
} from './parts';

const CABLE_RADIUS = 0.006;
const STRAP_RADIUS = 0.008;
const ROPE_LENGTH = 0.32;
const ROLLER_RADIUS = 0.055;
const TOWER = {
  minimumHeight: 1.55,
  halfWidth: 0.17,
  plateCount: 9,
  liftedPlateCount: 4,
  platePitch: 0.05,
};
/** The stack rises by this fraction of the length of cable between the pulley and the handle. */
const STACK_TRAVEL_RATIO = 0.28;
const SOLE_CENTER = new Vector3(JOINTS.ankle.x, 0, 0.06);
const CUFF = [0.8, 0.92].map((fraction) => JOINTS.knee.clone().lerp(JOINTS.ankle, fraction));
const ROLLER_CENTER = CUFF[1].clone().setZ(-0.06 - ROLLER_RADIUS);
const RAIL = {
  direction: new Vector3(0, 1, 1).normalize(),
  halfWidth: 0.36,
  drop: 0.27,
  topHeight: 1.25,
};

interface Attachment {
  /** Where the cable ends. */
  hook: Vector3;
  meshes: ColoredMesh[];
}

export function createCableTower(tower: CableTower, skeleton: PosedSkeleton): ColoredMesh[] {
  const pulley = createVector(tower.pulley);
  const outward = pulley.clone().setY(0).normalize();
  const { hook, meshes } = createAttachment(tower, pulley, skeleton);
  const mount = addScaledVector(pulley, outward, tower.armLength ?? 0.14);
  const rotation = createAxisRotation(Y_AXIS, (Math.atan2(outward.x, outward.z) * 180) / Math.PI);
  const crossAxis = rotateVector(X_AXIS, rotation);
  return [
    ...meshes,
    createCylinder(pulley, hook, CABLE_RADIUS, STEEL),
    createRod(pulley, crossAxis, [-0.03, 0.03, 0.05, WEIGHT]),
    createFrameTube(pulley, mount),
    createRod(mount, crossAxis, [-TOWER.halfWidth, TOWER.halfWidth, TUBE_RADIUS, FRAME]),
    ...createWeightStack(mount, rotation, STACK_TRAVEL_RATIO * pulley.distanceTo(hook)),
  ];
}

function createWeightStack(mount: Vector3, rotation: Quaternion, lift: number): ColoredMesh[] {
  const { halfWidth, plateCount, liftedPlateCount, platePitch } = TOWER;
  const height = Math.max(TOWER.minimumHeight, mount.y + 0.03);
  const getPoint = (x: number, y: number): Vector3 =>
    new Vector3(x, 0, 0).applyQuaternion(rotation).add(mount).setY(y);
  const getPlateHeight = (i: number): number =>
    0.08 + i * platePitch + (i >= plateCount - liftedPlateCount ? lift : 0);
  const plates = Array.from({ length: plateCount }, (_, i) =>
    createBeveledBox(
      getPoint(0, getPlateHeight(i)),
      [0.26, platePitch - 0.006, 0.12],
      rotation,
      WEIGHT,
    ),
  );
  return [
    ...plates,
    ...[-halfWidth, halfWidth].map((x) => createFrameTube(getPoint(x, 0), getPoint(x, height))),
    createCylinder(
      getPoint(0, getPlateHeight(plateCount - 1)),
      getPoint(0, height),
      CABLE_RADIUS,
      STEEL,
    ),
    createBeveledBox(getPoint(0, height), [0.42, 0.06, 0.09], rotation, FRAME),
    createBeveledBox(getPoint(0, 0.025), [0.44, 0.05, 0.24], rotation, FRAME),
  ];
}

function createAttachment(
  { attachment, barLength = 0.5 }: CableTower,
  pulley: Vector3,
  skeleton: PosedSkeleton,
): Attachment {
  switch (attachment) {
    case 'leftHand':
      return createHandles(skeleton, ['left'], pulley);
    case 'rightHand':
      return createHandles(skeleton, ['right'], pulley);
    case 'rowHandle':
      return createHandles(skeleton, SIDES, pulley);
    case 'leftAnkle':
      return createAnkleCuff(skeleton, 'left');
    case 'rope':
      return createRopeHandle(skeleton, pulley);
    case 'bar':
      return {
        hook: skeleton.barCenter,
        meshes: createLoadedBar(skeleton.barCenter, X_AXIS, barLength / 2, []),
      };
  }
}

function createHandles(
  skeleton: PosedSkeleton,
  sides: readonly Side[],
  pulley: Vector3,
): Attachment {
  const grips = sides.map((side) => getGrip(skeleton, side));
  const middle = grips[0].center.clone().lerp(grips[grips.length - 1].center, 0.5);
  const hook = addScaledVector(middle, getDirection(middle, pulley), 0.15);
  const meshes = grips.flatMap(({ center, thumbAxis }) => {
    const ends = [-0.065, 0.065].map((offset) => addScaledVector(center, thumbAxis, offset));
    return [
      createCylinder(ends[0], ends[1], HANDLE_RADIUS, WEIGHT),
      ...ends.map((end) => createCylinder(end, hook, STRAP_RADIUS, STEEL)),
    ];
  });
  return { hook, meshes };
}

/** The two halves keep their length, so the hook comes closer as the hands part. */
function createRopeHandle(skeleton: PosedSkeleton, pulley: Vector3): Attachment {
  const middle = getMidpoint(skeleton, 'hand', GRIP_POINT);
  const ends = SIDES.map((side) => getGrip(skeleton, side).center);
  const offset = Math.sqrt(Math.max(ROPE_LENGTH ** 2 - middle.distanceToSquared(ends[0]), 0.01));
  const hook = addScaledVector(middle, getDirection(middle, pulley), offset);
  const meshes = ends.flatMap((end) => {
    const knot = addScaledVector(end, getDirection(hook, end), 0.055);
    return [createCylinder(hook, knot, 0.013, ACCENT), createSphere(knot, 0.024, ACCENT)];
  });
  return { hook, meshes };
}

function createAnkleCuff(skeleton: PosedSkeleton, side: Side): Attachment {
  const [top, bottom] = CUFF.map((point) => getPosedPoint(skeleton, 'shin', side, point));
  return {
    hook: top.clone().lerp(bottom, 0.5),
    meshes: [createCylinder(top, bottom, 0.046, ACCENT)],
  };
}

export function createThighPad(center: Vector3): ColoredMesh[] {
  return [...createRollers(center), ...createPost(center, X_AXIS, 0.1)];
}

export function createFootPlate(skeleton: PosedSkeleton): ColoredMesh[] {
  const { plate, back } = createSolePlate(skeleton, 0.46);
  return [plate, ...createPost(back, X_AXIS, 0.22)];
}

export function createLegPressSled(skeleton: PosedSkeleton): ColoredMesh[] {
  const { direction, halfWidth, drop, topHeight } = RAIL;
  const { plate, back } = createSolePlate(skeleton, 2 * halfWidth);
  const axle = addScaledVector(back, direction, 0.24);
  // The sled moves along `direction`, so the line through `carriage` is the same in every frame.
  const carriage = addScaledVector(axle, new Vector3(0, -direction.z, direction.y), drop);
  const rails = [-halfWidth, halfWidth].flatMap((x) => {
    const [bottom, top] = [TUBE_RADIUS, topHeight].map((y) =>
      addScaledVector(carriage, direction, (y - carriage.y) / direction.y).setX(x),
    );
    const foot = top.clone().setY(TUBE_RADIUS);
    return [
      createFrameTube(bottom, top),
      createFrameTube(top, foot),
      createFrameTube(foot, bottom),
      createFrameTube(axle.clone().setX(x), carriage.clone().setX(x)),
    ];
  });
  const load = createLoadedBar(axle, X_AXIS, halfWidth + 0.2, [
    [halfWidth + 0.04, halfWidth + 0.1, 0.14, WEIGHT],
  ]);
  return [plate, createFrameTube(back, axle), ...load, ...rails];
}

/** The lever is on the figure's right, so a camera on its left sees the legs. */
export function createLegCurlLever(skeleton: PosedSkeleton): ColoredMesh[] {
  const roller = getMidpoint(skeleton, 'shin', ROLLER_CENTER);
  const pivot = getMidpoint(skeleton, 'shin', JOINTS.knee).setX(-0.27);
  const rollerEnd = roller.clone().setX(pivot.x);
  return [
    ...createRollers(roller),
    createFrameTube(roller, rollerEnd),
    createFrameTube(rollerEnd, pivot),
    createRod(pivot, X_AXIS, [-0.03, 0.03, 0.09, WEIGHT]),
    ...createPost(pivot, X_AXIS, 0.12),
  ];
}

function createRollers(center: Vector3): ColoredMesh[] {
  return createLoadedBar(center, X_AXIS, 0.05, [[0.03, 0.22, ROLLER_RADIUS, PADDING]]);
}

function createSolePlate(
  skeleton: PosedSkeleton,
  width: number,
): { plate: ColoredMesh; back: Vector3 } {
  const [left, right] = SIDES.map(
    (side) => skeleton.transforms[getBoneIndex('foot', side)].rotation,
  );
  const rotation = new Quaternion().slerpQuaternions(left, right, 0.5);
  const surface = getMidpoint(skeleton, 'foot', SOLE_CENTER);
  return {
    plate: createSlab(surface, [width, 0.03, 0.38], rotation, PADDING),
    back: new Vector3(0, -0.04, 0).applyQuaternion(rotation).add(surface),
  };
}
