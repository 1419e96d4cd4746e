import {
  clipContent,
  createBlobPath,
  createEllipsePath,
  createRoundedPath,
  drawBrowning,
  drawPatch,
  drawSpecks,
  fillEllipse,
  fillPath,
  getPolarPoint,
  repeatDrawing,
  repeatRadially,
  shadePath,
  strokePath,
} from '../svg';
import {
  createBlock,
  createChunk,
  createLeaf,
  createOval,
  createShape,
  type Ingredient,
} from './ingredient';

const TOAST_PATH =
  'M-30 34Q-34 34 -33 28L-31 -12C-44 -24 -30 -38 0 -38C30 -38 44 -24 31 -12L33 28Q34 34 30 34Z';
const SANDWICH_PATH = createRoundedPath(
  [
    [-54, 18],
    [0, -38],
    [54, 18],
  ],
  0.08,
);
const CREPE_PATH = createRoundedPath(
  [
    [-50, -24],
    [48, -26],
    [48, 26],
    [-50, 24],
  ],
  0.1,
);

function createGlutinousBall(centerColor: string, edgeColor: string): Ingredient {
  return createOval('dome', 18, 18, [centerColor, edgeColor], () =>
    drawPatch([-5, -6, 7, 5], '#ffffff', 0.9),
  );
}

