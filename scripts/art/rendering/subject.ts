import { BUNDLED_EXERCISES_BY_ID } from '../../../src/domain/exercises/bundledCatalog';
import { computeVertexColors } from '../figure/coloring';
import type { Figure } from '../figure/figure';
import { MOTIONS } from '../motions';
import type { Subject } from './scene';

/** Joins the motion of an exercise with the muscles that the bundled data lists for it. */
export function createSubject(figure: Figure, exerciseId: string): Subject {
  const exercise = BUNDLED_EXERCISES_BY_ID.get(exerciseId);
  if (!exercise) throw new Error(`Motion "${exerciseId}" has no bundled exercise`);
  const colors = computeVertexColors(figure.palette, {
    primary: exercise.primaryMuscles,
    secondary: exercise.secondaryMuscles,
  });
  const motion = MOTIONS[exerciseId];
  if (!motion.highlightSide) return { figure, colors, motion };
  const sideSign = motion.highlightSide === 'left' ? 1 : -1;
  const oneSidedColors = colors.map((value, i) => {
    const x = figure.positions[i - (i % 3)];
    return x * sideSign > 0 ? value : figure.palette.plainColors[i];
  });
  return { figure, colors: oneSidedColors, motion };
}
