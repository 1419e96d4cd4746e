// Every `…At` field is in epoch milliseconds.
import type { LocalDate } from '../localDate';
import type { CountMode } from '../workout/parameters';

export interface Workout {
  id: string;
  startedAt: number;
  /** The date of `startedAt` where the workout took place. */
  localDate: LocalDate;
  endedAt: number | null;
  /** Null until the user edits the name; the automatic name is derived from the sets. */
  customName: string | null;
  notes: string;
  status: 'active' | 'finished';
  /** Also advances when one of the workout's sets changes. */
  updatedAt: number;
}

export interface SetRecord {
  id: string;
  workoutId: string;
  /** Null for the plain counter. */
  exerciseId: string | null;
  /** The name when the set was done. Empty for the plain counter. */
  exerciseName: string;
  /** Zero-based index within one run of the exercise. */
  setIndex: number;
  countMode: CountMode;
  repsTarget: number;
  /** Reps or seconds, by `countMode`. The first side of a per-side set. */
  repsDone: number;
  /** Null unless the exercise is done per side. */
  secondSideRepsDone: number | null;
  loadKg: number | null;
  /** Mean seconds per rep. */
  tempoSec: number;
  /** Excludes pauses and countdowns. */
  workSec: number;
  /** The rest taken after this set; 0 until that rest ends. */
  restSec: number;
  endedAt: number;
  /** The date of `endedAt` where the set took place. */
  localDate: LocalDate;
}
