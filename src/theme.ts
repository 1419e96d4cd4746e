export const colors = {
  background: '#121212',
  card: '#1e1e1e',
  raised: '#2a2a2a',
  border: '#333333',
  handle: '#555555',
  backdrop: '#000000',
  text: '#ffffff',
  textMuted: '#a0a0a0',
  primary: '#4facfe',
  /** For text on the primary, success and caution colours, where white lacks contrast. */
  onAccent: '#06182a',
  success: '#4cd964',
  caution: '#ffb340',
  danger: '#ff6157',
  muscle: '#ff6a3d',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the colour as a translucent fill. `opacity` runs from 0 to 1. */
export function getTint(name: ColorName, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255);
  return colors[name] + alpha.toString(16).padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** From this system font scale on, side-by-side controls are stacked. */
export const LARGE_FONT_SCALE = 1.3;

/** Font family names by weight, as registered in app/useAppFonts.ts. */
export const fonts = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  numeral: 'BarlowCondensed_700Bold',
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, weight: 700 },
  heading: { fontSize: 20, lineHeight: 26, weight: 700 },
  subheading: { fontSize: 17, lineHeight: 22, weight: 700 },
  label: { fontSize: 16, lineHeight: 21, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  smallLabel: { fontSize: 14, lineHeight: 18, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
  overline: { fontSize: 12, lineHeight: 16, weight: 700 },
} as const;
