import type { PartialPose } from '../../scripts/art/motion/motionFormat';
import { samplePose } from '../../scripts/art/motion/timeline';
import { alternateSides, createHold, createRepetition } from '../../scripts/art/motions/sequences';

const UPRIGHT: PartialPose = { rootRotation: [0, 0, 0] };
const LEANING: PartialPose = { rootRotation: [30, 0, 0] };
const FOLDED: PartialPose = { rootRotation: [90, 0, 0] };

test('a repetition returns along the path that it came by', () => {
  const motion = { base: {}, keyframes: createRepetition(UPRIGHT, LEANING, FOLDED) };
  const getPitch = (time: number): number => samplePose(motion, time).trunk.rootRotation[0];

  expect(getPitch(0.5)).toBe(90);
  for (const time of [0.1, 0.25, 0.4]) expect(getPitch(1 - time)).toBeCloseTo(getPitch(time));
});

test('a hold keeps its pose while the figure inhales', () => {
  const motion = { base: {}, keyframes: createHold(UPRIGHT, FOLDED) };
  const [exhaled, inhaled] = [0.3, 0.5].map((time) => samplePose(motion, time).trunk);

  expect([exhaled.rootRotation[0], inhaled.rootRotation[0]]).toEqual([90, 90]);
  expect(inhaled.breath).toBeGreaterThan(exhaled.breath);
});

test('an alternation repeats the first half on the other side', () => {
  const keyframes = alternateSides([
    { time: 0, spine: [10, 40, 0], leftLeg: { position: [0.1, 0.3, 0.4], foot: [20, 5, 0] } },
  ]);
  const [first, second] = [0, 0.5].map((time) => samplePose({ base: {}, keyframes }, time));

  expect(second.trunk.spine[1]).toBe(-40);
  expect(second.rightLeg.position).toEqual(first.leftLeg.position);
  expect(second.leftLeg.position).toEqual(first.rightLeg.position);
});
