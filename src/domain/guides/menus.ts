import menusJson from '../../../assets/data/menus.json';
import { indexById } from '../exercises/indexById';
import { DISHES, type Cuisine, type Dish } from './dishes';
import type { Goal } from './goal';

const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

type MealSlot = (typeof MEAL_SLOTS)[number];

export interface Meal {
  slot: MealSlot;
  dish: Dish;
}

/** Dish ids for seven days, Monday first. */
const MENUS: Record<Goal, Record<Cuisine, Record<MealSlot, string>[]>> = menusJson;

const DISHES_BY_ID = indexById(DISHES);

/** `weekdayIndex` is 0 for Monday. */
export function listMeals(goal: Goal, cuisine: Cuisine, weekdayIndex: number): Meal[] {
  const dishIds = MENUS[goal][cuisine][weekdayIndex];
  return MEAL_SLOTS.map((slot) => {
    const dish = DISHES_BY_ID.get(dishIds[slot]);
    if (!dish) throw new Error(`menus.json refers to the unknown dish "${dishIds[slot]}".`);
    return { slot, dish };
  });
}
