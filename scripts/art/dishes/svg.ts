// SVG fragments. The canvas is 200 units wide, its origin is the centre, and angles are degrees.
import { createHash } from 'node:crypto';
import type { Random } from './random';

export type Point = readonly [x: number, y: number];

/** A circle, or an ellipse when `radiusY` is given. */
export type Area = readonly [x: number, y: number, radiusX: number, radiusY?: number];

/** Returns an SVG fragment. */
export type Drawing = (random: Random) => string;

/** Equal definitions get equal ids, so a repeated definition is harmless. */
function createId(definition: string): string {
  return `id${createHash('sha256').update(definition).digest('hex').slice(0, 12)}`;
}

export function repeatDrawing(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function samplePoint(random: Random, [x, y, radiusX, radiusY = radiusX]: Area): Point {
  const [unitX, unitY] = getPolarPoint(Math.sqrt(random.getNumber(0, 1)), random.getNumber(0, 360));
  return [x + unitX * radiusX, y + unitY * radiusY];
}

export function createEllipsePath([x, y, radiusX, radiusY = radiusX]: Area): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns a closed path through `points`. `rounding` runs from 0 (sharp) to 0.5 (no edges). */
export function createRoundedPath(points: readonly Point[], rounding: number): string {
  const segments = points.map(([x, y], index) => {
    const [entry, exit] = [points.length - 1, 1].map((offset) => {
      const [neighborX, neighborY] = points[(index + offset) % points.length];
      return `${x + (neighborX - x) * rounding} ${y + (neighborY - y) * rounding}`;
    });
    return `${index === 0 ? 'M' : 'L'}${entry}Q${x} ${y} ${exit}`;
  });
  return `${segments.join('')}Z`;
}

/** Returns an ellipse whose radius varies by the fraction `jitter`. */
export function createBlobPath(random: Random, area: Area, jitter = 0.2, pointCount = 9): string {
  const [x, y, radiusX, radiusY = radiusX] = area;
  const points = Array.from({ length: pointCount }, (_, index): Point => {
    const radius = random.getNumber(1 - jitter, 1 + jitter);
    const [unitX, unitY] = getPolarPoint(radius, (index * 360) / pointCount);
    return [x + unitX * radiusX, y + unitY * radiusY];
  });
  return createRoundedPath(points, 0.5);
}

/** Returns a slightly skewed rectangle around the origin. */
export function createBlockPath(random: Random, width: number, height: number): string {
  const jitter = Math.min(width, height) * 0.09;
  const points = [-1, 1, 1, -1].map((signX, index): Point => [
    (signX * width) / 2 + random.getNumber(-jitter, jitter),
    ((index < 2 ? -1 : 1) * height) / 2 + random.getNumber(-jitter, jitter),
  ]);
  return createRoundedPath(points, 0.18);
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillEllipse(area: Area, color: string, opacity = 1): string {
  return fillPath(createEllipsePath(area), color, opacity);
}

/** Fills `path` with a radial gradient. Colours may have an alpha channel (`#rrggbbaa`). */
export function shadePath(path: string, centerColor: string, edgeColor: string): string {
  const stops = `<stop offset="0.35" stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>`;
  const id = createId(stops);
  return `<radialGradient id="${id}" r="0.55">${stops}</radialGradient>${fillPath(path, `url(#${id})`)}`;
}

/** Draws a patch of the six-digit `color` that fades out towards its edge. */
export function drawPatch(area: Area, color: string, opacity: number): string {
  return `<g opacity="${opacity}">${shadePath(createEllipsePath(area), color, `${color}00`)}</g>`;
}

export function clipContent(path: string, content: string): string {
  const id = createId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${content}</g>`;
}

export function transformContent(content: string, [x, y]: Point, angle = 0, scale = 1): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${content}</g>`;
}

/** Draws `count` copies of `content`, rotated evenly around the origin. */
export function repeatRadially(count: number, content: string): string {
  return repeatDrawing(count, (index) => transformContent(content, [0, 0], (index * 360) / count));
}

export function drawSpecks(
  random: Random,
  count: number,
  area: Area,
  radius: number,
  colors: readonly string[],
): string {
  return repeatDrawing(count, () => {
    const size = radius * random.getNumber(0.6, 1.3);
    const speck = fillEllipse([0, 0, size, size * 0.65], random.pickItem(colors));
    return transformContent(speck, samplePoint(random, area), random.getNumber(0, 180));
  });
}

/** Draws soft patches of browning or char. */
export function drawBrowning(random: Random, count: number, area: Area, color: string): string {
  return repeatDrawing(count, () => {
    const radius = Math.min(area[2], area[3] ?? area[2]) * random.getNumber(0.2, 0.5);
    const [x, y] = samplePoint(random, area);
    return drawPatch([x, y, radius * 1.4, radius], color, random.getNumber(0.3, 0.75));
  });
}

/** Draws `count` parallel slanted lines, such as grill marks. The caller clips them. */
export function drawStripes(count: number, spacing: number, color: string, width: number): string {
  return repeatDrawing(count, (index) => {
    const x = (index - (count - 1) / 2) * spacing;
    const line = `M${x + 25} -100L${x - 25} 100`;
    return strokePath(line, color, width * 1.9, 0.22) + strokePath(line, color, width, 0.7);
  });
}
