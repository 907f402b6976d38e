import { formatPin, type Pin } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, FONTS } from '@/constants/theme';
import { usePlaceMap } from '@/hooks/places';
import { Circle, G, Path, Svg, Text } from '@/lib/device/svg';

const LETTERING = { fill: COLORS.muted, fontFamily: FONTS.regular, fontSize: 11 };

/** Draws nothing until the outlines have been fetched once. */
export function PinMap({ pin }: { pin: Pin }): ReactElement | null {
  const map = usePlaceMap(pin);
  if (!map) return null;
  const { width, height, land, towns, scale } = map;
  const centre = { cx: width / 2, cy: height / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label={`Map around ${formatPin(pin)}`}
      className="w-full bg-canvas"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {land !== '' && (
          <Path d={land} fill={COLORS.line} stroke={COLORS.outline} strokeWidth={0.6} />
        )}
        {towns.map(({ name, x, y }) => (
          <G key={`${x} ${y}`}>
            <Circle cx={x} cy={y} r={1.8} fill={COLORS.muted} />
            <Text x={x + 6} y={y + 4} {...LETTERING}>
              {name}
            </Text>
          </G>
        ))}
        <Circle {...centre} r={13} fill={COLORS.ink} fillOpacity={0.18} />
        <Circle {...centre} r={5.5} fill={COLORS.ink} stroke={COLORS.canvas} strokeWidth={1.5} />
        <Path d={`M16 ${height - 16}v4h${scale.length}v-4`} fill="none" stroke={COLORS.muted} />
        <Text x={22 + scale.length} y={height - 11} {...LETTERING} fontSize={9}>
          {`${scale.kilometres} km`}
        </Text>
        <Text x={width - 14} y={height - 11} textAnchor="end" {...LETTERING} fontSize={8}>
          Natural Earth · GeoNames (CC BY)
        </Text>
      </Svg>
    </View>
  );
}
