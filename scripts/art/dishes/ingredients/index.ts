import { FRUITS } from './fruits';
import { GARNISHES } from './garnishes';
import { MEATS } from './meats';
import { PROTEINS } from './proteins';
import { STARCHES } from './starches';
import { VEGETABLES } from './vegetables';

export const INGREDIENTS = {
  ...FRUITS,
  ...GARNISHES,
  ...MEATS,
  ...PROTEINS,
  ...STARCHES,
  ...VEGETABLES,
};

export type IngredientName = keyof typeof INGREDIENTS;
