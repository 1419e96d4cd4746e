import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { ExerciseDraft } from '../../domain/exercises/catalogEdits';
import {
  createExerciseSchema,
  formatSteps,
  type ExerciseFormValues,
} from '../../domain/exercises/catalogForms';
import type { Exercise } from '../../domain/exercises/exercise';
import type { Language } from '../../domain/language';
import { DEFAULT_PARAMETERS } from '../../domain/workout/parameters';
import { formatDecimal } from '../../i18n/formatNumber';
import type { RootStackParamList } from '../../routes';
import { useCatalog } from '../useAppStores';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useLanguage } from '../useLanguage';
import { useSave } from '../useSave';
import { useCatalogActions } from './useCatalogActions';
import { useSchemaContext } from './useSchemaContext';

export type ExerciseFormControl = Control<ExerciseFormValues, unknown, ExerciseDraft>;

interface ExerciseForm extends Pick<DiscardGuard, 'discardSheetProps'> {
  control: ExerciseFormControl;
  hasErrors: boolean;
  isSubmitting: boolean;
  /** Closes the screen after a successful save. */
  submitForm(): Promise<void>;
}

export function useExerciseForm({
  exerciseId,
  categoryId = '',
}: RootStackParamList['ExerciseForm']): ExerciseForm {
  const language = useLanguage();
  const { exercises, exercisesById } = useCatalog();
  const { saveExercise } = useCatalogActions();
  const save = useSave();
  const editedId = exerciseId ?? null;
  const exercise = editedId === null ? undefined : exercisesById.get(editedId);

  const { control, formState, handleSubmit } = useForm<ExerciseFormValues, unknown, ExerciseDraft>({
    resolver: zodResolver(createExerciseSchema(useSchemaContext(exercises, editedId))),
    defaultValues: createFormValues(exercise, categoryId, language),
  });

  const { closeScreen, discardSheetProps } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (draft) => {
    if (await save(saveExercise(editedId, draft, language))) closeScreen();
  });

  return {
    control,
    hasErrors: Object.keys(formState.errors).length > 0,
    isSubmitting: formState.isSubmitting,
    submitForm,
    discardSheetProps,
  };
}

function createFormValues(
  exercise: Exercise | undefined,
  categoryId: string,
  language: Language,
): ExerciseFormValues {
  const { reps, speedSec, restSec, sets } = exercise ?? DEFAULT_PARAMETERS;
  return {
    name: exercise?.names[language] ?? '',
    categoryId: exercise?.categoryId ?? categoryId,
    steps: formatSteps(exercise?.steps[language] ?? []),
    primaryMuscles: exercise?.primaryMuscles ?? [],
    secondaryMuscles: exercise?.secondaryMuscles ?? [],
    equipment: exercise?.equipment ?? [],
    countMode: exercise?.countMode ?? 'reps',
    isUnilateral: exercise?.isUnilateral ?? false,
    pictureFileName: exercise?.pictureFileName ?? null,
    reps: String(reps),
    speedSec: formatDecimal(speedSec, language),
    restSec: String(restSec),
    sets: String(sets),
  };
}
