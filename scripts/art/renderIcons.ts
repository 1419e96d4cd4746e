// Draws the app icons: Train's segmented rep ring round a voice waveform.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { colors } from '../../src/theme';

const OUTPUT_DIRECTORY = 'assets/icons';
const CANVAS_SIZE = 1024;
const RING_RADIUS = 330;
const SEGMENT_COUNT = 8;
const LIT_SEGMENT_COUNT = 6;
const BAR_HEIGHTS = [90, 220, 330, 200, 90];

interface Palette {
  lit: string;
  unlit: string;
  bars: string;
}

const COLOR_PALETTE: Palette = { lit: colors.primary, unlit: '#2c3a48', bars: colors.text };
const MONOCHROME_PALETTE: Palette = { lit: '#ffffff', unlit: '#ffffff59', bars: '#ffffff' };

const BACKGROUND = `
  <radialGradient id="glow" r="0.7">
    <stop offset="0" stop-color="#17324b"/><stop offset="1" stop-color="${colors.background}"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

function drawMark({ lit, unlit, bars }: Palette, scale: number): string {
  const segmentLength = ((2 * Math.PI * RING_RADIUS) / SEGMENT_COUNT) * 0.6;
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const angle = -90 + ((index + 0.2) * 360) / SEGMENT_COUNT;
    return `<circle r="${RING_RADIUS}" transform="rotate(${angle})" stroke-width="76"
      stroke="${index < LIT_SEGMENT_COUNT ? lit : unlit}" stroke-dasharray="${segmentLength} 9999"/>`;
  });
  const waveform = BAR_HEIGHTS.map(
    (height, index) =>
      `<path d="M ${(index - 2) * 86} ${-height / 2 + 20} v ${height - 40}" stroke="${bars}" stroke-width="52"/>`,
  );
  const center = CANVAS_SIZE / 2;
  return `<g transform="translate(${center} ${center}) scale(${scale})" fill="none" stroke-linecap="round">
    ${segments.join('')}${waveform.join('')}</g>`;
}

function renderCanvas(content: string): sharp.Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`,
    ),
  );
}

async function renderIcons(): Promise<void> {
  // Android masks an adaptive icon to a circle of 61 % of the canvas at the least.
  const adaptiveScale = 0.68;
  const imagesByName = {
    // The App Store refuses an icon with an alpha channel.
    icon: renderCanvas(BACKGROUND + drawMark(COLOR_PALETTE, 1)).removeAlpha(),
    'adaptive-foreground': renderCanvas(drawMark(COLOR_PALETTE, adaptiveScale)),
    'adaptive-monochrome': renderCanvas(drawMark(MONOCHROME_PALETTE, adaptiveScale)),
    splash: renderCanvas(drawMark(COLOR_PALETTE, 1)),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void renderIcons();
