import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { DISH_IMAGES } from '../../assets/dishes';

/** Decorative: the dish's name is always next to it. */
export function DishImage({ dishId, size }: { dishId: string; size: number }): ReactNode {
  return (
    <Image source={DISH_IMAGES[dishId]} alt="" aria-hidden style={{ width: size, height: size }} />
  );
}
