import {
  createBlobPath,
  createBlockPath,
  drawBrowning,
  drawSpecks,
  drawStripes,
  fillEllipse,
  fillPath,
  repeatDrawing,
  shadePath,
  strokePath,
  transformContent,
  clipContent,
} from '../svg';
import { createBlock, createFlake, createShape, type Ingredient } from './ingredient';

const CHICKEN_LEG_PATH =
  'M-46 2C-50 -28 -10 -34 10 -16C20 -8 28 -6 38 -5V6C26 7 20 11 10 19C-10 35 -43 28 -46 2Z';

function createChickenLeg(
  centerColor: string,
  edgeColor: string,
  charColor: string,
  speckColor: string,
): Ingredient {
  return {
    finish: 'roast',
    draw: (random) =>
      strokePath('M34 0H52', '#f0dcb4', 8) +
      fillEllipse([55, -3.6, 5.4], '#f0dcb4') +
      fillEllipse([55, 3.6, 5.4], '#f0dcb4') +
      shadePath(CHICKEN_LEG_PATH, centerColor, edgeColor) +
      clipContent(
        CHICKEN_LEG_PATH,
        drawBrowning(random, 16, [-8, 0, 42, 24], charColor) +
          drawSpecks(random, 60, [-10, 0, 40, 24], 0.9, [speckColor]),
      ),
  };
}

export const MEATS = {
  shreddedChicken: createFlake('noodle', 12, 3.4, ['#f6dfb0', '#d9a55c']),
  chickenChunk: createFlake('leaf', 13, 8, ['#fbeed2', '#dcb67c']),
  glazedChicken: createBlock('glazed', 16, 14, ['#f0b060', '#c4661f']),
  grilledChickenLeg: createChickenLeg('#c2601c', '#7d2e0e', '#2e1006', '#3a1608'),
  roastChickenLeg: createChickenLeg('#e9a646', '#b8621c', '#8a3c10', '#4c5f22'),
  chickenBreast: createShape(
    'roast',
    'M-48 0C-48 -30 -8 -30 20 -17C36 -10 50 -2 50 5C42 14 10 25 -16 25C-36 25 -48 16 -48 0Z',
    ['#f0c47c', '#cf8a3c'],
    (random) =>
      drawStripes(6, 14, '#6b2e0e', 3.2) +
      drawSpecks(random, 50, [0, 0, 44, 22], 0.8, ['#4c6a22', '#5a2a10']),
  ),
  grilledChickenSlice: createShape(
    'soft',
    (random) => createBlockPath(random, 42, 13),
    ['#fbeed2', '#efd3a0'],
    () =>
      strokePath('M-22 -4H22', '#d08c3c', 7) +
      strokePath('M-13 -7l-1 6M-1 -7l-1 6M11 -7l-1 6', '#6b2e0e', 2.6),
  ),
  poachedChickenSlice: createShape(
    'polished',
    'M-27 6Q-26 -9 0 -9Q26 -9 27 6Q0 9 -27 6Z',
    ['#fcf0dc', '#f0d6b8'],
    (random) =>
      strokePath('M-27 4Q-24 -7 0 -7Q24 -7 27 4', '#f4c648', 9) +
      drawSpecks(random, 16, [0, -6, 20, 2], 0.5, ['#dba52c']),
  ),
  satay: {
    finish: 'glazed',
    draw: (random) =>
      strokePath('M-50 0H66', '#ecd09a', 2.4) +
      repeatDrawing(5, (index) => {
        const path = createBlobPath(random, [index * 14 - 40, 0, 8.6, 8.6], 0.2, 7);
        return (
          shadePath(path, '#ec9e3c', '#a04414') +
          clipContent(path, drawBrowning(random, 5, [index * 14 - 40, 0, 9], '#2e1006'))
        );
      }),
  },
  rendang: createBlock('crust', 28, 23, ['#964a1c', '#52200c', '#c4742a', '#38150a']),
  beefChunk: createFlake('crust', 14, 11, ['#a05c34', '#5f2c16']),
  beefSlice: createFlake('leaf', 18, 9, ['#a85e30', '#642c14']),
  mincedMeat: createFlake('leaf', 4, 3, ['#b0582a', '#7d3418']),
  meatball: createShape(
    'roast',
    (random) => createBlobPath(random, [0, 0, 16], 0.04, 12),
    ['#dcbc98', '#b8926c'],
    (random) => drawSpecks(random, 26, [0, 0, 14], 0.7, ['#9a7a62', '#dcc4ae']),
  ),
  steak: createShape(
    'roast',
    'M-50 -6C-48 -34 -14 -32 10 -28C40 -26 54 -12 50 6C46 28 20 22 0 27C-26 36 -52 22 -50 -6Z',
    ['#99502a', '#5f2812'],
    (random) =>
      strokePath('M-50 -6C-48 -34 -14 -32 10 -28C40 -26 54 -12 50 6', '#d9a05a', 7, 0.85) +
      drawStripes(6, 16, '#261006', 3) +
      transformContent(drawStripes(5, 16, '#261006', 2.4), [0, 0], 80) +
      drawSpecks(random, 50, [0, 0, 44, 24], 0.7, ['#1c0c06', '#e8d2b0']),
  ),
  porkBelly: createShape(
    'glazed',
    (random) => createBlockPath(random, 27, 26),
    ['#96401a', '#6b240e'],
    () =>
      fillPath('M-15 -15H15V-7H-15Z', '#85200c') +
      strokePath('M-15 -4H15', '#dc8e42', 5) +
      strokePath('M-15 6H15', '#c4702e', 2.6),
  ),
  hamDice: createBlock('slice', 6.5, 6.5, ['#ee8e84', '#dc6a66']),
} satisfies Record<string, Ingredient>;
