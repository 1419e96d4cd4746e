// Meshes, colours and lights one body, from neck to thigh.
import { Box3, Color, Matrix4, Vector3 } from 'three';
import { computeSmoothUnion, type DistanceFunction } from '../geometry/distanceShapes';
import { computeSmoothstep, createEulerRotation } from '../geometry/math';
import { buildAdjacency, type Mesh, smoothVertexValues } from '../geometry/mesh';
import { extractSurface } from '../geometry/meshing';
import type { Camera } from '../rendering/camera';
import { rasterizeMeshes } from '../rendering/rasterizer';
import { type RgbaImage, shadeImage, SUPERSAMPLING } from '../rendering/shading';
import type { Physique } from './physique';

const CELL_SIZE = 0.0035;
/** The reliefs overstate distances, and the mesher would then skip cells and leave holes. */
const DISTANCE_SCALE = 0.55;
/** Meshed beyond the frame, so that the open ends stay out of view. */
const FRAME_MARGIN = 0.04;
/** A slight turn shows the depth of the abdomen as well as the width of the waist. */
const CAMERA_YAW = 24;
const TOP_FADE_FRACTION = 0.07;
const BOTTOM_FADE_FRACTION = 0.09;

const SKIN = new Color(0.74, 0.77, 0.81);
const FABRIC = new Color(0.28, 0.38, 0.54);
const FABRIC_TRIM = new Color(0.2, 0.27, 0.4);
const TRIM_WIDTH = 0.016;
const CREASE_DARKNESS_PER_METER = 20;

export function renderPhysique(physique: Physique, imageSize: number): RgbaImage {
  const mesh = buildMesh(physique);
  const colors = paintVertices(physique, mesh.positions);
  const camera = createCamera(physique);
  return fadeEdges(
    shadeImage(rasterizeMeshes([{ ...mesh, colors }], camera, imageSize * SUPERSAMPLING)),
  );
}

function buildMesh({ frame, getTrunkDistance, getArmDistance }: Physique): Mesh {
  const bottom = frame.bottom - FRAME_MARGIN;
  const top = frame.top + FRAME_MARGIN;
  const getDistance: DistanceFunction = (signedX, y, z) => {
    const x = Math.abs(signedX);
    // The arm joins the trunk at the shoulder only.
    const blendRadius = 0.002 + 0.026 * computeSmoothstep(frame.top - 0.26, frame.top - 0.16, y);
    const distance = computeSmoothUnion(
      getTrunkDistance(x, y, z),
      getArmDistance(x, y, z),
      blendRadius,
    );
    return DISTANCE_SCALE * Math.max(distance, bottom - y, y - top);
  };
  const bounds = new Box3(
    new Vector3(-0.54, bottom - 0.02, -0.2),
    new Vector3(0.54, top + 0.02, 0.28),
  );
  const surface = extractSurface(getDistance, bounds, CELL_SIZE);
  const positions = smoothVertexValues(surface.positions, {
    adjacency: buildAdjacency(surface),
    iterationCount: 3,
    strengths: new Float32Array(surface.positions.length / 3).fill(0.7),
  });
  return { positions, triangles: surface.triangles };
}

function paintVertices(physique: Physique, positions: Float32Array): Float32Array {
  const colors = new Float32Array(positions.length);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = Math.abs(positions[offset]);
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    const color = SKIN.clone();
    if (physique.getTrunkDistance(x, y, z) < physique.getArmDistance(x, y, z) + CELL_SIZE) {
      const inset = physique.getGarmentInset(x, y, z);
      color
        .multiplyScalar(1 - CREASE_DARKNESS_PER_METER * physique.getCreaseDepth(x, y, z))
        .lerp(FABRIC_TRIM, computeSmoothstep(-0.003, 0.001, inset))
        .lerp(FABRIC, computeSmoothstep(TRIM_WIDTH - 0.002, TRIM_WIDTH + 0.002, inset));
    }
    color.toArray(colors, offset);
  }
  return colors;
}

/** Every shape of one sex has the same scale, so that widths can be compared. */
function createCamera({ frame }: Physique): Camera {
  const rotation = createEulerRotation([0, CAMERA_YAW, 0]).invert();
  const viewMatrix = new Matrix4()
    .makeRotationFromQuaternion(rotation)
    .setPosition(0.015, -(frame.top + frame.bottom) / 2, 0);
  return { viewMatrix, span: frame.top - frame.bottom };
}

function fadeEdges({ size, pixels }: RgbaImage): RgbaImage {
  const fadedPixels = pixels.map((value, offset) => {
    if (offset % 4 !== 3) return value;
    const rowFraction = Math.floor(offset / 4 / size) / (size - 1);
    return (
      value *
      computeSmoothstep(0, TOP_FADE_FRACTION, rowFraction) *
      computeSmoothstep(1, 1 - BOTTOM_FADE_FRACTION, rowFraction)
    );
  });
  return { size, pixels: fadedPixels };
}
