// The database stores only what the user made or changed. In the record of a built-in item, null
// means "use the bundled value", so a content update never overwrites an edit.
import type { CountMode } from '../workout/parameters';
import type { Equipment, MuscleGroup } from './exercise';

export interface CategoryRecord {
  id: string;
  name: string | null;
  sortOrder: number | null;
  isDeleted: boolean;
  updatedAt: number;
}

export interface ExerciseRecord extends CategoryRecord {
  categoryId: string | null;
  steps: string[] | null;
  primaryMuscles: MuscleGroup[] | null;
  secondaryMuscles: MuscleGroup[] | null;
  equipment: Equipment[] | null;
  countMode: CountMode | null;
  isUnilateral: boolean | null;
  reps: number | null;
  speedSec: number | null;
  restSec: number | null;
  sets: number | null;
  pictureFileName: string | null;
}
