import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, type Color } from '@/constants/theme';
import { Circle, Line, Polyline, Svg } from '@/lib/device/svg';
import { YardText } from './YardText';

export interface ChartPoint {
  label: string;
  value: number;
  /** The value as a person reads it. */
  text: string;
  /** Its place along a line chart, such as days since the first point. Evenly spaced without it. */
  at?: number;
}

export function YardBar({ share, color = 'ink' }: { share: number; color?: Color }): ReactElement {
  return (
    <View className="h-2 grow overflow-hidden rounded-full bg-line">
      <View
        className="h-2 rounded-full"
        style={{ width: `${Math.max(0, share) * 100}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}

/** Bars lie flat, so that long labels and large amounts stay readable on a phone. */
export function YardBarChart({
  bars,
  max,
}: {
  bars: readonly ChartPoint[];
  max?: number;
}): ReactElement {
  const longest = max ?? Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View className="gap-3">
      {bars.map(({ label, value, text }, index) => (
        <View key={index} className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <YardText variant="caption" className="shrink">
              {label}
            </YardText>
            <YardText variant="tag" tabular>
              {text}
            </YardText>
          </View>
          <YardBar share={value / longest} />
        </View>
      ))}
    </View>
  );
}

const HEIGHT = 120;
const EDGE = 6;
const MOST_DOTS = 24;

/** Spreads numbers over a length, from the least to the greatest. */
function scaleOf(values: number[], length: number): (value: number) => number {
  const least = Math.min(...values);
  const span = Math.max(...values) - least;
  return (value) => EDGE + (span === 0 ? 0.5 : (value - least) / span) * (length - 2 * EDGE);
}

export function YardLineChart({
  label,
  points,
}: {
  label: string;
  points: readonly ChartPoint[];
}): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const across = scaleOf(
    points.map(({ at }, index) => at ?? index),
    width,
  );
  const up = scaleOf(
    points.map(({ value }) => value),
    HEIGHT,
  );
  const spots = points.map(({ at, value }, index) => ({
    x: across(at ?? index),
    y: HEIGHT - up(value),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: from ${first.text} (${first.label}) to ${last.text} (${last.label})`}
      className="gap-2"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {[EDGE, HEIGHT / 2, HEIGHT - EDGE].map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={COLORS.line} />
        ))}
        <Polyline
          points={spots.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={COLORS.ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {(spots.length > MOST_DOTS ? spots.slice(-1) : spots).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={COLORS.ink} />
        ))}
      </Svg>
      <View className="flex-row justify-between">
        {[first, last].map((end, index) => (
          <View key={index} className={index === 0 ? 'items-start' : 'items-end'}>
            <YardText variant="tag" tabular>
              {end.text}
            </YardText>
            <YardText variant="caption">{end.label}</YardText>
          </View>
        ))}
      </View>
    </View>
  );
}
