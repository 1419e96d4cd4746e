import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { colors } from '../../src/theme';

const HEIGHT = 64;
const INSET = 6;

/** A line through two or more evenly spaced values. Decorative: the text beside it says the same. */
export function TrendChart({ values }: { values: readonly number[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  const points = values.map((value, index) => ({
    x: INSET + (index / (values.length - 1)) * (width - 2 * INSET),
    y: INSET + (span === 0 ? 0.5 : 1 - (value - minimum) / span) * (HEIGHT - 3 * INSET),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={`${INSET},${HEIGHT} ${line} ${width - INSET},${HEIGHT}`}
            fill={colors.primary}
            fillOpacity={0.12}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(({ x, y }, index) => {
            const isLast = index === points.length - 1;
            return (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={isLast ? 5 : 2.5}
                fill={isLast ? colors.text : colors.primary}
              />
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
