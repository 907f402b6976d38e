import { MAX_UNREAD_COUNT, type NotificationKind, type Permission } from '@rigyard/core';
import type { IconName } from '@/components/ui';

interface Kind {
  label: string;
  hint: string;
  icon: IconName;
  /** Without it, in any business, someone never gets this kind. */
  needs?: Permission;
}

export const KINDS: Record<NotificationKind, Kind> = {
  rental: { label: 'Rentals', hint: 'Requests and decisions', icon: 'calendar-outline' },
  invoice: { label: 'Invoices', hint: 'An invoice sent to you', icon: 'document-text-outline' },
  payment: { label: 'Payments', hint: 'Money in and money back', icon: 'card-outline' },
  workOrder: {
    label: 'Work orders',
    hint: 'Assigned, changed, completed or cancelled',
    icon: 'clipboard-outline',
    needs: 'workOrders.viewAssigned',
  },
  rating: { label: 'Ratings', hint: 'Ratings and replies, new or changed', icon: 'star-outline' },
  maintenance: {
    label: 'Maintenance',
    hint: 'A machine comes due',
    icon: 'construct-outline',
    needs: 'machines.manage',
  },
};

export const unreadWords = (unread: number): string =>
  unread ? `${unread}${unread < MAX_UNREAD_COUNT ? '' : '+'} new` : 'Nothing new';
