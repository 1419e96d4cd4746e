// Renders the still that stands for an exercise in lists.
import { computeSmoothstep } from '../geometry/math';
import type { Mesh } from '../geometry/mesh';
import { type Camera, fitCamera } from './camera';
import { createFloor } from './floor';
import { buildScene, drawScene, type Subject } from './scene';
import type { RgbaImage } from './shading';

const POSTER_SIZE = 448;
/** The frame grows by at most this factor, relative to the body alone, to include equipment. */
const MAXIMUM_ZOOM_OUT = 1.25;
/** Otherwise it grows by this factor, which keeps the body clear of the fade. */
const CLOSE_UP_ZOOM_OUT = 1.06;
/** Whatever leaves a close-up fades out over this fraction of the poster. */
const FADE_WIDTH = 0.07;

export function renderPoster(subject: Subject): RgbaImage {
  const { view, posterTime, posterCropHeight = -Infinity, floor: floorShape } = subject.motion;
  const scene = buildScene(subject, posterTime);
  const floor = createFloor([...scene.meshes, buildScene(subject, 0).body], floorShape);
  const fitCroppedCamera = (meshes: readonly Mesh[]): Camera =>
    fitCamera(
      meshes.map((mesh) => selectVerticesAbove(mesh, posterCropHeight)),
      view,
    );
  const bodyCamera = fitCroppedCamera([scene.body]);
  const maximumSpan = bodyCamera.span * MAXIMUM_ZOOM_OUT;
  const fullCamera = fitCamera([...scene.meshes, floor], view);
  if (fullCamera.span <= maximumSpan) return drawScene(scene, floor, fullCamera, POSTER_SIZE);

  const equipmentCamera = fitCroppedCamera(scene.meshes);
  const camera = equipmentCamera.span <= maximumSpan ? equipmentCamera : bodyCamera;
  const span = camera.span * CLOSE_UP_ZOOM_OUT;
  return fadeEdges(drawScene(scene, floor, { ...camera, span }, POSTER_SIZE));
}

/** A point cloud for framing. */
function selectVerticesAbove({ positions }: Mesh, height: number): Mesh {
  return {
    positions: positions.filter((_, i) => positions[i - (i % 3) + 1] >= height),
    triangles: new Uint32Array(),
  };
}

function fadeEdges({ size, pixels }: RgbaImage): RgbaImage {
  const opacities = Array.from({ length: size }, (_, i) =>
    computeSmoothstep(0, FADE_WIDTH * size, Math.min(i, size - 1 - i)),
  );
  const faded = pixels.slice();
  for (let i = 0; i < size * size; i++) {
    faded[i * 4 + 3] *= opacities[i % size] * opacities[Math.floor(i / size)];
  }
  return { size, pixels: faded };
}
