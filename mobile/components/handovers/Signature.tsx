import { MAX_SIGNATURE_CHARACTERS, SIGNATURE_BOX } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Path, Svg } from '@/lib/device/svg';

const { width, height } = SIGNATURE_BOX;

export function Signature({ path }: { path: string }): ReactElement {
  return (
    <View
      role="img"
      aria-label="Signature"
      style={{ aspectRatio: width / height, pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={COLORS.ink}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface PadProps {
  path: string;
  onChange: (change: (path: string) => string) => void;
}

/** Keep it out of anything that scrolls, which would take an upward stroke for its own. */
export function SignaturePad({ path, onChange }: PadProps): ReactElement {
  const [scale, setScale] = useState(1);
  const within = (place: number, most: number): number =>
    Math.round(Math.min(Math.max(place * scale, 0), most));
  const pointOf = ({ nativeEvent }: GestureResponderEvent): string =>
    `${within(nativeEvent.locationX, width)} ${within(nativeEvent.locationY, height)}`;
  const draw = (step: string): void =>
    onChange((drawn) =>
      drawn.endsWith(step) || drawn.length + step.length > MAX_SIGNATURE_CHARACTERS
        ? drawn
        : drawn + step,
    );
  return (
    <View
      className="rounded-card border border-outline bg-card web:touch-none web:select-none"
      onLayout={({ nativeEvent }) => setScale(width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => draw(`M${pointOf(event)}L${pointOf(event)}`)}
      onResponderMove={(event) => draw(`L${pointOf(event)}`)}
    >
      <Signature path={path} />
    </View>
  );
}
