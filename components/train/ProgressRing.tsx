import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { getCountMode, isResting, type WorkoutState } from '../../src/domain/workout/workoutState';
import { colors } from '../../src/theme';
import { RING_RADIUS, RING_STROKE_WIDTH, RingArc, SweepingArc, type ArcSpan } from './RingArc';

const MAX_SEGMENT_COUNT = 30;

const FULL_TURN: ArcSpan = { start: 0, end: 1 };

/** Room for two round caps and the space between them, as a fraction of a turn. */
const SEGMENT_GAP = (RING_STROKE_WIDTH * 1.45) / (2 * Math.PI * RING_RADIUS);

interface ProgressRingProps {
  workout: WorkoutState;
  color: string;
}

export function ProgressRing(props: ProgressRingProps): ReactNode {
  const { workout } = props;
  const { reps } = workout.parameters;
  const isDraining = isResting(workout) || workout.phase === 'countdown';
  const isSegmented = getCountMode(workout) === 'reps' && reps > 1 && reps <= MAX_SEGMENT_COUNT;
  const WorkArcs = isSegmented ? SegmentedArcs : ContinuousArcs;
  return (
    <Svg
      aria-hidden
      viewBox="0 0 100 100"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={RING_STROKE_WIDTH} strokeLinecap="round">
        {isDraining ? <DrainingArcs {...props} /> : <WorkArcs {...props} />}
      </G>
    </Svg>
  );
}

function DrainingArcs({ workout, color }: ProgressRingProps): ReactNode {
  return (
    <>
      <RingArc span={FULL_TURN} color={colors.raised} />
      <SweepingArc span={FULL_TURN} color={color} workout={workout} startFill={1} endFill={0} />
    </>
  );
}

function ContinuousArcs({ workout, color }: ProgressRingProps): ReactNode {
  const { repIndex } = workout.progress;
  const { reps } = workout.parameters;
  return (
    <>
      <RingArc span={FULL_TURN} color={colors.raised} />
      {repIndex > 0 && <RingArc span={{ start: 0, end: repIndex / reps }} color={color} />}
      {isRepUnderway(workout) && (
        <SweepingArc
          span={FULL_TURN}
          color={color}
          workout={workout}
          startFill={repIndex / reps}
          endFill={(repIndex + 1) / reps}
        />
      )}
    </>
  );
}

function SegmentedArcs({ workout, color }: ProgressRingProps): ReactNode {
  const { repIndex } = workout.progress;
  const { reps } = workout.parameters;
  const spans = Array.from({ length: reps }, (_, index) => ({
    start: index / reps + SEGMENT_GAP / 2,
    end: (index + 1) / reps - SEGMENT_GAP / 2,
  }));
  return (
    <>
      {spans.map((span, index) => (
        <RingArc key={index} span={span} color={index < repIndex ? color : colors.raised} />
      ))}
      {isRepUnderway(workout) && (
        <SweepingArc
          key={repIndex}
          span={spans[repIndex]}
          color={color}
          workout={workout}
          startFill={0}
          endFill={1}
        />
      )}
    </>
  );
}

function isRepUnderway({ phase, pause }: WorkoutState): boolean {
  return (pause?.phase ?? phase) === 'work';
}
