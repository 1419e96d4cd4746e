import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  getCountMode,
  getSetCount,
  isResting,
  type Phase,
  type WorkoutState,
} from '../../domain/workout/workoutState';
import { formatClock } from '../../i18n/formatNumber';
import type { ColorName } from '../../theme';
import { useWorkoutStore } from '../useAppStores';
import { useRemainingSec } from './useRemainingSec';

const PHASE_COLORS: Record<Phase, ColorName> = {
  idle: 'primary',
  announcing: 'caution',
  countdown: 'caution',
  work: 'primary',
  rest: 'success',
  paused: 'textMuted',
};

/** What the ring, the workout bar and the recovery sheet show. */
export interface CounterDisplay {
  workout: WorkoutState;
  color: ColorName;
  phaseLabel: string;
  value: string;
  detail: string;
}

/** Re-renders on every rep, so call it only in the component that draws the value. */
export function useCounterDisplay(): CounterDisplay {
  const { t } = useTranslation();
  const workout = useWorkoutStore((state) => state.workout);
  const remainingSec = useRemainingSec(workout);
  return {
    workout,
    color: PHASE_COLORS[workout.phase],
    phaseLabel: getPhaseLabel(workout, t),
    value: getValue(workout, remainingSec),
    detail: getDetail(workout, t),
  };
}

function getPhaseLabel({ phase, pause, progress }: WorkoutState, t: TFunction): string {
  if (pause?.reason === 'call') return t('train.pausedForCall');
  if (phase === 'announcing' && progress.firstSideReps !== null)
    return t('speech.notices.switchSides');
  return t(`train.phases.${phase}`);
}

function getValue(workout: WorkoutState, remainingSec: number): string {
  const { phase, parameters, progress } = workout;
  if (isResting(workout)) return formatClock(remainingSec);
  if (phase === 'countdown') return String(Math.max(1, remainingSec));
  if (getCountMode(workout) === 'seconds') return formatClock(parameters.reps - progress.repIndex);
  return String(phase === 'idle' || phase === 'announcing' ? parameters.reps : progress.repIndex);
}

function getDetail(workout: WorkoutState, t: TFunction): string {
  const { phase, parameters, progress, exercise, setIndex } = workout;
  const position = { setNumber: setIndex + 1, setCount: getSetCount(workout) };
  const isTimed = getCountMode(workout) === 'seconds';
  if (isResting(workout) || (phase === 'idle' && setIndex > 0)) return t('train.nextSet', position);

  if (phase === 'idle') {
    const unit = isTimed ? t('train.timeUnit') : t('train.repUnit', { count: parameters.reps });
    const sets = t('common.setCount', { count: parameters.sets });
    return `${exercise?.isUnilateral ? t('train.eachSide') : unit} · ${sets}`;
  }
  const showsTarget = !isTimed && (phase === 'work' || phase === 'paused');
  const setText = showsTarget
    ? t('train.repOfSet', { ...position, target: parameters.reps })
    : t('speech.currentSet', position);
  if (!exercise?.isUnilateral) return setText;
  return `${setText}\n${t(progress.firstSideReps === null ? 'train.firstSide' : 'train.secondSide')}`;
}
