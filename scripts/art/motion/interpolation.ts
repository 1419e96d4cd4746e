// Interpolation of nested numbers between two keyframes.

/** The two keyframes around a time, with one neighbour on each side. */
export type KeyframeWindow<Value> = readonly [
  previous: Value,
  start: Value,
  end: Value,
  next: Value,
];

/** Returns the value of one number at a fixed time. */
export type Curve = (values: KeyframeWindow<number>) => number;

export function mapWindow<Input, Output>(
  [previous, start, end, next]: KeyframeWindow<Input>,
  convert: (value: Input) => Output,
): KeyframeWindow<Output> {
  return [convert(previous), convert(start), convert(end), convert(next)];
}

/** Without `easing`, the curve is a monotone cubic, which never overshoots a keyframe. */
export function createCurve(times: KeyframeWindow<number>, time: number, easing?: 'linear'): Curve {
  const duration = times[2] - times[1];
  const fraction = (time - times[1]) / duration;
  if (easing === 'linear') return ([, start, end]) => start + (end - start) * fraction;
  return (values) => {
    const slopes = [0, 1, 2].map((i) => (values[i + 1] - values[i]) / (times[i + 1] - times[i]));
    const startTangent = getMonotoneTangent(slopes[0], slopes[1]) * duration;
    const endTangent = getMonotoneTangent(slopes[1], slopes[2]) * duration;
    const remainder = 1 - fraction;
    return (
      values[1] +
      (values[2] - values[1]) * fraction ** 2 * (3 - 2 * fraction) +
      fraction * remainder * (startTangent * remainder - endTangent * fraction)
    );
  };
}

/** The mean slope, limited as in Fritsch and Carlson's method. */
function getMonotoneTangent(slopeBefore: number, slopeAfter: number): number {
  if (slopeBefore * slopeAfter <= 0) return 0;
  const [before, after] = [Math.abs(slopeBefore), Math.abs(slopeAfter)];
  return Math.sign(slopeBefore) * Math.min((before + after) / 2, 3 * before, 3 * after);
}

/** Interpolates numbers recursively. Other values must be equal; `path` names them in the error. */
export function interpolateValue<Value>(
  values: KeyframeWindow<Value>,
  curve: Curve,
  path: string,
): Value {
  const [, start, end] = values;
  if (start === end) return start;
  if (typeof start === 'number') return curve(values as KeyframeWindow<number>) as Value;
  if (start && end && typeof start === 'object') {
    const result = (Array.isArray(start) ? [] : {}) as Value & object;
    for (const key in start) {
      const children = mapWindow(values as KeyframeWindow<typeof start>, (value) => value[key]);
      result[key] = interpolateValue(children, curve, `${path}.${key}`);
    }
    return result;
  }
  throw new TypeError(`${path} cannot be interpolated from ${start} to ${end}; set it in base`);
}
