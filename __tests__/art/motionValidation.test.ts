import type { Keyframe, Motion } from '../../scripts/art/motion/motionFormat';
import { findMotionFaults } from '../../scripts/art/motion/validation';

function createMotion(keyframes: Keyframe[], overrides: Partial<Motion> = {}): Motion {
  return {
    durationSeconds: 2,
    view: { yaw: 0, pitch: 0 },
    floor: 'disc',
    posterTime: 0,
    base: { rootPosition: [0, 0.85, 0] },
    keyframes,
    ...overrides,
  };
}

describe('findMotionFaults', () => {
  it('accepts a squat with planted feet', () => {
    const motion = createMotion([{ time: 0 }, { time: 0.5, rootPosition: [0, 0.5, -0.2] }]);
    expect(findMotionFaults(motion)).toEqual([]);
  });

  it('rejects a hand target beyond the length of the arm', () => {
    const motion = createMotion([
      { time: 0, leftArm: { anchor: 'world', position: [1.5, 1.4, 0] } },
    ]);
    expect(findMotionFaults(motion)).toEqual([
      expect.stringContaining('leftArm misses its target'),
    ]);
  });

  it('rejects a foot that slides on the floor', () => {
    const motion = createMotion([
      { time: 0 },
      { time: 0.5, rightLeg: { position: [-0.14, 0, 0.35] } },
    ]);
    expect(findMotionFaults(motion)).toEqual([expect.stringContaining('right foot slides')]);
  });

  it('accepts the same step when the foot lifts', () => {
    const lifted = { rightLeg: { position: [-0.14, 0.1, 0.23] } } as const;
    const motion = createMotion([
      { time: 0 },
      { time: 0.25, ...lifted },
      { time: 0.5, rightLeg: { position: [-0.14, 0, 0.35] } },
      { time: 0.75, ...lifted },
    ]);
    expect(findMotionFaults(motion)).toEqual([]);
  });

  it('accepts a foot that pivots on its ball', () => {
    const motion = createMotion([{ time: 0 }, { time: 0.5, legs: { foot: [0, 45, 0] } }]);
    expect(findMotionFaults(motion)).toEqual([]);
  });

  it('rejects feet that stay in place while the floor travels', () => {
    const motion = createMotion([{ time: 0 }], { travelSpeed: 0.5 });
    expect(findMotionFaults(motion)).toContainEqual(expect.stringContaining('left foot slides'));
  });

  it('rejects a loop that jumps back to its first pose', () => {
    const motion = createMotion([{ time: 0 }, { time: 0.99, rootPosition: [0, 0.5, -0.2] }]);
    expect(findMotionFaults(motion)).toEqual([expect.stringContaining('does not close')]);
  });
});
