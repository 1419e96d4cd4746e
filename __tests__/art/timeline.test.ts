import fc from 'fast-check';
import { JOINTS } from '../../scripts/art/figure/skeleton';
import { createCurve } from '../../scripts/art/motion/interpolation';
import type { Keyframe } from '../../scripts/art/motion/motionFormat';
import { getPosedPoint, solvePose } from '../../scripts/art/motion/posing';
import { samplePose } from '../../scripts/art/motion/timeline';

describe('createCurve', () => {
  it('never overshoots the two keyframes around the time', () => {
    const value = fc.integer({ min: -100, max: 100 });
    const time = fc.double({ min: 0.2, max: 0.7, noNaN: true });
    fc.assert(
      fc.property(fc.tuple(value, value, value, value), time, (values, sampleTime) => {
        const result = createCurve([0, 0.2, 0.7, 0.8], sampleTime)(values);
        expect(result).toBeGreaterThanOrEqual(Math.min(values[1], values[2]) - 1e-9);
        expect(result).toBeLessThanOrEqual(Math.max(values[1], values[2]) + 1e-9);
      }),
      { seed: 1 },
    );
  });
});

describe('samplePose', () => {
  it('moves a wrist continuously through a change of anchor', () => {
    const keyframes: Keyframe[] = [
      { time: 0, rightArm: { anchor: 'joints', elbowFlexion: 90 } },
      { time: 0.5, rightArm: { anchor: 'world', position: [-0.4, 1.5, 0.3] } },
    ];
    const wrists = Array.from({ length: 100 }, (_, i) =>
      getPosedPoint(
        solvePose(samplePose({ base: {}, keyframes }, i / 100)),
        'hand',
        'right',
        JOINTS.wrist,
      ),
    );
    const steps = wrists.map((wrist, i) => wrist.distanceTo(wrists[(i + 1) % wrists.length]));
    expect(Math.max(...steps)).toBeLessThan(0.02);
    expect(wrists[50].y).toBeCloseTo(1.5);
  });

  it('rejects keyframe times that do not ascend', () => {
    const keyframes = [{ time: 0 }, { time: 0.6 }, { time: 0.4 }];
    expect(() => samplePose({ base: {}, keyframes }, 0)).toThrow('must ascend');
  });
});
