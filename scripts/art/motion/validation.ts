// Checks on the skeleton over a whole loop. Each returns one message per fault.
import { Vector3 } from 'three';
import { type Bone, getHandPoint, JOINTS, SIDES } from '../figure/skeleton';
import type { Motion } from './motionFormat';
import { getPosedPoint, type LimbName, type PosedSkeleton, solvePose } from './posing';
import { samplePose } from './timeline';

const SAMPLE_COUNT = 96;
const REACH_TOLERANCE = 0.012;
const SLIDE_TOLERANCE = 0.025;
/** The last step of a loop may exceed the largest other step by this factor. */
const CLOSING_STEP_RATIO = 1.5;
const CLOSING_STEP_TOLERANCE = 0.005;

const LIMB_NAMES: readonly LimbName[] = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'];

interface Contact {
  bone: Bone;
  /** Bind positions. The contact holds while any one of them stays put, which allows a pivot. */
  points: Vector3[];
  /** A point below this height touches the floor. */
  maximumHeight: number;
}

const CONTACTS: readonly Contact[] = [
  {
    bone: 'foot',
    points: [JOINTS.ballOfFoot, new Vector3(JOINTS.ankle.x, JOINTS.ballOfFoot.y, -0.05)],
    maximumHeight: JOINTS.ballOfFoot.y + 0.002,
  },
  { bone: 'hand', points: [JOINTS.wrist, getHandPoint(0.09)], maximumHeight: 0.032 },
];

export const TRACKED_JOINTS = [
  { name: 'shoulder', bone: 'upperArm', point: JOINTS.shoulder },
  { name: 'elbow', bone: 'forearm', point: JOINTS.elbow },
  { name: 'wrist', bone: 'hand', point: JOINTS.wrist },
  { name: 'hip', bone: 'thigh', point: JOINTS.hip },
  { name: 'knee', bone: 'shin', point: JOINTS.knee },
  { name: 'ankle', bone: 'foot', point: JOINTS.ankle },
] as const;

export function findMotionFaults(motion: Motion): string[] {
  const skeletons = Array.from({ length: SAMPLE_COUNT }, (_, i) =>
    solvePose(samplePose(motion, i / SAMPLE_COUNT)),
  );
  const travelPerSample = ((motion.travelSpeed ?? 0) * motion.durationSeconds) / SAMPLE_COUNT;
  return [
    ...findUnreachableTargets(skeletons),
    ...findSlidingContacts(skeletons, travelPerSample),
    ...findOpenLoop(skeletons),
  ];
}

export function describeDistance(distance: number, time: number): string {
  return `${distance.toFixed(3)} m at time ${time.toFixed(2)}`;
}

function findUnreachableTargets(skeletons: PosedSkeleton[]): string[] {
  return LIMB_NAMES.flatMap((limb) => {
    const errors = skeletons.map(({ reachErrors }) => reachErrors[limb]);
    // NaN, from a degenerate elbow or palm direction, also fails this comparison.
    const largest = Math.max(...errors);
    if (largest <= REACH_TOLERANCE) return [];
    const time = errors.indexOf(largest) / SAMPLE_COUNT;
    return [`${limb} misses its target by ${describeDistance(largest, time)}`];
  });
}

function findSlidingContacts(skeletons: PosedSkeleton[], travelPerSample: number): string[] {
  return SIDES.flatMap((side) =>
    CONTACTS.flatMap(({ bone, points, maximumHeight }) => {
      const samples = skeletons.map((skeleton) =>
        points.map((point) => getPosedPoint(skeleton, bone, side, point)),
      );
      let slide = 0;
      for (const [i, positions] of samples.entries()) {
        const steps = positions.flatMap((start, pointIndex) => {
          const end = samples[(i + 1) % SAMPLE_COUNT][pointIndex];
          if (Math.max(start.y, end.y) > maximumHeight) return [];
          return [Math.hypot(end.x - start.x, end.z - start.z + travelPerSample)];
        });
        slide = steps.length > 0 ? slide + Math.min(...steps) : 0;
        if (slide > SLIDE_TOLERANCE) {
          return [
            `${side} ${bone} slides on the floor by ${describeDistance(slide, i / SAMPLE_COUNT)}`,
          ];
        }
      }
      return [];
    }),
  );
}

/** The timeline always returns to its first keyframe, so an open loop shows as a final jump. */
function findOpenLoop(skeletons: PosedSkeleton[]): string[] {
  const samples = skeletons.map((skeleton) =>
    SIDES.flatMap((side) =>
      TRACKED_JOINTS.map(({ bone, point }) => getPosedPoint(skeleton, bone, side, point)),
    ),
  );
  const steps = samples.map((joints, i) =>
    Math.max(...joints.map((joint, j) => joint.distanceTo(samples[(i + 1) % SAMPLE_COUNT][j]))),
  );
  const closingStep = steps[SAMPLE_COUNT - 1];
  const limit = CLOSING_STEP_RATIO * Math.max(...steps.slice(0, -1)) + CLOSING_STEP_TOLERANCE;
  return closingStep > limit
    ? [`the loop does not close: a joint jumps by ${describeDistance(closingStep, 1)}`]
    : [];
}
