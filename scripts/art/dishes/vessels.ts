import { applyFinish } from './finishes';
import {
  clipContent,
  createBlobPath,
  createEllipsePath,
  drawBrowning,
  drawSpecks,
  fillEllipse,
  fillPath,
  repeatDrawing,
  repeatRadially,
  samplePoint,
  shadePath,
  strokePath,
  transformContent,
  type Drawing,
} from './svg';

const VESSEL_RADIUS = 97;
const LIQUID_RADIUS = 80;

const GLAZES = {
  white: '#f6f2ea',
  blue: '#35599f',
  sky: '#a9c8dc',
  teal: '#2b7a80',
  celadon: '#b5d3c0',
  clay: '#c9744d',
  red: '#b5352c',
  mustard: '#dba63f',
  slate: '#474d59',
};

type GlazeName = keyof typeof GLAZES;

function createCirclePath(radius: number): string {
  return createEllipsePath([0, 0, radius]);
}

/** Shades a ring as a slope. The light is at the top left, so a concave slope is dark there. */
function shadeRing(
  radius: number,
  width: number,
  slope: 'concave' | 'convex',
  opacity: number,
): string {
  const [first, second] = slope === 'concave' ? ['#2a1c10', '#ffffff'] : ['#ffffff', '#2a1c10'];
  const gradient = `<linearGradient id="${slope}" x1="0.2" y1="0.1" x2="0.8" y2="0.9">
    <stop stop-color="${first}"/><stop offset="0.5" stop-color="${first}" stop-opacity="0"/>
    <stop offset="0.5" stop-color="${second}" stop-opacity="0"/><stop offset="1" stop-color="${second}"/>
  </linearGradient>`;
  return (
    gradient + strokePath(createCirclePath(radius - width / 2), `url(#${slope})`, width, opacity)
  );
}

function drawRim(color: string): string {
  return fillEllipse([0, 0, VESSEL_RADIUS], color) + shadeRing(VESSEL_RADIUS, 2, 'convex', 0.4);
}

export function drawPlate(glaze: GlazeName): Drawing {
  return () =>
    drawRim(GLAZES[glaze]) +
    fillEllipse([0, 0, 82], '#5a4630', 0.05) +
    repeatDrawing(5, (index) => shadeRing(84, 2 + index * 2, 'concave', 0.055));
}

/** A white plate with a blue pattern on its rim. */
export function drawPorcelainPlate(): Drawing {
  const motif = strokePath('M92 -4V4H87V-1.5H89.5', GLAZES.blue, 1.1);
  return (random) =>
    drawPlate('white')(random) +
    strokePath(createCirclePath(95), GLAZES.blue, 1.4) +
    repeatRadially(48, motif);
}

/** A rattan plate lined with a banana leaf. */
export function drawLeafPlate(): Drawing {
  const weave = repeatRadially(56, strokePath('M85 -3L94 3', '#dcb273', 4.2));
  const leafPath = createCirclePath(86);
  return (random) => {
    const veins = repeatDrawing(70, (index) =>
      strokePath(
        `M-90 ${index * 2.6 - 90}q90 -6 180 0`,
        random.pickItem(['#79b653', '#27662a']),
        0.6,
        0.45,
      ),
    );
    const leaf =
      shadePath(leafPath, '#4a9638', '#2f752e') +
      clipContent(leafPath, transformContent(veins, [0, 0], 32));
    return drawRim('#8f6230') + applyFinish('strand', weave) + applyFinish('slice', leaf);
  };
}

export function drawBowl(glaze: GlazeName): Drawing {
  return () =>
    drawRim(GLAZES[glaze]) +
    shadePath(createCirclePath(90), '#e4dccd', '#f4efe6') +
    shadeRing(90, 14, 'concave', 0.3);
}

export function drawSteamer(): Drawing {
  const slats = repeatDrawing(13, (index) =>
    strokePath(`M-90 ${index * 14 - 84}h180`, '#c99a55', 10.5),
  );
  return () =>
    drawRim('#e0b878') +
    strokePath(createCirclePath(91), '#a87838', 1) +
    fillEllipse([0, 0, 85], '#6b4420') +
    clipContent(createCirclePath(85), transformContent(slats, [0, 0], -25)) +
    shadeRing(86, 7, 'concave', 0.45) +
    repeatRadially(6, strokePath('M87 -2h8M87 2h8', '#8f6230', 2));
}

export function drawBoard(): Drawing {
  return (random) => {
    const grain = repeatDrawing(46, (index) =>
      strokePath(
        `M-100 ${index * 4.4 - 100}q50 ${random.getNumber(-6, 6)} 100 0t100 0`,
        '#74451d',
        random.getNumber(0.3, 1.4),
        0.3,
      ),
    );
    return (
      drawRim('#a9713b') +
      clipContent(createCirclePath(95), grain) +
      shadeRing(90, 2.5, 'concave', 0.35)
    );
  };
}

/** Fills a bowl. A second, translucent fill submerges the pieces that were added in between. */
export function fillBowl(centerColor: string, edgeColor: string, opacity = 1): Drawing {
  return (random) => {
    const surface =
      shadePath(createCirclePath(LIQUID_RADIUS), centerColor, edgeColor) +
      drawBrowning(random, 8, [0, 0, 45], edgeColor) +
      shadeRing(LIQUID_RADIUS, 2, 'concave', 0.3);
    return `<g opacity="${opacity}">${surface}</g>`;
  };
}

/** Fills a bowl with a thick, lumpy mass. `colors` are the centre, the edge, then the grains. */
export function fillWithPorridge(colors: readonly string[], grainRadius: number): Drawing {
  const [centerColor, edgeColor, ...grainColors] = colors;
  return (random) => {
    const mass = shadePath(
      createBlobPath(random, [0, 0, LIQUID_RADIUS + 1], 0.015, 30),
      centerColor,
      edgeColor,
    );
    const grains = repeatDrawing(3, () =>
      applyFinish('rice', drawSpecks(random, 260, [0, 0, 76], grainRadius, grainColors)),
    );
    return `${applyFinish('sauce', mass)}<g opacity="0.8">${grains}</g>`;
  };
}

/** Draws drops of oil on the liquid in a bowl. */
export function floatOil(color: string): Drawing {
  return (random) =>
    repeatDrawing(70, () => {
      const drop = createEllipsePath([
        ...samplePoint(random, [0, 0, 75]),
        random.getNumber(0.6, 2.8),
      ]);
      return fillPath(drop, color, 0.55) + strokePath(drop, '#ffffff', 0.3, 0.35);
    });
}
