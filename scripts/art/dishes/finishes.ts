// A finish is an SVG filter that turns a flat shape into a lit one. The blurred alpha channel is
// the height map, and noise adds surface texture.

/** Side of the picture. Lighting filters measure slopes per pixel, so they depend on it. */
export const IMAGE_SIZE_PX = 512;

interface Finish {
  /** Width of the rounded edge, in canvas units. */
  bevel: number;
  /** Strength of the specular highlight, from 0 to 1. */
  gloss: number;
  /** Strength of the surface texture, from 0 to 1. */
  roughness: number;
  /** Height above the layer below, in canvas units; sets the shadow's offset and blur. */
  elevation: number;
  /** Scales the shading and the shadow. White food looks dirty at the default of 1. */
  contrast?: number;
}

const FINISHES = {
  grain: { bevel: 0.45, gloss: 0.15, roughness: 0, elevation: 0.35 },
  rice: { bevel: 0.5, gloss: 0.3, roughness: 0, elevation: 0.4, contrast: 0.42 },
  noodle: { bevel: 0.7, gloss: 0.4, roughness: 0, elevation: 0.8, contrast: 0.6 },
  strand: { bevel: 0.8, gloss: 0.4, roughness: 0, elevation: 0.9 },
  slice: { bevel: 0.7, gloss: 0.3, roughness: 0.12, elevation: 1.4 },
  leaf: { bevel: 1, gloss: 0.25, roughness: 0.45, elevation: 1.2 },
  crust: { bevel: 1.4, gloss: 0.15, roughness: 0.8, elevation: 1.8 },
  glazed: { bevel: 2, gloss: 0.65, roughness: 0.55, elevation: 1.8 },
  polished: { bevel: 2, gloss: 0.6, roughness: 0, elevation: 1.5 },
  soft: { bevel: 2.6, gloss: 0.2, roughness: 0.25, elevation: 1.7 },
  roast: { bevel: 4, gloss: 0.45, roughness: 0.6, elevation: 2.4 },
  dome: { bevel: 6, gloss: 0.12, roughness: 0.08, elevation: 2.6 },
  sauce: { bevel: 0.9, gloss: 0.55, roughness: 0.35, elevation: 0.3 },
} satisfies Record<string, Finish>;

export type FinishName = keyof typeof FINISHES;

function defineFilter([name, finish]: [string, Finish]): string {
  const { bevel, gloss, roughness, elevation, contrast = 1 } = finish;
  const surfaceScale = (1.3 * contrast * bevel * IMAGE_SIZE_PX) / 200;
  const noiseHeight = (0.62 * roughness) / bevel;
  // The shadow side loses more blue than red, since grey shading makes food look stale.
  return `<filter id="${name}" x="-12%" y="-12%" width="130%" height="130%" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.2" numOctaves="2" result="noise"/>
    <feGaussianBlur in="SourceAlpha" stdDeviation="${bevel}"/>
    <feComposite in2="noise" operator="arithmetic" k2="${1 - noiseHeight}" k3="${noiseHeight}" result="height"/>
    <feDiffuseLighting surfaceScale="${surfaceScale}"><feDistantLight azimuth="235" elevation="56"/></feDiffuseLighting>
    <feGaussianBlur stdDeviation="${0.1 * bevel}"/>
    <feColorMatrix values="0.5 0 0 0 0.4  0 0.62 0 0 0.3  0 0 0.78 0 0.165  0 0 0 0 1"/>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.23" result="lit"/>
    <feSpecularLighting in="height" surfaceScale="${surfaceScale}" specularConstant="${gloss}" specularExponent="42"><feDistantLight azimuth="235" elevation="34"/></feSpecularLighting>
    <feGaussianBlur stdDeviation="${0.08 * bevel}"/>
    <feComposite in2="lit" operator="over"/>
    <feComposite in2="SourceGraphic" operator="in" result="piece"/>
    <feGaussianBlur in="SourceAlpha" stdDeviation="${0.85 * elevation}"/>
    <feOffset dx="${0.5 * elevation}" dy="${0.8 * elevation}"/>
    <feColorMatrix values="0 0 0 0 0.2  0 0 0 0 0.08  0 0 0 0 0.02  0 0 0 ${0.5 * contrast} 0"/>
    <feComposite in="piece" operator="over"/>
  </filter>`;
}

export function defineFinishes(): string {
  return Object.entries(FINISHES).map(defineFilter).join('');
}

export function applyFinish(name: FinishName, content: string): string {
  return `<g filter="url(#${name})">${content}</g>`;
}
