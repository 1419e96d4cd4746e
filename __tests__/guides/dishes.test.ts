import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { CUISINES, DISHES, formatPortion, SERVINGS } from '../../src/domain/guides/dishes';
import { GOALS } from '../../src/domain/guides/goal';
import { LANGUAGES } from '../../src/domain/language';

const IMAGE_DIRECTORY = 'assets/dishes';
const dishIds = DISHES.map(({ id }) => id);

function getDish(dishId: string) {
  return DISHES.find(({ id }) => id === dishId)!;
}

describe('dishes', () => {
  test.each(CUISINES)('the %s cuisine has at least 20 dishes', (cuisine) => {
    expect(DISHES.filter((dish) => dish.cuisine === cuisine).length).toBeGreaterThanOrEqual(20);
  });

  test.each(LANGUAGES)('every dish has its own name and description in %s', (language) => {
    const texts = DISHES.flatMap((dish) => [dish.names[language], dish.descriptions[language]]);
    expect(new Set(texts.filter(Boolean)).size).toBe(DISHES.length * 2);
  });

  test('no Indonesian dish has pork or alcohol', () => {
    const forbiddenWords =
      /\b(pork|ham|bacon|lard|wine|beer|rum|babi|samcan|arak|angciu)\b|猪|火腿|酒/i;
    const matchingDishes = DISHES.filter((dish) => {
      const servings = dish.portion.map(({ servingId }) => SERVINGS[servingId]);
      return forbiddenWords.test(JSON.stringify([dish, servings]));
    });
    expect(new Set(matchingDishes.map(({ cuisine }) => cuisine))).toEqual(new Set(['chinese']));
  });
});

describe('pictures', () => {
  test('there is exactly one picture per dish', () => {
    const fileNames = readdirSync(IMAGE_DIRECTORY).filter((name) => name.endsWith('.webp'));
    expect(fileNames.sort()).toEqual(dishIds.map((id) => `${id}.webp`).sort());
  });

  test('the index bundles every picture', () => {
    const index = readFileSync(`${IMAGE_DIRECTORY}/index.ts`, 'utf8');
    expect(dishIds.filter((id) => !index.includes(`require('./${id}.webp')`))).toEqual([]);
  });

  test('no two dishes share a picture', () => {
    const hashes = dishIds.map((id) =>
      createHash('sha256')
        .update(readFileSync(`${IMAGE_DIRECTORY}/${id}.webp`))
        .digest('hex'),
    );
    expect(new Set(hashes).size).toBe(DISHES.length);
  });
});

describe('portions', () => {
  const portionItems = DISHES.flatMap(({ portion }) => portion);

  test('portions use every serving and no unknown one', () => {
    expect(new Set(portionItems.map(({ servingId }) => servingId))).toEqual(
      new Set(Object.keys(SERVINGS)),
    );
  });

  test('amounts are non-negative multiples of one half', () => {
    const amounts = portionItems.flatMap((item) => GOALS.map((goal) => item.amounts[goal]));
    expect(amounts.filter((amount) => amount < 0 || !Number.isInteger(amount * 2))).toEqual([]);
  });

  test.each(LANGUAGES)('every dish has a different portion for each goal in %s', (language) => {
    const invalidDishes = DISHES.filter((dish) => {
      const portions = GOALS.map((goal) => formatPortion(dish, goal, language).join());
      return new Set(portions.filter(Boolean)).size !== GOALS.length;
    });
    expect(invalidDishes.map(({ id }) => id)).toEqual([]);
  });

  test('only vegetables are larger for losing fat than for gaining weight', () => {
    const largerItems = portionItems.filter(({ amounts }) => amounts.loseFat > amounts.gainWeight);
    expect(new Set(largerItems.map(({ servingId }) => servingId))).toEqual(
      new Set(['broccoli', 'greens', 'rawVegetables', 'salad', 'vegetables', 'waterSpinach']),
    );
  });

  test.each([
    ['loseFat', 'en', ['½\u00a0plate of fried rice', '½\u00a0palm of chicken', '1\u00a0egg']],
    ['gainWeight', 'en', ['1½\u00a0plates of fried rice', '1\u00a0palm of chicken', '2\u00a0eggs']],
    [
      'gainWeight',
      'id',
      ['1½\u00a0piring nasi goreng', '1\u00a0telapak tangan ayam', '2\u00a0butir telur'],
    ],
    ['loseFat', 'zh', ['半盘炒饭', '半掌心鸡肉', '1\u00a0个鸡蛋']],
    ['gainWeight', 'zh', ['1.5\u00a0盘炒饭', '1\u00a0掌心鸡肉', '2\u00a0个鸡蛋']],
  ] as const)('formats halves and plurals for %s in %s', (goal, language, expected) => {
    expect(formatPortion(getDish('nasi-goreng'), goal, language)).toEqual(expected);
  });

  test('omits a serving whose amount is zero', () => {
    expect(formatPortion(getDish('jagung-rebus'), 'loseFat', 'en')).toEqual(['1\u00a0corn cob']);
  });
});
