import { parse } from 'papaparse';
import { createSetsCsv, type CsvOptions } from '../../src/domain/backup/createSetsCsv';
import type { SetRecord, Workout } from '../../src/domain/history/workoutRecords';
import { createSet, createWorkout, ENGLISH_NAMING } from '../history/records';

const OPTIONS: CsvOptions = { naming: ENGLISH_NAMING, unit: 'kg', getHeading: (column) => column };

function exportRows(workout: Workout, sets: SetRecord[], options = OPTIONS) {
  return parse<Record<string, string>>(createSetsCsv([workout], sets, options), { header: true })
    .data;
}

test('starts with a byte-order mark and separates rows with CRLF', () => {
  expect(createSetsCsv([createWorkout()], [createSet()], OPTIONS)).toMatch(
    /^\uFEFFdate,time,[^\n]*notes\r\n2027-01-10,/,
  );
});

test('has one row per set, numbered per exercise, with the notes on the first', () => {
  const plank = { exerciseId: 'plank', exerciseName: 'Plank', countMode: 'seconds' } as const;
  const sets = [createSet(), createSet({ ...plank, repsDone: 45 }), createSet({ repsDone: 8 })];
  expect(exportRows(createWorkout({ notes: 'Good' }), sets)).toMatchObject([
    { workout: 'Squats, Plank', exercise: 'Squats', set: '1', reps: '10', notes: 'Good' },
    { exercise: 'Squats', set: '2', reps: '8', seconds: '', notes: '' },
    { exercise: 'Plank', set: '1', reps: '', seconds: '45' },
  ]);
});

test('gives the load in the unit', () => {
  const sets = [createSet({ loadKg: 135 / 2.2046 })];
  expect(exportRows(createWorkout(), sets, { ...OPTIONS, unit: 'lb' })[0].load).toBe('135');
});

test('uses semicolons and a decimal comma in Indonesian', () => {
  const naming = { language: 'id', counterName: 'Penghitung' } as const;
  const sets = [createSet({ loadKg: 62.5, tempoSec: 2.5 })];
  expect(createSetsCsv([createWorkout()], sets, { ...OPTIONS, naming })).toContain(';62,5;2,5;');
});

test.each(['深蹲，“很累”', 'Line one\nLine "two", too', '5x5'])('keeps the text %j', (notes) => {
  expect(exportRows(createWorkout({ notes }), [createSet()])[0].notes).toBe(notes);
});

test.each(['=1+1', '+2 reps', '- sore\n- tired', '@gym', '\t=A1', '5/3/1', '007', 'TRUE'])(
  'marks %j as text in every column that the user writes',
  (text) => {
    const workout = createWorkout({ customName: text, notes: text });
    const [row] = exportRows(workout, [createSet({ exerciseName: text })]);
    expect([row.workout, row.exercise, row.notes]).toEqual(Array(3).fill(`'${text}`));
  },
);
