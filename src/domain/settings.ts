import { z } from 'zod';
import { SEXES } from './body/bodyRecords';
import { LANGUAGES, type Language } from './language';
import { createRangeSchema, type Range } from './range';
import { WEIGHT_UNITS } from './units/weight';
import { DEFAULT_PARAMETERS, PARAMETER_LIMITS, SPEED_STEP_SEC } from './workout/parameters';

export const COUNTDOWN_LIMITS_SEC: Range = { min: 3, max: 10 };

/** 0 turns reminders off. */
export const REMINDER_LIMITS_SEC: Range = { min: 0, max: 300 };

export const workoutParametersSchema = z.object({
  reps: createRangeSchema(PARAMETER_LIMITS.reps).int(),
  speedSec: createRangeSchema(PARAMETER_LIMITS.speedSec).multipleOf(SPEED_STEP_SEC),
  restSec: createRangeSchema(PARAMETER_LIMITS.restSec).int(),
  sets: createRangeSchema(PARAMETER_LIMITS.sets).int(),
});

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  unit: z.enum(WEIGHT_UNITS),
  sex: z.enum(SEXES).nullable(),
  birthDate: z.iso.date().nullable(),
  countdownSec: createRangeSchema(COUNTDOWN_LIMITS_SEC).int(),
  reminderEverySec: createRangeSchema(REMINDER_LIMITS_SEC).int(),
  usesPhoneMicrophone: z.boolean(),
  /** The last values of the plain counter. */
  counterParameters: workoutParametersSchema,
  /** Epoch milliseconds. */
  lastExportAt: z.number().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** `deviceLanguageCodes` is the phone's language list, most preferred first. */
export function createDefaultSettings(deviceLanguageCodes: readonly string[]): Settings {
  return {
    language: findSupportedLanguage(deviceLanguageCodes),
    unit: 'kg',
    sex: null,
    birthDate: null,
    countdownSec: 3,
    reminderEverySec: 30,
    usesPhoneMicrophone: false,
    counterParameters: DEFAULT_PARAMETERS,
    lastExportAt: null,
  };
}

function findSupportedLanguage(languageCodes: readonly string[]): Language {
  for (const code of languageCodes) {
    // Android before version 15 reports Indonesian with the withdrawn ISO code "in".
    const language = LANGUAGES.find((candidate) => candidate === (code === 'in' ? 'id' : code));
    if (language) return language;
  }
  return 'en';
}
