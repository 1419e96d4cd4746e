import { Vector3 } from 'three';
import { createSphere } from '../../scripts/art/geometry/solids';
import type { Scene } from '../../scripts/art/rendering/scene';
import {
  findCropping,
  findFloorPenetration,
  measureVisibleRegion,
} from '../../scripts/art/rendering/sceneValidation';

const RADIUS = 0.1;
const IMAGE_SIZE = 8;

function createScene(bodyHeight: number, equipmentHeight: number): Scene {
  const [body, equipment] = [bodyHeight, equipmentHeight].map((y) =>
    createSphere(new Vector3(0, y, 0), RADIUS, [1, 1, 1]),
  );
  return { time: 0.5, body, meshes: [body, equipment] };
}

function findCroppingOfPixel(x: number, y: number): string[] {
  const pixels = new Uint8ClampedArray(IMAGE_SIZE * IMAGE_SIZE * 4);
  pixels[(y * IMAGE_SIZE + x) * 4 + 3] = 255;
  return findCropping(measureVisibleRegion([{ size: IMAGE_SIZE, pixels }]), IMAGE_SIZE);
}

describe('findFloorPenetration', () => {
  it('accepts meshes that rest on the floor', () => {
    expect(findFloorPenetration([createScene(RADIUS, RADIUS)])).toEqual([]);
  });

  it('reports the depth and time of a body below the floor', () => {
    expect(findFloorPenetration([createScene(RADIUS, RADIUS), createScene(0.05, RADIUS)])).toEqual([
      expect.stringContaining('body is below the floor by 0.050 m at time 0.50'),
    ]);
  });

  it('rejects equipment below the floor', () => {
    expect(findFloorPenetration([createScene(RADIUS, 0)])).toEqual([
      expect.stringContaining('equipment is below the floor'),
    ]);
  });
});

describe('findCropping', () => {
  it('accepts content inside the frame', () => {
    expect(findCroppingOfPixel(1, 6)).toEqual([]);
  });

  it.each([
    [0, 3],
    [7, 3],
    [3, 0],
    [3, 7],
  ])('rejects content on the edge at %i, %i', (x, y) => {
    expect(findCroppingOfPixel(x, y)).toEqual([expect.stringContaining('cropped')]);
  });
});
