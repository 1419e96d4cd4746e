// The steps that a recipe lists, from the bottom layer to the top one.
import { applyFinish } from './finishes';
import { INGREDIENTS, type IngredientName } from './ingredients';
import type { Random } from './random';
import {
  createBlobPath,
  drawBrowning,
  drawSpecks,
  fillEllipse,
  getPolarPoint,
  repeatDrawing,
  samplePoint,
  shadePath,
  strokePath,
  transformContent,
  type Area,
  type Drawing,
  type Point,
} from './svg';

export type Recipe = readonly Drawing[];

const CANDIDATE_COUNT = 8;
/** Pieces that share a filter merge where they touch, so a pile is split over several passes. */
const PASS_COUNT = 4;

function drawPiece(
  random: Random,
  name: IngredientName,
  at: Point,
  angle: number,
  scale: number,
): string {
  // The unpainted circle enlarges the filter region, which would otherwise cut small shadows off.
  const padding = fillEllipse([0, 0, 14], 'none');
  return transformContent(padding + INGREDIENTS[name].draw(random), at, angle, scale);
}

/** Best-candidate sampling: spreads points evenly without a visible grid. */
function sampleSpacedPoints(random: Random, count: number, area: Area): Point[] {
  const points: Point[] = [];
  const getClearance = ([x, y]: Point): number =>
    Math.min(...points.map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)));
  while (points.length < count) {
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => samplePoint(random, area));
    points.push(candidates.reduce((a, b) => (getClearance(b) > getClearance(a) ? b : a)));
  }
  return points;
}

export function placePiece(name: IngredientName, at: Point, angle = 0, scale = 1): Drawing {
  return (random) =>
    applyFinish(INGREDIENTS[name].finish, drawPiece(random, name, at, angle, scale));
}

export function scatterPieces(name: IngredientName, count: number, area: Area, scale = 1): Drawing {
  return (random) => {
    const pieces = sampleSpacedPoints(random, count, area).map((point) =>
      drawPiece(
        random,
        name,
        point,
        random.getNumber(0, 360),
        scale * random.getNumber(0.88, 1.12),
      ),
    );
    const passSize = Math.ceil(count / PASS_COUNT);
    return repeatDrawing(Math.ceil(count / passSize), (pass) =>
      applyFinish(
        INGREDIENTS[name].finish,
        pieces.slice(pass * passSize, (pass + 1) * passSize).join(''),
      ),
    );
  };
}

/** Lays `count` pieces, at least two, along the line from `start` to `end`. */
export function alignPieces(
  name: IngredientName,
  count: number,
  start: Point,
  end: Point,
  angle = 0,
  scale = 1,
): Drawing {
  return (random) =>
    repeatDrawing(count, (index) => {
      const fraction = index / (count - 1);
      const at: Point = [
        start[0] + (end[0] - start[0]) * fraction,
        start[1] + (end[1] - start[1]) * fraction,
      ];
      return placePiece(name, at, angle + random.getNumber(-4, 4), scale)(random);
    });
}

/** Lays `count` pieces on a circle around the centre, each with its x axis pointing outwards. */
export function encirclePieces(
  name: IngredientName,
  count: number,
  radius: number,
  scale = 1,
): Drawing {
  return (random) =>
    repeatDrawing(count, (index) => {
      const angle = 20 + (index * 360) / count;
      return placePiece(name, getPolarPoint(radius, angle), angle, scale)(random);
    });
}

/** Draws a mound of grains. `colors` starts with the darkest, which shows between the grains. */
export function heapGrains(colors: readonly string[], area: Area): Drawing {
  const [gapColor, ...grainColors] = colors;
  const grainCount = Math.round((area[2] * (area[3] ?? area[2])) / 7);
  return (random) => {
    const drawGrain = (): string =>
      transformContent(
        fillEllipse([0, 0, 3.3, 1.35], random.pickItem(grainColors)),
        samplePoint(random, area),
        random.getNumber(0, 180),
      );
    const passes = repeatDrawing(PASS_COUNT, () =>
      applyFinish('rice', repeatDrawing(grainCount, drawGrain)),
    );
    return applyFinish('dome', fillEllipse(area, gapColor) + passes);
  };
}

/** Draws a nest of noodles, each `width` units thick. */
export function coilNoodles(colors: readonly string[], width: number, area: Area): Drawing {
  const [x, y, radius] = area;
  return (random) => {
    const drawBundle = (): string => {
      const bend = radius * random.getNumber(0.35, 0.62);
      const strands = repeatDrawing(3, (index) => {
        const arcRadius = bend + index * width * 1.45;
        const [start, end] = [-random.getNumber(50, 100), random.getNumber(50, 100)].map((angle) =>
          getPolarPoint(arcRadius, angle),
        );
        const path = `M${start}A${arcRadius} ${arcRadius} 0 0 1 ${arcRadius} 0A${arcRadius} ${arcRadius} 0 0 1 ${end}`;
        return strokePath(path, random.pickItem(colors), width);
      });
      return transformContent(
        strands,
        samplePoint(random, [x, y, radius * 0.42]),
        random.getNumber(0, 360),
      );
    };
    const bundleCount = Math.ceil(radius / width / 5);
    return repeatDrawing(12, () => applyFinish('noodle', repeatDrawing(bundleCount, drawBundle)));
  };
}

/** Draws a flat, irregular pool. `colors` are the centre, the edge, then any specks. */
export function pourSauce(colors: readonly string[], area: Area): Drawing {
  const [centerColor, edgeColor, ...speckColors] = colors;
  const [x, y, radiusX, radiusY = radiusX] = area;
  const innerArea: Area = [x, y, radiusX * 0.78, radiusY * 0.78];
  const speckCount = speckColors.length > 0 ? Math.round((radiusX * radiusY) / 9) : 0;
  return (random) =>
    applyFinish(
      'sauce',
      shadePath(createBlobPath(random, area, 0.13, 23), centerColor, edgeColor) +
        drawBrowning(random, 6, [x, y, radiusX * 0.5, radiusY * 0.5], edgeColor) +
        drawSpecks(random, speckCount, innerArea, 1.1, speckColors),
    );
}

/** Draws a thin sauce or juice that the layer below shows through at its edge. */
export function spreadJuice([centerColor, edgeColor]: readonly string[], area: Area): Drawing {
  return (random) => {
    const pool = createBlobPath(random, area, 0.06, 19);
    return shadePath(pool, centerColor, `${edgeColor}d0`) + strokePath(pool, edgeColor, 2.4, 0.3);
  };
}

/** Draws a thin zigzag of sauce across `area`. */
export function drizzleSauce(color: string, [x, y, radiusX, radiusY = radiusX]: Area): Drawing {
  const turnCount = 7;
  return (random) => {
    const turns = repeatDrawing(turnCount, (index) => {
      const startX = -radiusX + (2 * radiusX * index) / turnCount;
      const step = (2 * radiusX) / turnCount;
      const reach = (index % 2 === 0 ? 2 : -2) * radiusY * random.getNumber(0.65, 1);
      return `Q${startX + step / 2} ${reach} ${startX + step} 0`;
    });
    const zigzag = strokePath(`M${-radiusX} 0${turns}`, color, 2.1);
    return applyFinish('strand', transformContent(zigzag, [x, y], 28));
  };
}

/** Draws unlit specks, such as pepper, dried herbs or seeds. */
export function sprinkleSpecks(
  colors: readonly string[],
  count: number,
  area: Area,
  radius = 0.8,
): Drawing {
  return (random) => drawSpecks(random, count, area, radius, colors);
}
