import {
  createBlobPath,
  drawSpecks,
  fillEllipse,
  fillPath,
  repeatDrawing,
  repeatRadially,
  samplePoint,
  shadePath,
  strokePath,
  clipContent,
  drawStripes,
} from '../svg';
import {
  createBlock,
  createChunk,
  createLeaf,
  createOval,
  createShape,
  type Ingredient,
} from './ingredient';

const WEDGE_PATH = 'M-24 -5Q0 -1 24 -5Q18 13 0 13Q-18 13 -24 -5Z';
const WEDGE_SKIN_PATH = 'M24 -5Q18 13 0 13Q-18 13 -24 -5';
const BANANA_PATH = 'M-52 -6Q-50 -14 -36 -11Q0 -3 36 -11Q50 -14 52 -6Q44 15 0 17Q-44 15 -52 -6Z';
const PAPAYA_PATH =
  'M-66 0C-66 -22 -36 -22 -12 -29C30 -42 66 -30 66 0C66 30 30 42 -12 29C-36 22 -66 22 -66 0Z';

export const FRUITS = {
  bananaSlice: createOval('slice', 13, 12.4, ['#f7e3a0', '#fdf3c8'], () =>
    repeatRadially(
      6,
      fillEllipse([3, 0, 1.1, 0.6], '#8a6238') + strokePath('M5 2L9.5 4', '#ecd48a', 0.8),
    ),
  ),
  grilledBanana: {
    finish: 'glazed',
    draw: () =>
      shadePath(BANANA_PATH, '#f9cd54', '#d98a24') +
      clipContent(BANANA_PATH, drawStripes(7, 13, '#74340e', 2.6)),
  },
  blueberry: createOval('polished', 6, 6, ['#5563ad', '#2b3272'], () =>
    repeatRadially(5, strokePath('M0 0H1.7', '#1a1c45', 0.9)),
  ),
  strawberry: createShape(
    'polished',
    'M14 0C8 10 -11 16 -11 0C-11 -16 8 -10 14 0Z',
    ['#f23c34', '#cc1a22'],
    () =>
      repeatDrawing(24, (index) =>
        fillEllipse(
          [
            Math.floor(index / 4) * 3.6 - 6,
            (index % 4) * 5 - 8.5 + (Math.floor(index / 4) % 2) * 2.5,
            0.8,
            0.45,
          ],
          '#fbd98a',
        ),
      ) + fillPath('M-12 -9L-6 -6L-8 -2.5L-3.5 0L-8 2.5L-6 6L-12 9Z', '#3f9a34'),
  ),
  grape: createOval('polished', 8.4, 7, ['#96386e', '#5f1f4e']),
  raisin: createChunk('glazed', 4.6, 3.2, ['#5f2a26', '#38161a']),
  goji: createOval('strand', 4, 2, ['#ee4a20', '#cc2c14']),
  jujube: createShape(
    'glazed',
    (random) => createBlobPath(random, [0, 0, 14, 9.6], 0.08, 12),
    ['#b42a1c', '#75140f'],
    () =>
      strokePath(
        'M-10 -3q5 -3 9 -1t9 -1M-11 2q6 -1 10 1t11 -1M-6 6q6 1 12 -1',
        '#560d0a',
        0.8,
        0.7,
      ),
  ),
  appleWedge: createShape('slice', WEDGE_PATH, ['#fdf4cc', '#f6e4a2'], () =>
    strokePath(WEDGE_SKIN_PATH, '#d0261f', 5),
  ),
  appleHalf: createShape(
    'slice',
    'M0 -22C20 -38 38 -12 27 12C20 28 8 29 0 25C-8 29 -20 28 -27 12C-38 -12 -20 -38 0 -22Z',
    ['#fdf6d4', '#f6e4a2'],
    () =>
      strokePath(
        'M0 -22C20 -38 38 -12 27 12C20 28 8 29 0 25C-8 29 -20 28 -27 12C-38 -12 -20 -38 0 -22Z',
        '#d0261f',
        4.4,
      ) +
      strokePath('M0 -22V24M0 -12C-15 -6 -12 10 0 13C12 10 15 -6 0 -12', '#dcc474', 1) +
      fillEllipse([-4, 1, 2, 3.8], '#5f3216') +
      fillEllipse([4, 1, 2, 3.8], '#5f3216'),
  ),
  mangoWedge: createShape('polished', WEDGE_PATH, ['#fdcb36', '#f7a61c']),
  roseApple: createShape('slice', WEDGE_PATH, ['#fffaf2', '#fbe0dc'], () =>
    strokePath(WEDGE_SKIN_PATH, '#e23c58', 5),
  ),
  pineapple: createShape('slice', 'M-11 -4L10 -13Q16 0 10 13L-11 4Z', ['#fdec7c', '#f8cf34'], () =>
    strokePath('M-10 0H13M-10 -2L12 -7M-10 2L12 7', '#e6b21e', 0.7),
  ),
  papayaCube: createBlock('slice', 19, 18, ['#fd9a42', '#f6722e']),
  papayaHalf: createShape(
    'soft',
    PAPAYA_PATH,
    ['#f4622a', '#fb9a3a'],
    (random) =>
      strokePath(PAPAYA_PATH, '#fbc04a', 7) +
      strokePath(PAPAYA_PATH, '#6f9e2e', 3.6) +
      shadePath('M-36 0C-20 -10 44 -30 44 0C44 30 -20 10 -36 0Z', '#a83814', '#e2571f') +
      repeatDrawing(85, () => {
        const [x, y] = samplePoint(random, [13, 0, 27, 11]);
        return (
          fillEllipse([x, y, 2.5], '#231a18') + fillEllipse([x - 0.7, y - 0.8, 0.7], '#b5aaa0')
        );
      }),
  ),
  mandarin: createOval(
    'dome',
    28,
    27,
    ['#fd9d1c', '#f2780e'],
    (random) =>
      drawSpecks(random, 150, [0, 0, 26], 0.5, ['#e06c0c', '#fdb548']) +
      repeatRadially(5, strokePath('M0 0H3', '#4c7a24', 1.8)),
  ),
  peeledMandarin: {
    finish: 'soft',
    draw: () =>
      fillEllipse([0, 0, 23], '#fde4b4') +
      repeatRadially(
        9,
        shadePath('M3 0L22 -7.6Q29 0 22 7.6Z', '#fda02c', '#fb8a18') +
          strokePath('M6 0Q15 2 24 0', '#fde4b4', 0.5, 0.8),
      ),
  },
  mandarinSegment: createShape(
    'polished',
    'M-17 -4Q0 -2 17 -4Q14 11 0 11Q-14 11 -17 -4Z',
    ['#fdab34', '#f88816'],
    () => strokePath('M-15 -3Q0 -1 15 -3M0 -2V8M-3 -2L-8 6M3 -2L8 6', '#fde4b4', 0.6, 0.8),
  ),
  citrusLeaf: createLeaf(32, 14, ['#27722b'], '#86c262'),
} satisfies Record<string, Ingredient>;
