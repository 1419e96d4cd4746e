// Builds the meshes of one moment of a motion, and draws them.
import { createEquipmentMeshes } from '../equipment/equipmentMeshes';
import { applyBreath } from '../figure/breathing';
import type { Figure } from '../figure/figure';
import { deformSkin } from '../figure/skinning';
import type { ColoredMesh } from '../geometry/mesh';
import type { Motion } from '../motion/motionFormat';
import { solvePose } from '../motion/posing';
import { samplePose } from '../motion/timeline';
import type { Camera } from './camera';
import { applyFloorShadow } from './floor';
import { rasterizeMeshes } from './rasterizer';
import { type RgbaImage, shadeImage, SUPERSAMPLING } from './shading';

/** One exercise, ready to pose. */
export interface Subject {
  figure: Figure;
  /** Vertex colours with the exercise's muscles highlighted. */
  colors: Float32Array;
  motion: Motion;
}

export interface Scene {
  /** Loop fraction. */
  time: number;
  body: ColoredMesh;
  /** The body and the equipment. */
  meshes: ColoredMesh[];
}

export function buildScene({ figure, colors, motion }: Subject, time: number): Scene {
  const pose = samplePose(motion, time);
  const skeleton = solvePose(pose);
  const bindPositions = applyBreath(figure.positions, pose.trunk.breath);
  const positions = deformSkin({ ...figure.binding, bindPositions }, skeleton.transforms);
  const body = { positions, triangles: figure.triangles, colors };
  const equipment = (motion.equipment ?? []).flatMap((item) =>
    createEquipmentMeshes(item, skeleton, time),
  );
  return { time, body, meshes: [body, ...equipment] };
}

export function drawScene(
  { meshes }: Scene,
  floor: ColoredMesh,
  camera: Camera,
  size: number,
): RgbaImage {
  const shadowedFloor = applyFloorShadow(floor, meshes);
  return shadeImage(rasterizeMeshes([...meshes, shadowedFloor], camera, size * SUPERSAMPLING));
}
