// Builds the keyframes of the three common loop shapes: repetition, hold and alternation.
import type { Keyframe, PartialPose, Rotation } from '../motion/motionFormat';
import { mirrorArm, mirrorLeg, mirrorVector } from '../motion/timeline';

/** Loop fraction that a hold spends on entering its pose, and again on leaving it. */
const HOLD_TRANSITION_TIME = 0.18;
/** Relative duration of a path's first and last segments, which accelerate and decelerate. */
const END_SEGMENT_WEIGHT = 1.5;

/** Moves through `poses` and back again, stopping only at the first and the last. */
export function createRepetition(...poses: PartialPose[]): Keyframe[] {
  return [...createPath(poses, 0, 0.5), ...createPath([...poses].reverse(), 0.5, 1)];
}

/** Moves through `poses`, holds the last for one breath and returns. */
export function createHold(...poses: PartialPose[]): Keyframe[] {
  const heldPose = poses[poses.length - 1];
  return [
    ...createPath(poses, 0, HOLD_TRANSITION_TIME),
    { ...heldPose, time: HOLD_TRANSITION_TIME },
    { ...heldPose, time: 0.5, breath: 1 },
    ...createPath([...poses].reverse(), 1 - HOLD_TRANSITION_TIME, 1),
  ];
}

/** Plays `keyframes` in the first half of the loop and their mirror image in the second. */
export function alternateSides(keyframes: readonly Keyframe[]): Keyframe[] {
  return [
    ...keyframes.map((keyframe) => ({ ...keyframe, time: keyframe.time / 2 })),
    ...keyframes.map((keyframe) => ({ ...mirrorPose(keyframe), time: 0.5 + keyframe.time / 2 })),
  ];
}

/** Exchanges left and right. The motion's `base` must be symmetric. */
export function mirrorPose<Pose extends PartialPose>(pose: Pose): Pose {
  const { rootPosition, rootRotation, spine, head } = pose;
  return {
    ...pose,
    ...(rootPosition && { rootPosition: mirrorVector(rootPosition) }),
    ...(rootRotation && { rootRotation: mirrorRotation(rootRotation) }),
    ...(spine && { spine: mirrorRotation(spine) }),
    ...(head && { head: mirrorRotation(head) }),
    leftArm: mirrorArm(pose.rightArm),
    rightArm: mirrorArm(pose.leftArm),
    leftLeg: mirrorLeg(pose.rightLeg),
    rightLeg: mirrorLeg(pose.leftLeg),
  };
}

function mirrorRotation([pitch, yaw, roll]: Rotation): Rotation {
  return [pitch, -yaw, -roll];
}

/** Keyframes for every pose but the last, which the caller places at `endTime`. */
export function createPath(poses: PartialPose[], startTime: number, endTime: number): Keyframe[] {
  const segmentCount = poses.length - 1;
  const totalWeight = 2 * END_SEGMENT_WEIGHT + segmentCount - 2;
  return poses.slice(0, -1).map((pose, index) => {
    const elapsedWeight = index === 0 ? 0 : END_SEGMENT_WEIGHT + index - 1;
    const time = startTime + ((endTime - startTime) * elapsedWeight) / totalWeight;
    return { ...pose, time };
  });
}
