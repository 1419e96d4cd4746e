// Eggs, soy, cheese and seafood.
import {
  clipContent,
  createBlobPath,
  createBlockPath,
  createEllipsePath,
  drawBrowning,
  drawPatch,
  drawSpecks,
  fillEllipse,
  fillPath,
  repeatDrawing,
  samplePoint,
  shadePath,
  strokePath,
} from '../svg';
import {
  createBlock,
  createChunk,
  createFlake,
  createShape,
  createStrip,
  type Ingredient,
} from './ingredient';

const EGG_PATH = 'M-18 0C-18 -19 19 -17 19 0C19 17 -18 19 -18 0Z';
const FISH_BODY_PATH = 'M-70 2C-56 -30 10 -36 50 -7V7C10 34 -52 30 -70 2Z';
const FISH_FINS_PATH =
  'M44 -6L74 -22Q66 0 74 22L44 6ZM-28 -22L-18 -35Q14 -36 34 -15ZM4 22L24 31L32 15Z';
const FISH_FIN_RAYS_PATH =
  'M50 -3L70 -15M50 0H67M50 3L70 15M-18 -24l5 -9M-8 -24l6 -9M2 -23l7 -8M12 -21l7 -7';

function createEggHalf(whiteColor: string, edgeColor: string): Ingredient {
  return createShape('slice', EGG_PATH, [whiteColor, edgeColor], () =>
    shadePath(createEllipsePath([-2, 0, 8.8]), '#f9a61a', '#fbcb3c'),
  );
}

function createFish(
  centerColor: string,
  edgeColor: string,
  markColor: string,
  cutColor: string,
): Ingredient {
  const scales = repeatDrawing(16 * 10, (index) => {
    const column = Math.floor(index / 10);
    return `M${column * 5.4 - 34} ${(index % 10) * 6 - 30 + (column % 2) * 3}q4 3 0 6`;
  });
  const cuts = repeatDrawing(4, (index) =>
    fillPath(
      `M${index * 16 - 18} ${index * 2 - 18}q2 17 -9 ${34 - index * 4}q2 -16 9 ${index * 4 - 34}`,
      cutColor,
    ),
  );
  return {
    finish: 'roast',
    draw: (random) =>
      fillPath(FISH_FINS_PATH, edgeColor) +
      strokePath(FISH_FIN_RAYS_PATH, markColor, 0.9, 0.7) +
      shadePath(FISH_BODY_PATH, centerColor, edgeColor) +
      clipContent(
        FISH_BODY_PATH,
        strokePath(scales, markColor, 0.5, 0.4) +
          drawBrowning(random, 12, [0, -6, 56, 20], markColor) +
          cuts,
      ) +
      strokePath('M-42 -18Q-30 0 -42 19M-70 2l9 2', markColor, 1.4) +
      fillEllipse([-53, -4, 3.4], '#ecdfc4') +
      fillEllipse([-53, -4, 1.9], '#43342a'),
  };
}

