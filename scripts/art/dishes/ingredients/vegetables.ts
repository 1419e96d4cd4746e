import {
  createBlobPath,
  createEllipsePath,
  drawSpecks,
  fillEllipse,
  fillPath,
  repeatDrawing,
  repeatRadially,
  samplePoint,
  shadePath,
  strokePath,
} from '../svg';
import {
  createBlock,
  createLeaf,
  createOval,
  createShape,
  createStrip,
  type Ingredient,
} from './ingredient';

const POD_PATH =
  'M-19 1Q-15 -6 -9 -5Q-5 -4 0 -5.6Q5 -4.4 9 -5.4Q16 -5 20 -3Q16 5 9 5Q5 4 0 5.6Q-5 4.4 -9 5.4Q-15 6 -19 1Z';

export const VEGETABLES = {
  cucumber: createOval(
    'slice',
    14,
    14,
    ['#2c7430', '#2c7430'],
    () =>
      shadePath(createEllipsePath([0, 0, 12.6]), '#c6e39a', '#e8f5c6') +
      repeatRadially(7, fillEllipse([4.6, 0, 2.2, 0.9], '#f8fce8')),
  ),
  cucumberStick: createShape('slice', 'M-21 -4H21V4H-21Z', ['#dff0b4', '#c6e39a'], () =>
    strokePath('M-22 -3.4H22', '#2c7430', 2.8),
  ),
  tomatoSlice: createOval('slice', 16, 16, ['#f2684a', '#dd301c'], (random) =>
    repeatRadially(
      5,
      fillPath('M4 0L11 -5.4Q14.6 0 11 5.4Z', '#b92412') +
        drawSpecks(random, 4, [9.5, 0, 2, 3], 0.9, ['#f9cf6a']),
    ),
  ),
  tomatoWedge: createShape(
    'glazed',
    'M-15 -3Q0 -6 15 -3Q11 10 0 10Q-11 10 -15 -3Z',
    ['#f45f36', '#d62c16'],
    (random) => drawSpecks(random, 5, [0, 0, 7, 2], 0.9, ['#f9c35a']),
  ),
  cherryTomato: createOval('polished', 8.5, 8, ['#f04424', '#cc2010'], () =>
    fillEllipse([0, 0, 1.1], '#5c7a24'),
  ),
  lettuce: createShape(
    'leaf',
    (random) => createBlobPath(random, [0, 0, 21, 15], 0.24, 26),
    ['#c3e474', '#58ab35'],
    () =>
      strokePath('M-20 0Q0 -2 14 0', '#ecf7c2', 2.2, 0.9) +
      strokePath('M-4 -10L-12 0L-4 9M6 -10L-3 -1L6 9M13 -6L6 -1L13 6', '#ecf7c2', 0.8, 0.75),
  ),
  spinach: createLeaf(26, 15, ['#27722b', '#348a30', '#1f6428'], '#86c262'),
  waterSpinach: createLeaf(32, 10, ['#27722b', '#3a8f30', '#1f6428'], '#86c262'),
  greenStem: createStrip(30, 3.2, ['#7fbd42', '#62a836']),
  greenBean: createStrip(28, 4.6, ['#4c9a30', '#63ad38']),
  beanSprout: {
    finish: 'strand',
    draw: (random) =>
      strokePath(`M-10 0Q0 ${random.getNumber(-8, 8)} 9 0`, '#faf6e2', 2.4) +
      fillEllipse([10, 0, 2.6, 1.8], '#e6d45c'),
  },
  carrotCoin: createOval('slice', 9, 9, ['#fba23e', '#f0761a'], () =>
    strokePath(createEllipsePath([0, 0, 4.2]), '#fdbf6c', 1),
  ),
  carrotStick: createBlock('slice', 40, 7, ['#fa9230', '#ee7218']),
  carrotDice: createBlock('slice', 6, 6, ['#fa9230', '#ee7218']),
  redPepper: createBlock('polished', 12, 9, ['#ec3a1e', '#c81e12']),
  greenPepper: createBlock('polished', 12, 9, ['#62b236', '#38882a']),
  chayote: createStrip(22, 3.8, ['#d5dc82', '#c2d274']),
  pumpkin: createBlock('soft', 17, 15, ['#fba426', '#ee8212']),
  pea: createOval('strand', 3.2, 3.2, ['#86c83e', '#55a02c']),
  mungBean: createOval('strand', 3.3, 2.4, ['#8e9c38', '#5c6e22']),
  cornKernel: createOval('strand', 2.9, 2.4, ['#fddc4a', '#f4ba22']),
  kidneyBean: createShape('polished', 'M-6 0C-6 -5 6 -5 6 0C6 4 3 3.4 0 2.4C-3 3.4 -6 4 -6 0Z', [
    '#8e2420',
    '#5f1414',
  ]),
  snowPea: createShape(
    'leaf',
    'M-21 -2Q0 -9 21 -3Q14 7 0 7Q-14 7 -21 -2Z',
    ['#7cc63e', '#459a2c'],
    () => repeatDrawing(5, (index) => fillEllipse([index * 6 - 12, -0.5, 2.2], '#a5dc62', 0.7)),
  ),
  edamame: createShape('soft', POD_PATH, ['#80bd3c', '#58992c'], () =>
    repeatDrawing(3, (index) =>
      shadePath(createEllipsePath([index * 10 - 10, 0, 5.4, 4.4]), '#aeda60', '#74b236'),
    ),
  ),
  broccoli: {
    finish: 'crust',
    draw: (random) =>
      fillPath('M-17 -3.4Q-6 -2 0 -9V9Q-6 2 -17 3.4Z', '#a9d468') +
      repeatDrawing(13, () =>
        shadePath(
          createEllipsePath([...samplePoint(random, [4, 0, 6, 10]), 5]),
          '#4ea338',
          '#22682a',
        ),
      ) +
      drawSpecks(random, 70, [4, 0, 9, 13], 0.7, ['#7cc24c', '#1c5a24']),
  },
  asparagus: {
    finish: 'strand',
    draw: () =>
      strokePath('M-46 0H36', '#6cad3a', 6) +
      fillPath('M30 -3Q40 -7 51 0Q40 7 30 3Z', '#3f7d30') +
      repeatDrawing(6, (index) =>
        fillPath(`M${index * 13 - 34} ${index % 2 ? -3 : 0}l6 1.5l-6 1.5Z`, '#3d6e2c'),
      ) +
      strokePath('M35 -3l4 3l-4 3M40 -3l4 3l-4 3', '#86bd52', 0.8),
  },
  bokChoy: {
    finish: 'glazed',
    draw: (random) =>
      shadePath(createBlobPath(random, [13, 0, 18, 15], 0.14, 14), '#3b9434', '#1f6a28') +
      shadePath('M-27 0C-27 -13 -10 -10 2 -4L22 0L2 4C-10 10 -27 13 -27 0Z', '#e9f5c4', '#a9d674') +
      strokePath('M-23 -2Q-8 -4 18 -10M-23 2Q-8 4 18 10', '#98cc66', 1),
  },
  shiitake: createOval('polished', 13, 12.4, ['#5f341c', '#7d4a26'], () =>
    repeatRadially(3, fillPath('M-8 0Q0 -2.6 8 0Q0 2.6 -8 0', '#eed9b0')),
  ),
  mushroomSlice: createShape(
    'slice',
    'M-10 2C-12 -11 12 -11 10 2L3 1.6L3.6 10H-3.6L-3 1.6Z',
    ['#ecd6ac', '#b88a52'],
    () => strokePath('M-7 0.6Q-4 -2 -3 1M7 0.6Q4 -2 3 1', '#5f3a1c', 1.8),
  ),
  avocadoSlice: createShape('slice', 'M-24 4Q0 -17 24 4Q0 1 -24 4Z', ['#e0e87e', '#b5d456'], () =>
    strokePath('M-24 4Q0 -17 24 4', '#4c9230', 3.6),
  ),
  cornCob: createShape(
    'dome',
    'M-52 -16Q10 -21 48 -12Q60 0 48 12Q10 21 -52 16Q-57 0 -52 -16Z',
    ['#e0a01a', '#c98812'],
    (random) =>
      repeatDrawing(7 * 20, (index) => {
        const [column, row] = [Math.floor(index / 7), (index % 7) - 3];
        const y = row * 5.6 * (1 - (column / 30) ** 3);
        return fillEllipse(
          [column * 5.6 - 53 + (row % 2) * 1.4, y, 2.75, 2.65],
          random.pickItem(['#fdd835', '#fde260', '#f9c926']),
        );
      }),
  ),
  cornHusk: createLeaf(104, 30, ['#b9d27a', '#9cc264'], '#e4efb8'),
} satisfies Record<string, Ingredient>;