export const STARCHES = {
  riceCake: createOval(
    'slice',
    16,
    15,
    ['#fbfaee', '#e9eecb'],
    (random) =>
      strokePath(createEllipsePath([0, 0, 16, 15]), '#a9c478', 2.4) +
      drawSpecks(random, 24, [0, 0, 12], 1.1, ['#ecead6']),
  ),
  prawnCracker: createShape(
    'crust',
    (random) => createBlobPath(random, [0, 0, 20, 15], 0.14, 14),
    ['#fdf0d8', '#f8c89c'],
    (random) => drawSpecks(random, 36, [0, 0, 18, 13], 0.9, ['#f0c496', '#fffaf0']),
  ),
  potato: createChunk('soft', 12, 10, ['#fae498', '#ecc662']),
  roastPotato: createShape(
    'crust',
    'M-20 -4Q0 -7 20 -4Q14 11 0 11Q-14 11 -20 -4Z',
    ['#f9d46c', '#dc9430'],
    (random) =>
      strokePath('M20 -4Q14 11 0 11Q-14 11 -20 -4', '#9c5418', 3.6) +
      drawSpecks(random, 9, [0, 2, 14, 5], 0.7, ['#4c6a22']),
  ),
  sweetPotato: createShape(
    'roast',
    'M-52 2C-36 -24 30 -28 54 -2C34 24 -32 26 -52 2Z',
    ['#b85a54', '#853640'],
    () =>
      strokePath('M-26 -10q2 4 0 8M-6 4q2 4 0 8M14 -13q2 4 0 8M30 0q2 3 0 6', '#5a1c30', 1, 0.7),
  ),
  sweetPotatoSlice: createOval(
    'crust',
    19,
    17,
    ['#fdb034', '#f68a1e'],
    (random) =>
      strokePath(createEllipsePath([0, 0, 19, 17]), '#8e3448', 3.6) +
      drawSpecks(random, 24, [0, 0, 13], 1, ['#fdc862']),
  ),
  toast: createShape(
    'crust',
    TOAST_PATH,
    ['#e2aa58', '#f2d29a'],
    (random) =>
      strokePath(TOAST_PATH, '#9c5a22', 7) +
      drawSpecks(random, 110, [0, 0, 29, 31], 0.9, ['#c4863c', '#f8e2b4']),
  ),
  sandwich: {
    finish: 'crust',
    draw: (random) =>
      strokePath('M-49 40H49', '#e9c488', 8) +
      strokePath('M-50 34q8 3 16 0t17 0t17 0t17 0t17 0t16 0', '#f2b4a2', 6) +
      strokePath('M-48 29.5H48', '#fdcd3c', 2.6) +
      strokePath('M-44 26H-6M4 26H44', '#e0351e', 5) +
      strokePath(`M-54 21${repeatDrawing(9, () => 'q3 4 6 0t6 0')}`, '#62b236', 5) +
      shadePath(SANDWICH_PATH, '#e9bc72', '#f2d6a0') +
      clipContent(
        SANDWICH_PATH,
        strokePath('M-54 18L0 -38L54 18', '#9c5a22', 9) +
          drawSpecks(random, 90, [0, 0, 36, 22], 0.9, ['#b87c38', '#fbe8c0']),
      ),
  },
  crouton: createBlock('crust', 11, 11, ['#f0c470', '#c9832e']),
  cracker: createOval(
    'slice',
    17,
    17,
    ['#f4d08a', '#dca04a'],
    () =>
      repeatRadially(6, fillEllipse([8, 0, 1], '#a86a28')) +
      fillEllipse([0, 0, 1], '#a86a28') +
      repeatRadially(20, strokePath('M15 0H17', '#b87c30', 0.8)),
  ),
  pancake: createShape(
    'soft',
    (random) => createBlobPath(random, [0, 0, 57], 0.025, 18),
    ['#f8dc9c', '#f4cf86'],
    (random) =>
      shadePath(createBlobPath(random, [0, 0, 51], 0.04, 20), '#c87828', '#e6ac54') +
      drawBrowning(random, 9, [0, 0, 34], '#b0601c'),
  ),
  crepe: {
    finish: 'roast',
    draw: (random) =>
      shadePath(createBlobPath(random, [50, 0, 15, 23], 0.3, 22), '#a9d85c', '#4ea334') +
      strokePath('M44 -10L60 -8M44 6L61 9', '#d8943c', 7) +
      shadePath(CREPE_PATH, '#f4d68e', '#e2b462') +
      clipContent(
        CREPE_PATH,
        drawBrowning(random, 9, [0, 0, 48, 24], '#fdcb2c') +
          drawBrowning(random, 7, [0, 0, 48, 22], '#b86c24') +
          strokePath('M-50 10Q0 2 48 12', '#a8641f', 1.2, 0.7) +
          drawSpecks(random, 34, [0, 0, 48, 24], 1.8, ['#3f9a34', '#62b236']) +
          drawSpecks(random, 60, [0, 0, 48, 24], 0.9, ['#231a18']),
      ),
  },
  pizza: createShape(
    'roast',
    (random) => createBlobPath(random, [0, 0, 86], 0.02, 24),
    ['#f0c47c', '#e6ac5c'],
    (random) =>
      repeatDrawing(5, () =>
        repeatRadially(
          3,
          drawPatch([random.getNumber(76, 80), random.getNumber(-28, 28), 4, 7], '#8a4414', 0.6),
        ),
      ) +
      shadePath(createBlobPath(random, [0, 0, 71], 0.025, 30), '#dc4a1e', '#c4341a') +
      drawBrowning(random, 14, [0, 0, 50], '#f09a3c'),
  ),
  pizzaCuts: {
    finish: 'grain',
    draw: () => repeatRadially(6, strokePath('M0 0H84', '#7d3410', 1.1, 0.8)),
  },
  pestoPenne: createShape(
    'strand',
    'M-16 4.4L-10 -4.4H16L10 4.4Z',
    ['#dcd46a', '#b5bd4a'],
    (random) =>
      strokePath('M-16 -2H16M-16 0H16M-16 2H16', '#96a238', 0.5) +
      drawSpecks(random, 10, [0, 0, 13, 4], 0.9, ['#3f7d28']),
  ),
  macaroni: { finish: 'strand', draw: () => strokePath('M-5 2Q0 -5 5 2', '#f8d684', 4.6) },
  bun: createOval(
    'dome',
    33,
    33,
    ['#fffaf0', '#f8eedc'],
    () =>
      repeatRadially(
        13,
        strokePath('M3 0Q13 1 21 13', '#dcc6a2', 2.6, 0.45) +
          strokePath('M3 0Q13 1 21 13', '#c2a67c', 0.8) +
          strokePath('M4 -1.6Q14 -1 22 10', '#ffffff', 1.2),
      ) + fillEllipse([0, 0, 3], '#b98a56'),
  ),
  dumpling: {
    finish: 'soft',
    draw: () =>
      repeatDrawing(9, (index) => {
        const [x, y] = getPolarPoint(23, index * 19 - 76);
        return shadePath(createEllipsePath([x - 8, y, 5.8]), '#fffaee', '#e9d6b4');
      }) +
      shadePath(
        'M-4 -26Q-17 -12 -15 0Q-17 12 -4 26Q14 18 14 0Q14 -18 -4 -26Z',
        '#ecdcb4',
        '#fdf6e6',
      ) +
      strokePath(
        repeatDrawing(
          6,
          (index) => `M${getPolarPoint(8, index * 26 - 65)}L${getPolarPoint(17, index * 26 - 65)}`,
        ),
        '#d2ba92',
        1,
        0.7,
      ),
  },
  wonton: {
    finish: 'soft',
    draw: (random) =>
      shadePath(createBlobPath(random, [5, 0, 19, 16], 0.3, 13), '#fdf2d4', '#f8e4b4') +
      strokePath('M4 -4Q12 -6 17 -11M6 0H21M4 5Q12 6 17 11', '#d9b878', 1) +
      drawPatch([-3, 1, 14], '#b98a56', 0.55) +
      shadePath(createBlobPath(random, [-5, 0, 12], 0.08), '#f2c8a0', '#fbe8c4'),
  },
  riceBall: createGlutinousBall('#fffdf8', '#f8f0e4'),
  pinkRiceBall: createGlutinousBall('#fbc8cc', '#f4a8b4'),
  pandanLeaf: createLeaf(66, 9, ['#2f8a30'], '#86c262'),
  leafWrapper: createShape(
    'leaf',
    'M-88 0Q-50 -50 0 -48Q50 -50 88 0Q50 50 0 48Q-50 50 -88 0Z',
    ['#7d9a38', '#4c7026'],
    (random) =>
      strokePath(
        repeatDrawing(44, (index) => `M${index * 4 - 88} -50l6 100`),
        '#3a5a1e',
        0.6,
        0.5,
      ) +
      drawBrowning(random, 12, [0, 0, 88, 44], '#3f3014') +
      fillPath('M-88 0l16 -16v32ZM88 0l-16 -16v32Z', '#3f5a20') +
      strokePath('M-72 -14l-4 28M72 -14l4 28', '#ecd09a', 2),
  ),
} satisfies Record<string, Ingredient>;
