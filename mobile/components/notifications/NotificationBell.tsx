import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardDot, YardIconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications';
import { openSection } from '@/lib/navigation';
import { unreadWords } from './kinds';

export function NotificationBell(): ReactElement {
  const unread = useUnreadCount();
  return (
    <View>
      <YardIconButton
        icon={unread > 0 ? 'notifications' : 'notifications-outline'}
        label={`Notifications: ${unreadWords(unread)}`}
        onPress={() => openSection('/notifications')}
      />
      {unread > 0 && (
        <View className="pointer-events-none absolute right-0.5 top-0.5 scale-150">
          <YardDot tone="blue" />
        </View>
      )}
    </View>
  );
}
