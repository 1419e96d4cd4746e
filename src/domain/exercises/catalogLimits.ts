/** In characters, for an exercise or a category. */
export const MAX_NAME_LENGTH = 60;

export const MAX_STEP_COUNT = 20;

/** In characters. */
export const MAX_STEP_LENGTH = 300;
