import dishesJson from '../../../assets/data/dishes.json';
import servingsJson from '../../../assets/data/servings.json';
import type { Language, Localized } from '../language';
import type { Goal } from './goal';

export const CUISINES = ['indonesian', 'chinese', 'western'] as const;

export type Cuisine = (typeof CUISINES)[number];

export const DEFAULT_CUISINES: Localized<Cuisine> = {
  en: 'western',
  id: 'indonesian',
  zh: 'chinese',
};

/** One everyday measure of one food, such as "scoop of rice". It follows an amount. */
interface Serving {
  names: Localized;
  englishPlural: string;
}

export interface Dish {
  id: string;
  cuisine: Cuisine;
  names: Localized;
  descriptions: Localized;
  /** Amounts are multiples of 0.5. An amount of 0 leaves the serving out for that goal. */
  portion: { servingId: string; amounts: Record<Goal, number> }[];
}

export const SERVINGS: Record<string, Serving> = servingsJson;

// A JSON import widens `cuisine` to `string`; the tests validate it.
export const DISHES = dishesJson as readonly Dish[];

/** Returns one phrase per serving, such as "1½ scoops of rice". */
export function formatPortion(dish: Dish, goal: Goal, language: Language): string[] {
  return dish.portion
    .filter(({ amounts }) => amounts[goal] > 0)
    .map(({ servingId, amounts }) => formatServing(SERVINGS[servingId], amounts[goal], language));
}

/** A no-break space keeps the amount on the same line as its measure. */
function formatServing(serving: Serving, amount: number, language: Language): string {
  const name = language === 'en' && amount > 1 ? serving.englishPlural : serving.names[language];
  if (language === 'zh') return amount === 0.5 ? `半${name}` : `${amount}\u00a0${name}`;
  const wholePart = amount >= 1 ? Math.floor(amount) : '';
  return `${wholePart}${Number.isInteger(amount) ? '' : '½'}\u00a0${name}`;
}
