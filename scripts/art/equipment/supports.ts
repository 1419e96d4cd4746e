// Benches, boxes, bars and the wall: equipment without moving parts.
import { Quaternion, Vector3 } from 'three';
import {
  addScaledVector,
  createAxisRotation,
  createVector,
  rotateVector,
  type Triple,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../geometry/math';
import type { ColoredMesh } from '../geometry/mesh';
import type { FlatBench, FloorPoint, InclineBench } from '../motion/equipmentFormat';
import {
  createFrameTube,
  createPost,
  createRod,
  createSlab,
  FRAME,
  HANDLE_RADIUS,
  PAD_THICKNESS,
  PADDING,
  STEEL,
  TUBE_RADIUS,
} from './parts';

const BENCH_WIDTH = 0.28;
const BENCH_FOOT_HALF_LENGTH = 0.2;
const BENCH_OVERHANG = 0.16;
const SEAT_LENGTH = 0.32;
const BACKREST_LENGTH = 0.88;
const RACK = { halfWidth: 0.62, footHalfLength: 0.3 };
const DIP_BAR = { halfLength: 0.38, radius: 0.02 };
const WALL_SIZE: Triple = [0.9, 1.85, 0.05];
const WALL_COLOR: Triple = [0.36, 0.39, 0.45];

export function createFlatBench({
  center = [0, -0.36],
  yaw = 0,
  height = 0.43,
  length = 1.12,
}: FlatBench): ColoredMesh[] {
  const rotation = createAxisRotation(Y_AXIS, yaw);
  const surface = new Vector3(center[0], height, center[1]);
  const legOffset = Math.max(length / 2 - BENCH_OVERHANG, 0.1);
  const legs = [-legOffset, legOffset].flatMap((offset) =>
    createPost(
      new Vector3(0, -PAD_THICKNESS, offset).applyQuaternion(rotation).add(surface),
      rotateVector(X_AXIS, rotation),
      BENCH_FOOT_HALF_LENGTH,
    ),
  );
  return [createSlab(surface, [BENCH_WIDTH, PAD_THICKNESS, length], rotation, PADDING), ...legs];
}

export function createInclineBench({ hinge, angle }: InclineBench): ColoredMesh[] {
  const origin = createVector(hinge);
  const tilt = createAxisRotation(X_AXIS, angle);
  const seat = addScaledVector(origin, Z_AXIS, SEAT_LENGTH / 2);
  const backrest = new Vector3(0, 0, -BACKREST_LENGTH / 2).applyQuaternion(tilt).add(origin);
  const strutTop = new Vector3(0, -PAD_THICKNESS / 2, 0).applyQuaternion(tilt).add(backrest);
  const rearFoot = new Vector3(0, TUBE_RADIUS, strutTop.z - 0.25);
  return [
    createSlab(seat, [BENCH_WIDTH + 0.04, PAD_THICKNESS, SEAT_LENGTH], new Quaternion(), PADDING),
    createSlab(backrest, [BENCH_WIDTH, PAD_THICKNESS, BACKREST_LENGTH], tilt, PADDING),
    ...createPost(addScaledVector(seat, Y_AXIS, -PAD_THICKNESS), X_AXIS, BENCH_FOOT_HALF_LENGTH),
    createFrameTube(rearFoot, strutTop),
    createFrameTube(rearFoot, seat.clone().setY(TUBE_RADIUS)),
    createRod(rearFoot, X_AXIS, [-0.26, 0.26, TUBE_RADIUS, FRAME]),
  ];
}

export function createBox([x, z]: FloorPoint, size: Triple): ColoredMesh[] {
  return [createSlab(new Vector3(x, size[1], z), size, new Quaternion(), PADDING)];
}

export function createWall(z: number): ColoredMesh[] {
  const top = new Vector3(0, WALL_SIZE[1], z + (Math.sign(z) * WALL_SIZE[2]) / 2);
  return [createSlab(top, WALL_SIZE, new Quaternion(), WALL_COLOR)];
}

export function createBarRack(barCenter: Vector3): ColoredMesh[] {
  const { halfWidth, footHalfLength } = RACK;
  const posts = [-halfWidth, halfWidth].flatMap((x) =>
    createPost(new Vector3(x, 2 * TUBE_RADIUS, 0).add(barCenter), Z_AXIS, footHalfLength),
  );
  return [createRod(barCenter, X_AXIS, [-halfWidth, halfWidth, HANDLE_RADIUS, STEEL]), ...posts];
}

export function createDipBars(height: number, halfWidth: number): ColoredMesh[] {
  const { halfLength, radius } = DIP_BAR;
  return [-halfWidth, halfWidth].flatMap((x) => [
    createRod(new Vector3(x, height, 0), Z_AXIS, [-halfLength, halfLength, radius, STEEL]),
    ...[-halfLength, halfLength].flatMap((z) =>
      createPost(new Vector3(x, height + radius, z), X_AXIS, 0.12),
    ),
  ]);
}
