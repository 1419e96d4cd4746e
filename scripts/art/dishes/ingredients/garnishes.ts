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
  transformContent,
} from '../svg';
import {
  createBlock,
  createFlake,
  createLeaf,
  createOval,
  createRing,
  createShape,
  createStrip,
  type Ingredient,
} from './ingredient';

const WALNUT_PATH = 'M-17 0C-17 -18 11 -19 19 0C11 19 -17 18 -17 0Z';

function createCitrusSlice(rindColor: string, fleshColor: string): Ingredient {
  const segment = fillPath('M1.6 0L9.4 -3.2Q10.6 0 9.4 3.2Z', fleshColor);
  return createOval(
    'slice',
    13,
    13,
    [rindColor, rindColor],
    () => fillEllipse([0, 0, 11.4], '#fbf8dc') + repeatRadially(8, segment),
  );
}

/** A small white dish. `colors` are the centre, the edge and the specks of its sauce. */
function createDip(centerColor: string, edgeColor: string, speckColors: string[]): Ingredient {
  return createOval(
    'polished',
    21,
    21,
    ['#d9d2c4', '#fdfaf3'],
    (random) =>
      shadePath(createEllipsePath([0, 0, 16]), centerColor, edgeColor) +
      drawSpecks(random, 22, [0, 0, 13], 1.3, speckColors) +
      strokePath('M-12 -3A12 12 0 0 1 -4 -12', '#ffffff', 1.3, 0.45),
  );
}

function createSwirl(color: string): Ingredient {
  const spiral =
    'M-4 0A6 6 0 0 1 8 0A13.5 13.5 0 0 1 -19 0A21.5 21.5 0 0 1 24 0A27 27 0 0 1 -12 25';
  return { finish: 'noodle', draw: () => strokePath(spiral, color, 9.5) };
}

export const GARNISHES = {
  scallion: createRing(2.5, 1.5, ['#4ba334', '#7fc744', '#2f8a30']),
  scallionShred: createStrip(26, 1.5, ['#4ba334', '#a6d96a', '#e6f3c8']),
  gingerShred: createStrip(18, 1.4, ['#f0cc62', '#f6de8d']),
  chiliShred: createStrip(22, 1.4, ['#dc2a1a']),
  chiliRing: createRing(2.8, 1.8, ['#dc2a1a', '#ef4123']),
  onionRing: createRing(9, 1.9, ['#a8467f', '#d79ac0']),
  oliveRing: createRing(3.2, 2.8, ['#2e2429']),
  friedShallot: createShape('rice', (random) => createBlobPath(random, [0, 0, 3, 2], 0.6, 11), [
    '#c9802c',
    '#96480f',
  ]),
  cheeseShred: createStrip(12, 2, ['#fbd968', '#fde9a2']),
  seaweed: createFlake('rice', 12, 6, ['#3c4a2ccc', '#2c3322']),
  basil: createLeaf(19, 12, ['#3c9a35', '#4fae3c'], '#a5d97a'),
  parsley: {
    finish: 'grain',
    draw: (random) =>
      repeatDrawing(3, (index) => {
        const lobe = fillPath(
          createBlobPath(random, [3.4, 0, 3.8, 2.4], 0.35, 11),
          random.pickItem(['#2f8f33', '#49a83a']),
        );
        return transformContent(lobe, [0, 0], index * 65);
      }),
  },
  rosemary: {
    finish: 'grain',
    draw: () =>
      strokePath('M-20 0H18', '#6b5a2c', 1.2) +
      repeatDrawing(9, (index) =>
        strokePath(`M${index * 4 - 9} -5l-6 5l6 5`, index % 2 ? '#3c7a3c' : '#5a9a4c', 1.5),
      ),
  },
  driedChili: createShape('glazed', 'M-10 -3.4Q2 -5 12 0Q2 4.6 -10 3.4Z', ['#b71c10', '#7d100b']),
  starAnise: {
    finish: 'strand',
    draw: () =>
      repeatRadially(
        8,
        fillPath('M0 0Q6 -4.4 12 0Q6 4.4 0 0', '#6b3016') + fillEllipse([6, 0, 2, 0.9], '#d08a42'),
      ),
  },
  lime: createCitrusSlice('#4e9c2a', '#bfdc5e'),
  lemon: createCitrusSlice('#f6cb1c', '#f8e266'),
  peanut: createOval('strand', 3.9, 2.7, ['#e2ab62', '#b46a2c']),
  almond: createShape('soft', 'M-8 0C-8 -7 3 -6 9 0C3 6 -8 7 -8 0Z', ['#c47a3c', '#9c5424'], () =>
    strokePath('M-7 0H8M-6 -2Q0 -4 7 -1M-6 2Q0 4 7 1', '#7d3d16', 0.45, 0.6),
  ),
  cashew: { finish: 'soft', draw: () => strokePath('M-6 3Q0 -7 6.5 2', '#f3d9a2', 6.5) },
  walnut: createShape(
    'soft',
    WALNUT_PATH,
    ['#dfae6c', '#b47c40'],
    (random) =>
      repeatDrawing(26, () =>
        strokePath(
          `M${samplePoint(random, [0, 0, 16, 13])}q2 ${random.getNumber(-3, 3)} 5 0`,
          '#8f5826',
          0.7,
          0.7,
        ),
      ) +
      strokePath('M-17 0Q0 -3 19 0', '#87501f', 3) +
      strokePath('M-17 0Q0 -3 19 0', '#e6bc80', 1.6),
  ),
  walnutHalf: createShape('slice', WALNUT_PATH, ['#5f3214', '#5f3214'], () => {
    const lobe =
      'M-12 -1C-15 -7 -9 -11 -6 -8C-5 -13 2 -12 2 -8C5 -11 10 -9 9 -5C14 -5 14 -1 10 -1Z';
    const kernel =
      shadePath(lobe, '#f8dca0', '#d9a050') +
      strokePath('M-6 -8q1 3 -2 4M2 -8q-2 2 0 4M9 -5l-3 1', '#a8682a', 0.8);
    return (
      strokePath(WALNUT_PATH, '#c8935a', 4.4) +
      `${kernel}<g transform="scale(1 -1)">${kernel}</g>` +
      fillEllipse([-1, 0, 4, 2], '#ecc47e')
    );
  }),
  granola: createFlake('crust', 5.6, 4.6, ['#e6b564', '#b8782e', '#f8e4b4']),
  butter: createBlock('polished', 18, 16, ['#fdeb9c', '#f8d968']),
  parmesan: createBlock('slice', 13, 6, ['#fbf0c4', '#f3df9e']),
  soyDip: createDip('#4a1f0c', '#251006', ['#d8321c', '#5aa838']),
  sambalDip: createDip('#de3a18', '#a81c0c', ['#f7b55a', '#7d140a']),
  gingerDip: createDip('#d9cf6a', '#b5ae42', ['#4b9a34', '#f6eaa8']),
  ramekin: createOval('polished', 21, 21, ['#d9d2c4', '#fdfaf3']),
  hummusSwirl: createSwirl('#f0dba8'),
  creamSwirl: createSwirl('#ffffff'),
  peanutButterDip: createDip('#d5964a', '#b5742e', ['#c4843a', '#e6b56e']),
} satisfies Record<string, Ingredient>;
