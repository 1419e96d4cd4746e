import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '../../src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
