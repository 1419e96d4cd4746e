import { z } from 'zod';
import { CUISINES } from './dishes';
import { GOALS } from './goal';
import { PLACES } from './weekPlans';

const preferencesSchema = z.object({
  /** Applies only while the body result suggests no goal. */
  goal: z.enum(GOALS).catch('buildMuscle'),
  /** Null follows the app language. */
  cuisine: z.enum(CUISINES).nullable().catch(null),
  place: z.enum(PLACES).catch('gym'),
});

/** The last choices made in the guides. */
export type GuidePreferences = z.infer<typeof preferencesSchema>;

/** Replaces each missing or invalid value of `stored` with its default. */
export function parseGuidePreferences(stored: unknown): GuidePreferences {
  return preferencesSchema.safeParse(stored).data ?? preferencesSchema.parse({});
}
