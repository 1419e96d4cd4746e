export const GOALS = ['loseFat', 'buildMuscle', 'gainWeight'] as const;

export type Goal = (typeof GOALS)[number];
