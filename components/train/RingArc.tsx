import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { getRemainingMs, type WorkoutState } from '../../src/domain/workout/workoutState';
import { useAppStores } from '../../src/hooks/useAppStores';

// The ring is drawn in a 100 × 100 view box.
export const RING_STROKE_WIDTH = 4.6;
export const RING_RADIUS = 50 - RING_STROKE_WIDTH / 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Both ends are fractions of a turn, clockwise from the top. */
export interface ArcSpan {
  start: number;
  end: number;
}

interface RingArcProps {
  span: ArcSpan;
  color: string;
}

export function RingArc({ span, color }: RingArcProps): ReactNode {
  return <Path d={createArcPath(span)} stroke={color} />;
}

interface SweepingArcProps extends RingArcProps {
  workout: WorkoutState;
  /** The filled share of `span` at the start and at the end of the workout's interval. */
  startFill: number;
  endFill: number;
}

/** Follows the running interval on the UI thread. Under Reduce Motion it moves once per render. */
export function SweepingArc({
  span,
  color,
  workout,
  startFill,
  endFill,
}: SweepingArcProps): ReactNode {
  const { clock } = useAppStores().services;
  const isMotionReduced = useReducedMotion();
  const fill = useSharedValue(startFill);
  const length = (span.end - span.start) * 2 * Math.PI * RING_RADIUS;

  useEffect(() => {
    const remainingMs = getRemainingMs(workout, clock.getMonotonicMs());
    const remainingShare = remainingMs / (workout.interval.endMs - workout.interval.startMs);
    fill.set(endFill + (startFill - endFill) * remainingShare);
    if (workout.phase === 'paused' || isMotionReduced) return;
    fill.set(withTiming(endFill, { duration: remainingMs, easing: Easing.linear }));
  });

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fill.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: fill.get() > 0 ? 1 : 0,
  }));

  return (
    <AnimatedPath
      d={createArcPath(span)}
      stroke={color}
      strokeDasharray={[length, length * 2]}
      animatedProps={animatedProps}
    />
  );
}

/** Draws two halves, since one SVG arc cannot be a full circle. */
function createArcPath({ start, end }: ArcSpan): string {
  const arcTo = `A ${RING_RADIUS} ${RING_RADIUS} 0 0 1`;
  return `M ${formatPoint(start)} ${arcTo} ${formatPoint((start + end) / 2)} ${arcTo} ${formatPoint(end)}`;
}

function formatPoint(turn: number): string {
  const angle = turn * 2 * Math.PI;
  return `${(50 + RING_RADIUS * Math.sin(angle)).toFixed(3)} ${(50 - RING_RADIUS * Math.cos(angle)).toFixed(3)}`;
}
