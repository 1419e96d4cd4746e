import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { MOTIONS } from '../../scripts/art/motions';
import { BUNDLED_EXERCISES } from '../../src/domain/exercises/bundledCatalog';
import { MUSCLE_GROUPS } from '../../src/domain/exercises/exercise';

const MINIMUM_FRAMES_PER_SECOND = 12;
const MAXIMUM_TOTAL_BYTES = 40_000_000;

const exerciseIds = BUNDLED_EXERCISES.map(({ id }) => id).sort();
const readLoop = (id: string) => readFileSync(`assets/exercises/${id}.webp`);
const readPoster = (id: string) => readFileSync(`assets/exercises/posters/${id}.webp`);
const readAllImages = () => exerciseIds.flatMap((id) => [readLoop(id), readPoster(id)]);

/** Node cannot load an image, so the test reads the paths from the source of the index module. */
function listIndexedPaths(directory: string): string[] {
  const source = readFileSync(`${directory}/index.ts`, 'utf8');
  return [...source.matchAll(/require\('\.\/(.+?)'\)/g)].map((match) => match[1]).sort();
}

describe('exercise images', () => {
  it('have a motion for exactly the bundled exercises', () => {
    expect(Object.keys(MOTIONS).sort()).toEqual(exerciseIds);
  });

  it('are indexed for exactly the bundled exercises', () => {
    const expectedPaths = exerciseIds.flatMap((id) => [`${id}.webp`, `posters/${id}.webp`]);
    expect(listIndexedPaths('assets/exercises')).toEqual(expectedPaths.sort());
  });

  it('are never shared between exercises', () => {
    const hashes = readAllImages().map((image) => createHash('sha1').update(image).digest('hex'));
    expect(new Set(hashes).size).toBe(2 * exerciseIds.length);
  });

  it('total at most 40 MB', () => {
    const totalBytes = readAllImages().reduce((sum, image) => sum + image.length, 0);
    expect(totalBytes).toBeLessThanOrEqual(MAXIMUM_TOTAL_BYTES);
  });

  it.each(exerciseIds)('include a transparent, endless, smooth loop for %s', async (id) => {
    const { delay = [], hasAlpha, loop } = await sharp(readLoop(id)).metadata();
    // The encoder merges the identical frames of a pause, so the median delay gives the frame rate.
    const medianDelay = [...delay].sort((a, b) => a - b)[Math.floor(delay.length / 2)];
    expect({ hasAlpha, loop }).toEqual({ hasAlpha: true, loop: 0 });
    expect(1000 / medianDelay).toBeGreaterThanOrEqual(MINIMUM_FRAMES_PER_SECOND);
  });
});

describe('muscle maps', () => {
  it.each(MUSCLE_GROUPS)('show %s in at least one view', (group) => {
    const overlayPaths = listIndexedPaths('assets/muscles').filter((path) =>
      path.endsWith(`-${group}.webp`),
    );
    expect(overlayPaths).not.toEqual([]);
  });
});
