import { useState } from 'react';
import { upsertShape } from '../../db/repositories/bodyRepository';
import type { Sex, ShapeEntry } from '../../domain/body/bodyRecords';
import { findDateError, type FieldErrorCode } from '../../domain/body/entryForms';
import { SHAPE_BODY_FAT_PERCENTS } from '../../domain/body/shapes';
import type { LocalDate } from '../../domain/localDate';
import { useAppStores, useSetting } from '../useAppStores';
import { useDatabaseWrite, useSave } from '../useSave';
import { useToday } from '../useToday';
import { useEntryStamp } from './useEntryStamp';

interface ShapeFormController {
  sex: Sex;
  shapeIndex: number | null;
  date: LocalDate;
  dateError: FieldErrorCode | undefined;
  canSubmit: boolean;
  changeSex(sex: Sex): void;
  setShapeIndex(shapeIndex: number): void;
  setDate(date: LocalDate): void;
  /** Resolves to whether the shape was saved. */
  submitForm(): Promise<boolean>;
}

/** Edits the entry of `shapes` that has `entryId`, or adds a shape when there is none. */
export function useShapeForm(
  shapes: readonly ShapeEntry[],
  entryId: string | undefined,
): ShapeFormController {
  const entry = shapes.find(({ id }) => id === entryId);
  const { settingsStore } = useAppStores();
  const profileSex = useSetting('sex');
  const today = useToday();
  const save = useSave();
  const writeBody = useDatabaseWrite('body');
  const getStamp = useEntryStamp(entry);
  const [sex, setSex] = useState(entry?.sex ?? profileSex ?? shapes.at(-1)?.sex ?? 'm');
  const [shapeIndex, setShapeIndex] = useState(entry?.shapeIndex ?? null);
  const [date, setDate] = useState(entry?.date ?? today);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const dateError = findDateError(date, today);

  async function submitForm(): Promise<boolean> {
    if (shapeIndex === null) return false;
    setIsSubmitting(true);
    const bodyFatPct = SHAPE_BODY_FAT_PERCENTS[sex][shapeIndex];
    const savedEntry = { ...getStamp(), date, sex, shapeIndex, bodyFatPct };
    const isSaved = await writeBody((connection) => upsertShape(connection, savedEntry));
    const isLatest = shapes.every((shape) => shape.id === savedEntry.id || shape.date <= date);
    if (isSaved && isLatest && sex !== profileSex) {
      await save(settingsStore.getState().changeSetting('sex', sex));
    }
    // After a successful save the screen closes, and Save stays disabled until it has.
    setIsSubmitting(isSaved);
    return isSaved;
  }

  return {
    sex,
    shapeIndex,
    date,
    dateError,
    canSubmit: shapeIndex !== null && !dateError && !isSubmitting,
    changeSex(nextSex) {
      if (nextSex !== sex) setShapeIndex(null);
      setSex(nextSex);
    },
    setShapeIndex,
    setDate,
    submitForm,
  };
}
