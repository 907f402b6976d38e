import { linkInBusiness, type AppNotification } from '@rigyard/core';
import type { ReactElement } from 'react';
import { unreadWords } from '@/components/notifications/kinds';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { toast, YardButton, YardList, YardScreen } from '@/components/ui';
import { useMarkRead, useNotifications } from '@/hooks/notifications';
import { addressIn, router } from '@/lib/navigation';
import { toFailure } from '@/lib/server/failure';

export default function NotificationsScreen(): ReactElement {
  const notifications = useNotifications();
  const markRead = useMarkRead();
  const unread = notifications.first?.unread ?? 0;

  function open({ id, link, businessId, read }: AppNotification): void {
    // Offline it still opens, and stays new.
    if (!read) markRead.run({ id }).catch(() => {});
    router.push(addressIn(linkInBusiness(link, businessId)));
  }

  return (
    <YardScreen
      narrow
      scroll={false}
      eyebrow={unreadWords(unread)}
      title="Notifications"
      actions={
        unread > 0 && (
          <YardButton
            small
            variant="outline"
            label="Mark all read"
            onPress={() => markRead.run({}).catch((error) => toast(toFailure(error).message))}
          />
        )
      }
    >
      <YardList
        list={notifications}
        renderItem={(item) => <NotificationRow notification={item} onPress={() => open(item)} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Rentals, invoices, payments and work show up here. Choose which in Settings.',
        }}
      />
    </YardScreen>
  );
}
