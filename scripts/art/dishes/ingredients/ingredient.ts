import type { FinishName } from '../finishes';
import {
  clipContent,
  createBlobPath,
  createBlockPath,
  createEllipsePath,
  drawBrowning,
  drawSpecks,
  fillPath,
  repeatDrawing,
  samplePoint,
  shadePath,
  strokePath,
  type Drawing,
} from '../svg';

/** One piece of food, drawn flat around the origin with its long side on the x axis. */
export interface Ingredient {
  finish: FinishName;
  draw: Drawing;
}

/** The centre colour, the edge colour, then the colours of any specks. */
type Palette = readonly [center: string, edge: string, ...specks: string[]];

/** Fills `outline` with a gradient and clips `drawDetails` to it. */
export function createShape(
  finish: FinishName,
  outline: string | Drawing,
  [centerColor, edgeColor]: Palette,
  drawDetails?: Drawing,
): Ingredient {
  return {
    finish,
    draw: (random) => {
      const path = typeof outline === 'string' ? outline : outline(random);
      const details = drawDetails ? clipContent(path, drawDetails(random)) : '';
      return shadePath(path, centerColor, edgeColor) + details;
    },
  };
}

function createMottling(
  [, edgeColor, ...speckColors]: Palette,
  radiusX: number,
  radiusY: number,
): Drawing {
  const speckCount = speckColors.length > 0 ? Math.ceil((radiusX * radiusY) / 6) : 0;
  return (random) =>
    drawBrowning(random, 4, [0, 0, radiusX, radiusY], edgeColor) +
    drawSpecks(random, speckCount, [0, 0, radiusX, radiusY], 0.9, speckColors);
}

export function createChunk(
  finish: FinishName,
  radiusX: number,
  radiusY: number,
  palette: Palette,
): Ingredient {
  const outline: Drawing = (random) => createBlobPath(random, [0, 0, radiusX, radiusY], 0.24, 8);
  return createShape(finish, outline, palette, createMottling(palette, radiusX, radiusY));
}

/** A torn piece with a ragged outline and fibres along its length. */
export function createFlake(
  finish: FinishName,
  radiusX: number,
  radiusY: number,
  palette: Palette,
): Ingredient {
  const outline: Drawing = (random) => createBlobPath(random, [0, 0, radiusX, radiusY], 0.3, 15);
  return createShape(
    finish,
    outline,
    palette,
    (random) =>
      createMottling(palette, radiusX, radiusY)(random) +
      repeatDrawing(Math.floor(radiusY), () => {
        const [x, y] = samplePoint(random, [0, 0, radiusX, radiusY]);
        return strokePath(
          `M${x - radiusX / 2} ${y}q${radiusX / 2} ${random.getNumber(-2, 2)} ${radiusX} 0`,
          palette[1],
          0.7,
          0.7,
        );
      }),
  );
}

export function createBlock(
  finish: FinishName,
  width: number,
  height: number,
  palette: Palette,
): Ingredient {
  const outline: Drawing = (random) => createBlockPath(random, width, height);
  return createShape(finish, outline, palette, createMottling(palette, width / 2, height / 2));
}

export function createOval(
  finish: FinishName,
  radiusX: number,
  radiusY: number,
  palette: Palette,
  drawDetails?: Drawing,
): Ingredient {
  return createShape(finish, createEllipsePath([0, 0, radiusX, radiusY]), palette, drawDetails);
}

export function createStrip(length: number, width: number, colors: readonly string[]): Ingredient {
  return {
    finish: width < 2 ? 'grain' : 'strand',
    draw: (random) => {
      const bend = length * random.getNumber(-0.22, 0.22);
      return strokePath(
        `M${-length / 2} 0Q0 ${bend} ${length / 2} 0`,
        random.pickItem(colors),
        width,
      );
    },
  };
}

export function createRing(radius: number, width: number, colors: readonly string[]): Ingredient {
  return {
    finish: 'grain',
    draw: (random) => {
      const ring = createEllipsePath([0, 0, radius, radius * random.getNumber(0.65, 1)]);
      return strokePath(ring, random.pickItem(colors), width);
    },
  };
}

export function createLeaf(
  length: number,
  width: number,
  colors: readonly string[],
  veinColor: string,
): Ingredient {
  const tip = length / 2;
  const outline = `M${-tip} 0C${-tip} ${-width * 0.7} ${tip / 3} ${-width * 0.7} ${tip} 0C${tip / 3} ${width * 0.7} ${-tip} ${width * 0.7} ${-tip} 0Z`;
  const sideVeins = repeatDrawing(3, (index) => {
    const x = tip * (index * 0.4 - 0.65);
    return `M${x + tip / 3} ${-width / 3}L${x} 0L${x + tip / 3} ${width / 3}`;
  });
  return {
    finish: 'leaf',
    draw: (random) =>
      fillPath(outline, random.pickItem(colors)) +
      strokePath(`M${-tip} 0H${tip * 0.7}`, veinColor, width / 14, 0.8) +
      strokePath(sideVeins, veinColor, width / 28, 0.55),
  };
}
