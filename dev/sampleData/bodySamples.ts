import type { SqlConnection } from '../../src/db/database';
import { upsertHeight, upsertShape, upsertWeight } from '../../src/db/repositories/bodyRepository';
import type { DatedEntry } from '../../src/domain/body/bodyRecords';
import { SHAPE_BODY_FAT_PERCENTS } from '../../src/domain/body/shapes';
import { addDays, toDayNumber, type LocalDate } from '../../src/domain/localDate';
import { roundTo } from '../../src/domain/units/roundTo';

/** A man of 180 cm who loses 14 kg in two years, with a plateau and a relapse. */
const WEIGHT_TREND = [
  { daysAgo: 730, kg: 94 },
  { daysAgo: 540, kg: 88.5 },
  { daysAgo: 420, kg: 88 },
  { daysAgo: 360, kg: 89.6 },
  { daysAgo: 200, kg: 85 },
  { daysAgo: 90, kg: 83.4 },
  { daysAgo: 0, kg: 80 },
];

const HEIGHTS = [
  { daysAgo: 730, cm: 179.5 },
  { daysAgo: 300, cm: 180 },
];

const SHAPES = [
  { daysAgo: 730, shapeIndex: 6 },
  { daysAgo: 545, shapeIndex: 5 },
  { daysAgo: 190, shapeIndex: 4 },
  { daysAgo: 21, shapeIndex: 3 },
];

/** The ids are fixed, so a second call replaces the entries of the first. */
export async function insertBodySamples(
  connection: SqlConnection,
  today: LocalDate,
): Promise<void> {
  const createEntry = (kind: string, daysAgo: number): DatedEntry => {
    const date = addDays(today, -daysAgo);
    return { id: `sample-${kind}-${daysAgo}`, date, updatedAt: toDayNumber(date) * 86_400_000 };
  };

  for (let daysAgo = 0; daysAgo <= WEIGHT_TREND[0].daysAgo; daysAgo += 2 + ((daysAgo % 7) % 3)) {
    await upsertWeight(connection, { ...createEntry('weight', daysAgo), kg: getWeightKg(daysAgo) });
  }
  for (const { daysAgo, cm } of HEIGHTS) {
    await upsertHeight(connection, { ...createEntry('height', daysAgo), cm });
  }
  for (const { daysAgo, shapeIndex } of SHAPES) {
    const bodyFatPct = SHAPE_BODY_FAT_PERCENTS.m[shapeIndex];
    const entry = createEntry('shape', daysAgo);
    await upsertShape(connection, { ...entry, sex: 'm', shapeIndex, bodyFatPct });
  }
}

function getWeightKg(daysAgo: number): number {
  const nextIndex = Math.max(
    1,
    WEIGHT_TREND.findIndex((point) => point.daysAgo <= daysAgo),
  );
  const start = WEIGHT_TREND[nextIndex - 1];
  const end = WEIGHT_TREND[nextIndex];
  const fraction = (start.daysAgo - daysAgo) / (start.daysAgo - end.daysAgo);
  const noiseKg = 0.25 * Math.sin(daysAgo ** 2) + 0.25 * Math.sin(daysAgo * 0.11);
  return roundTo(start.kg + (end.kg - start.kg) * fraction + noiseKg, 1);
}
