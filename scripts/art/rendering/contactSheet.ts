// Assembles labelled strips of stills into one picture for review.
import sharp from 'sharp';
import { openImage } from './encoding';
import type { RgbaImage } from './shading';

const MAXIMUM_WIDTH = 2000;
const LABEL_HEIGHT = 22;
const BACKGROUND = '#1e1e1e';

export interface Strip {
  label: string;
  hasFaults: boolean;
  /** All strips hold images of one size. */
  stills: RgbaImage[];
}

export async function writeContactSheet(strips: readonly Strip[], path: string): Promise<void> {
  const cellSize = strips[0].stills[0].size;
  const stripWidth = cellSize * Math.max(...strips.map(({ stills }) => stills.length));
  const stripHeight = cellSize + LABEL_HEIGHT;
  const columnCount = Math.min(Math.max(Math.floor(MAXIMUM_WIDTH / stripWidth), 1), strips.length);
  const layers = strips.flatMap(({ label, hasFaults, stills }, index) => {
    const left = (index % columnCount) * stripWidth;
    const top = Math.floor(index / columnCount) * stripHeight;
    const text = `<text x="6" y="17" font-family="sans-serif" font-size="15" fill="${hasFaults ? '#ff6b6b' : '#fff'}">${label}</text>`;
    const labelImage = Buffer.from(
      `<svg width="${stripWidth}" height="${LABEL_HEIGHT}">${text}</svg>`,
    );
    return [
      Promise.resolve({ input: labelImage, left, top }),
      ...stills.map(async (still, i) => ({
        input: await openImage(still).png({ compressionLevel: 0 }).toBuffer(),
        left: left + i * cellSize,
        top: top + LABEL_HEIGHT,
      })),
    ];
  });
  const width = columnCount * stripWidth;
  const height = Math.ceil(strips.length / columnCount) * stripHeight;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(await Promise.all(layers))
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toFile(path);
}
