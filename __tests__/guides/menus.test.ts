import { CUISINES, DISHES, type Cuisine } from '../../src/domain/guides/dishes';
import { GOALS, type Goal } from '../../src/domain/guides/goal';
import { listMeals } from '../../src/domain/guides/menus';

const MENU_KEYS = GOALS.flatMap((goal) => CUISINES.map((cuisine) => [goal, cuisine] as const));

function listDays(goal: Goal, cuisine: Cuisine) {
  return Array.from({ length: 7 }, (_, weekdayIndex) => listMeals(goal, cuisine, weekdayIndex));
}

describe.each(MENU_KEYS)('the %s menu in the %s cuisine', (goal, cuisine) => {
  const days = listDays(goal, cuisine);
  const dishIdsByDay = days.map((meals) => meals.map(({ dish }) => dish.id));

  test('has three meals and a snack from its cuisine on each day', () => {
    for (const meals of days) {
      expect(meals.map(({ slot, dish }) => [slot, dish.cuisine])).toEqual(
        ['breakfast', 'lunch', 'dinner', 'snack'].map((slot) => [slot, cuisine]),
      );
    }
  });

  test('has no dish twice in a day or on consecutive days', () => {
    dishIdsByDay.forEach((dishIds, index) => {
      const pairedIds = [...dishIds, ...dishIdsByDay[(index + 1) % 7]];
      expect(pairedIds).toEqual([...new Set(pairedIds)]);
    });
  });

  test('has at least 16 different dishes', () => {
    expect(new Set(dishIdsByDay.flat()).size).toBeGreaterThanOrEqual(16);
  });
});

test('every dish is on a menu', () => {
  const meals = MENU_KEYS.flatMap(([goal, cuisine]) => listDays(goal, cuisine).flat());
  expect(new Set(meals.map(({ dish }) => dish.id))).toEqual(new Set(DISHES.map(({ id }) => id)));
});

test('the menus for losing fat leave out the richest dishes', () => {
  const richDishIds = [
    'rendang',
    'nasi-goreng',
    'nasi-uduk',
    'red-braised-pork',
    'tangyuan',
    'pancakes',
    'margherita-pizza',
  ];
  const meals = CUISINES.flatMap((cuisine) => listDays('loseFat', cuisine).flat());
  expect(meals.filter(({ dish }) => richDishIds.includes(dish.id))).toEqual([]);
});