export const PROTEINS = {
  eggHalf: createEggHalf('#ffffff', '#f6f1e6'),
  teaEggHalf: createEggHalf('#f6e6c8', '#b9803f'),
  teaEgg: createShape('dome', EGG_PATH, ['#ecc890', '#c48c4c'], (random) => {
    const vertices = Array.from({ length: 8 * 7 }, (_, index) =>
      samplePoint(random, [(index % 8) * 6 - 21, Math.floor(index / 8) * 6 - 18, 3.4]),
    );
    const cracks = repeatDrawing(8 * 6, (index) =>
      index % 8 === 7
        ? ''
        : `M${vertices[index + 1]}L${vertices[index]}L${vertices[index + random.pickItem([8, 8, 9])]}`,
    );
    return strokePath(cracks, '#96581f', 1.4, 0.25) + strokePath(cracks, '#7d4418', 0.35, 0.85);
  }),
  baladoEgg: createShape(
    'roast',
    EGG_PATH,
    ['#fbd88a', '#e9a03c'],
    (random) =>
      fillPath(createBlobPath(random, [1, -2, 15, 9], 0.35, 14), '#d42c12') +
      drawSpecks(random, 50, [0, -1, 17, 11], 1.2, ['#a81608', '#ee4e1c', '#f9c35a']),
  ),
  centuryEgg: createShape(
    'slice',
    'M-13 -3Q0 -5 13 -3Q10 9 0 9Q-10 9 -13 -3Z',
    ['#8a4a1c', '#43240f'],
    () => shadePath(createEllipsePath([0, -3, 7.5, 6.5]), '#56604a', '#96a078'),
  ),
  friedEgg: {
    finish: 'soft',
    draw: (random) => {
      const white = createBlobPath(random, [0, 0, 31, 28], 0.12, 13);
      return (
        strokePath(white, '#d8943c', 2.6) +
        shadePath(white, '#ffffff', '#fbf2dc') +
        drawPatch([3, 2, 16], '#b9803f', 0.6) +
        shadePath(createEllipsePath([2, 0, 12]), '#fdb81e', '#f48c0c') +
        strokePath('M-5 -3Q-4 -7 0 -8', '#ffffff', 1.8, 0.75)
      );
    },
  },
  scrambledEgg: createFlake('leaf', 12.5, 9.5, ['#fee878', '#f8c02c']),
  omeletteStrip: createStrip(26, 3.4, ['#fdd94e', '#f6c232']),
  omelette: createShape(
    'roast',
    'M-66 14Q-62 -44 0 -44Q62 -44 66 14Q0 26 -66 14Z',
    ['#fddc5c', '#f6bf38'],
    (random) =>
      drawBrowning(random, 14, [0, -12, 54, 22], '#d98c28') +
      drawSpecks(random, 40, [0, -10, 56, 28], 1.3, ['#3f8f30', '#5aa838']),
  ),
  tofu: createBlock('slice', 17, 17, ['#fff6dc', '#f8cc7c']),
  friedTofu: createBlock('crust', 21, 20, ['#f4c668', '#d48e30']),
  tempeh: createShape(
    'crust',
    (random) => createBlockPath(random, 46, 22),
    ['#dc9a3a', '#a85c1a'],
    (random) => drawSpecks(random, 60, [0, 0, 23, 10], 2.3, ['#f2c56a', '#b8691e', '#e9b050']),
  ),
  sweetTempeh: createBlock('glazed', 13, 5.5, ['#b8661f', '#7d3810']),
  cheeseWedge: createShape('slice', 'M-34 0L26 -24Q37 0 26 24Z', ['#fddc66', '#f8c640'], () =>
    (
      [
        [-8, 1, 3.4],
        [10, -8, 4.6],
        [18, 9, 5.4],
        [3, 10, 2.4],
        [25, -6, 2.6],
      ] as const
    )
      .map((hole) => shadePath(createEllipsePath(hole), '#e9ae2c', '#d2921c'))
      .join(''),
  ),
  cheeseCube: createBlock('slice', 13, 13, ['#fdcd4c', '#f6b230']),
  mozzarella: createChunk('sauce', 15, 13, ['#fffdf2', '#f8e2a8']),
  shrimp: {
    finish: 'polished',
    draw: () =>
      fillPath('M-3 11L-14 7L-11 12L-13 18Z', '#e2431f') +
      shadePath(
        'M-11 -3C-15 -15 14 -21 16 -1C17 11 5 16 -4 13V9C3 9 7 5 6 0C4 -6 -5 -1 -11 -3Z',
        '#fdd9bc',
        '#f67c44',
      ) +
      strokePath('M-4 -4L-5 -13M2 -4L5 -13M6 -1L14 -6M7 3L15 5M4 7L9 12', '#ee5c2c', 1.3, 0.8),
  },
  tuna: createFlake('leaf', 10, 6.5, ['#f4d6b8', '#cf9e78']),
  salmon: createShape(
    'glazed',
    'M-46 -20Q0 -27 44 -17Q51 0 45 17Q0 25 -46 21Q-51 0 -46 -20Z',
    ['#fb925a', '#e2662e'],
    (random) =>
      strokePath(
        repeatDrawing(10, (index) => `M${index * 10 - 50} -24q14 20 0 48`),
        '#fdd8b8',
        1.2,
        0.85,
      ) +
      drawBrowning(random, 9, [0, 0, 46, 22], '#b04a16') +
      drawSpecks(random, 40, [0, 0, 42, 18], 0.7, ['#3c5a1e', '#3a1c0c']),
  ),
  grilledFish: createFish('#d6862e', '#8a4014', '#38160a', '#f8dfae'),
  steamedFish: createFish('#f6ecd8', '#a8a08c', '#7d7462', '#fffdf6'),
  spicedFish: createFish('#f2bc3c', '#cf8420', '#a8481a', '#fbe8b4'),
} satisfies Record<string, Ingredient>;
