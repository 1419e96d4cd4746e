// Checks on meshes and rendered frames. Each returns one message per fault.
import { describeDistance } from '../motion/validation';
import type { Scene } from './scene';
import type { RgbaImage } from './shading';

const PENETRATION_TOLERANCE = 0.012;

export function findFloorPenetration(scenes: readonly Scene[]): string[] {
  let deepest = { depth: PENETRATION_TOLERANCE, description: '' };
  for (const { time, body, meshes } of scenes) {
    for (const mesh of meshes) {
      const { positions } = mesh;
      for (let i = 0; i < positions.length; i += 3) {
        const depth = -positions[i + 1];
        if (depth <= deepest.depth) continue;
        const location = `x = ${positions[i].toFixed(2)}, z = ${positions[i + 2].toFixed(2)}`;
        deepest = {
          depth,
          description: `${mesh === body ? 'body' : 'equipment'} is below the floor by ${describeDistance(depth, time)} (${location})`,
        };
      }
    }
  }
  return deepest.description ? [deepest.description] : [];
}

/** Pixel bounds of everything visible in `frames`. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function measureVisibleRegion(frames: readonly RgbaImage[]): Region {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (const { size, pixels } of frames) {
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        if (pixels[(y * size + x) * 4 + 3] === 0) continue;
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = Math.max(bottom, y);
      }
    }
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

export function findCropping({ left, top, width, height }: Region, imageSize: number): string[] {
  const isInside = Math.min(left, top) > 0 && Math.max(left + width, top + height) < imageSize;
  return isInside
    ? []
    : [`the content is cropped: it touches the edge of the ${imageSize} px frame`];
}
