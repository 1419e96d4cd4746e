// Renders the figure from the front and the back, with one transparent overlay per muscle group.
// Usage: npm run art:muscles
import { writeFile } from 'node:fs/promises';
import { MUSCLE_GROUPS } from '../../src/domain/exercises/exercise';
import type { Figure } from './figure/figure';
import { loadFigure } from './figure/figureCache';
import type { Motion } from './motion/motionFormat';
import { fitCamera } from './rendering/camera';
import { encodeStill, openImage } from './rendering/encoding';
import { writeGeneratedModule } from './rendering/generatedModule';
import { type GeometryBuffer, rasterizeMeshes } from './rendering/rasterizer';
import { buildScene } from './rendering/scene';
import { type RgbaImage, shadeImage, SUPERSAMPLING } from './rendering/shading';

const OUTPUT_DIRECTORY = 'assets/muscles';
const WIDTH = 400;
const HEIGHT = 800;
const VIEW_YAWS = { front: 0, back: 180 };
/** A group that covers fewer pixels in a view gets no overlay there. */
const MINIMUM_VISIBLE_AREA = 500;

/** The anatomical position: arms away from the trunk, palms forward. */
const ANATOMICAL_POSE: Motion = {
  durationSeconds: 1,
  view: { yaw: 0, pitch: 0 },
  floor: 'disc',
  posterTime: 0,
  base: {
    arms: { reach: [19, 8, 0.995], elbow: [0, 0, -1], palm: [-0.3, 0, 1], fingerCurl: 0.15 },
    legs: { position: [0.17, 0, 0.115] },
  },
  keyframes: [{ time: 0 }],
};

/** Writes one image and returns the expression that loads it. */
async function writeImage(name: string, image: RgbaImage): Promise<string> {
  const region = { left: (HEIGHT - WIDTH) / 2, top: 0, width: WIDTH, height: HEIGHT };
  await writeFile(
    `${OUTPUT_DIRECTORY}/${name}.webp`,
    await encodeStill(openImage(image).extract(region)),
  );
  return `require('./${name}.webp')`;
}

/** Returns the source of this view's entry in the index module. */
async function renderView(figure: Figure, viewName: string, yaw: number): Promise<string> {
  const { plainColors, primaryColors, coverages } = figure.palette;
  const { body } = buildScene({ figure, colors: plainColors, motion: ANATOMICAL_POSE }, 0);
  const camera = fitCamera([body], { yaw, pitch: 0 });
  const rasterizeBody = (colors: Float32Array): GeometryBuffer =>
    rasterizeMeshes([{ ...body, colors }], camera, HEIGHT * SUPERSAMPLING);
  const litImage = shadeImage(rasterizeBody(primaryColors));
  const overlays: string[] = [];
  for (const group of MUSCLE_GROUPS) {
    // Drawing the coverage as a grey level projects it onto the image.
    const greyLevels = plainColors.map((_, i) => coverages[group][Math.floor(i / 3)]);
    const { overlay, area } = maskImage(litImage, rasterizeBody(greyLevels).colors);
    if (area < MINIMUM_VISIBLE_AREA) continue;
    overlays.push(`${group}: ${await writeImage(`${viewName}-${group}`, overlay)},`);
    console.log(`${viewName} ${group}: ${Math.round(area)} px`);
  }
  const bodySource = await writeImage(viewName, shadeImage(rasterizeBody(plainColors)));
  return `${viewName}: { body: ${bodySource}, overlays: {\n${overlays.join('\n')} } },`;
}

/** Takes the alpha of `image` from `mask`, the supersampled colours of a geometry buffer. */
function maskImage(
  { size, pixels }: RgbaImage,
  mask: Float32Array,
): { overlay: RgbaImage; area: number } {
  const maskSize = size * SUPERSAMPLING;
  const opacities = new Float32Array(size * size);
  for (let sample = 0; sample < maskSize * maskSize; sample++) {
    const x = Math.floor((sample % maskSize) / SUPERSAMPLING);
    const y = size - 1 - Math.floor(sample / maskSize / SUPERSAMPLING);
    opacities[y * size + x] += mask[sample * 3] / SUPERSAMPLING ** 2;
  }
  const masked = pixels.map((value, i) => (i % 4 === 3 ? 255 * opacities[(i - 3) / 4] : value));
  return { overlay: { size, pixels: masked }, area: opacities.reduce((sum, value) => sum + value) };
}

async function runCommand(): Promise<void> {
  const figure = loadFigure();
  const entries: string[] = [];
  for (const [viewName, yaw] of Object.entries(VIEW_YAWS))
    entries.push(await renderView(figure, viewName, yaw));
  await writeGeneratedModule(
    `${OUTPUT_DIRECTORY}/index.ts`,
    'art:muscles',
    `import type { MuscleGroup } from '../../src/domain/exercises/exercise';

    /** Width divided by height of every image. */
    export const MUSCLE_MAP_ASPECT_RATIO = ${WIDTH / HEIGHT};

    export const MUSCLE_MAP_IMAGES: Record<'front' | 'back', { body: number; overlays: Partial<Record<MuscleGroup, number>> }> = {
    ${entries.join('\n')}};`,
  );
}

void runCommand();
