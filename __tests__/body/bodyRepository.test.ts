import { openMemoryConnection } from '../../dev/fakes/openMemoryConnection';
import { insertBodySamples } from '../../dev/sampleData/bodySamples';
import type { SqlConnection } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import {
  deleteHeight,
  deleteShape,
  deleteWeight,
  loadBodyHistory,
  upsertHeight,
  upsertShape,
  upsertWeight,
} from '../../src/db/repositories/bodyRepository';
import { summarizeBody } from '../../src/domain/body/summarizeBody';
import { createHistory, createWeight, TODAY } from './bodyFixtures';

const history = createHistory();
let connection: SqlConnection;

beforeEach(async () => {
  connection = await openMemoryConnection();
  await openDatabase(connection);
});

async function insertHistory() {
  await upsertWeight(connection, history.weights[0]);
  await upsertHeight(connection, history.heights[0]);
  await upsertShape(connection, history.shapes[0]);
}

test('each kind of entry reads back unchanged', async () => {
  await insertHistory();
  expect(await loadBodyHistory(connection)).toEqual(history);
});

test('each kind of entry can be deleted', async () => {
  await insertHistory();
  await deleteWeight(connection, history.weights[0].id);
  await deleteHeight(connection, history.heights[0].id);
  await deleteShape(connection, history.shapes[0].id);
  expect(await loadBodyHistory(connection)).toEqual({ weights: [], heights: [], shapes: [] });
});

test('an upsert with a stored id replaces the entry', async () => {
  await insertHistory();
  const editedEntry = { ...history.weights[0], kg: 79, date: '2026-10-01', updatedAt: 5 };
  await upsertWeight(connection, editedEntry);
  expect((await loadBodyHistory(connection)).weights).toEqual([editedEntry]);
});

test('entries are ordered by date, then by update time', async () => {
  const weights = [
    createWeight('2026-01-01', 70, 9),
    createWeight(TODAY, 71, 1),
    createWeight(TODAY, 72, 2),
  ];
  for (const weight of [...weights].reverse()) await upsertWeight(connection, weight);
  expect((await loadBodyHistory(connection)).weights).toEqual(weights);
});

test('the sample data gives a verdict', async () => {
  await insertBodySamples(connection, TODAY);
  const summary = summarizeBody(await loadBodyHistory(connection), { sex: null, birthDate: null });
  expect(summary).toMatchObject({ bmi: 24.7, ffmi: 20.2, assessment: { verdict: 'healthy' } });
});
