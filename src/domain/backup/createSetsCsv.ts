import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';
import { groupSetsByExercise, groupSetsByWorkout } from '../history/groupSets';
import { getSetName, getWorkoutName, type NamingContext } from '../history/workoutName';
import type { SetRecord, Workout } from '../history/workoutRecords';
import { roundTo } from '../units/roundTo';
import { fromKilograms, type WeightUnit } from '../units/weight';

const CSV_COLUMNS = [
  'date',
  'time',
  'workout',
  'exercise',
  'set',
  'reps',
  'seconds',
  'secondSide',
  'load',
  'tempo',
  'work',
  'rest',
  'notes',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvOptions {
  naming: NamingContext;
  unit: WeightUnit;
  getHeading(column: CsvColumn): string;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE_PATTERN = /^(\s*[$(]?\.?\d[\d\s.,:/%eE+)-]*|true|false)$/i;

/** A leading apostrophe stops a spreadsheet from running "=1+1" or turning "5/3/1" into a date. */
function protectText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns one row per set. `sets` must be in the order they were done. */
export function createSetsCsv(
  workouts: readonly Workout[],
  sets: readonly SetRecord[],
  { naming, unit, getHeading }: CsvOptions,
): string {
  // Spreadsheets with Indonesian regional settings expect a decimal comma and semicolons.
  const usesDecimalComma = naming.language === 'id';
  const formatNumber = (value: number): string =>
    String(roundTo(value, 2)).replace('.', usesDecimalComma ? ',' : '.');

  const setsByWorkoutId = groupSetsByWorkout(sets);
  const rows = workouts.flatMap((workout) => {
    const workoutSets = setsByWorkoutId.get(workout.id) ?? [];
    const workoutName = protectText(getWorkoutName(workout, workoutSets, naming));
    return groupSetsByExercise(workoutSets).flatMap((exerciseSets) =>
      exerciseSets.map((set, index) => {
        const row: Record<CsvColumn, string | number | null> = {
          date: set.localDate,
          time: lightFormat(set.endedAt, 'HH:mm:ss'),
          workout: workoutName,
          exercise: protectText(getSetName(set, naming)),
          set: index + 1,
          reps: set.countMode === 'reps' ? set.repsDone : null,
          seconds: set.countMode === 'seconds' ? set.repsDone : null,
          secondSide: set.secondSideRepsDone,
          load: set.loadKg === null ? null : formatNumber(fromKilograms(set.loadKg, unit)),
          tempo: formatNumber(set.tempoSec),
          work: set.workSec,
          rest: set.restSec,
          notes: set === workoutSets[0] ? protectText(workout.notes) : null,
        };
        return CSV_COLUMNS.map((column) => row[column]);
      }),
    );
  });
  const headings = CSV_COLUMNS.map((column) => getHeading(column));
  return (
    BYTE_ORDER_MARK + unparse([headings, ...rows], { delimiter: usesDecimalComma ? ';' : ',' })
  );
}
