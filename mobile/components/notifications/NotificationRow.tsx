import { formatInstant, type AppNotification } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardChip, YardIcon, YardText } from '@/components/ui';
import { deviceTimeZone } from '@/lib/device/locale';
import { KINDS } from './kinds';

interface Props {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props): ReactElement {
  const { kind, title, body, businessName, read, createdAt } = notification;
  const color = read ? 'muted' : 'ink';
  return (
    <YardCard onPress={onPress} className="flex-row gap-3 p-4">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-raised">
        <YardIcon name={KINDS[kind].icon} size={18} color={color} />
      </View>
      <View className="flex-1 gap-1">
        {!!businessName && (
          <YardText variant="label" color="faint" numberOfLines={1}>
            {businessName}
          </YardText>
        )}
        <YardText variant="strong" color={color}>
          {title}
        </YardText>
        <YardText color="muted">{body}</YardText>
        <View className="flex-row items-center justify-between gap-3">
          <YardText variant="caption" color="faint">
            {formatInstant(createdAt, deviceTimeZone())}
          </YardText>
          {!read && <YardChip tone="blue" label="New" />}
        </View>
      </View>
    </YardCard>
  );
}
