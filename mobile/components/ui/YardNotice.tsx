import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { YardLink, type Action } from './YardButton';
import { washOf } from './YardChip';
import { YardIcon, type IconName } from './YardIcon';
import { YardText } from './YardText';

const ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle',
  blue: 'information-circle',
  grey: 'information-circle',
  amber: 'warning',
  red: 'alert-circle',
};

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
}

export function YardNotice({ tone = 'grey', title, message, action }: Props): ReactElement {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row gap-3 rounded-control px-4 py-3"
      style={{ backgroundColor: washOf(tone) }}
    >
      <YardIcon name={ICONS[tone]} color={tone} />
      <View className="flex-1 gap-0.5">
        {!!title && <YardText variant="strong">{title}</YardText>}
        <YardText>{message}</YardText>
        {action && <YardLink {...action} className="-mb-2 self-start" />}
      </View>
    </View>
  );
}
