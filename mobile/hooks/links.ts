import type {
  CustomerReminders,
  LinkRequest,
  MailRequest,
  MailRun,
  OverdueCustomer,
  ReminderSchedule,
  SharedLink,
  Sharing,
} from '@rigyard/core';
import * as links from '@/api/links';
import type { Mailable, Shareable } from '@/api/links';
import { VIEWS_OF } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness, useHealth } from './use-session';
import { useWrite, type Write } from './use-write';

export type { Mailable, Shareable };

const QUEUED_POLL_MS = 3000;

/** False on a server that has no way to mail. */
export function useOffersMail(): boolean {
  const delivery = useHealth()?.mail;
  return useBusiness().can('money.manage') && delivery !== 'none';
}

export const useSharing = (record: Shareable): Loaded<Sharing> =>
  useRecord(['sharing', record.id], () => links.getSharing(record), {
    pollMs: (shown) => !!shown?.items.some(({ status }) => status === 'queued') && QUEUED_POLL_MS,
  });

export const useCreateLink = (record: Shareable): Write<LinkRequest, SharedLink> =>
  useWrite({
    what: null,
    request: (request) => links.createLink(record, request),
    shown: null,
    touches: [['sharing', record.id]],
  });

export const useRevokeLinks = (record: Shareable): Write =>
  useWrite({
    what: 'Revoking the links',
    request: () => links.revokeLinks(record),
    shown: null,
    touches: VIEWS_OF.mail,
  });

export const useMail = (record: Mailable, noun: string): Write<MailRequest> =>
  useWrite({
    what: `Mailing the ${noun}`,
    request: (request) => links.mail(record, request),
    shown: null,
    touches: VIEWS_OF.mail,
  });

export const useOverdueCustomers = (businessId: string): PagedList<OverdueCustomer> =>
  usePagedList(['overdue-customers', businessId], (cursor) =>
    links.listOverdue(businessId, { cursor }),
  );

/** Reminds these customers. Without any, it mails a statement to all who owe. */
export const useMailMany = (businessId: string, customerIds?: string[]): Write<void, MailRun> =>
  useWrite({
    what: customerIds ? 'Mailing the reminders' : 'Mailing the statements',
    request: () =>
      customerIds ? links.remind(businessId, customerIds) : links.mailStatements(businessId),
    shown: null,
    touches: VIEWS_OF.mail,
  });

export const useReminderSchedule = (businessId: string): Loaded<ReminderSchedule> =>
  useRecord(['reminder-schedule', businessId], () => links.getSchedule(businessId));

export const useSetReminderSchedule = (
  businessId: string,
): Write<ReminderSchedule, ReminderSchedule> =>
  useWrite({
    what: 'Saving the reminder days',
    request: (schedule) => links.setSchedule(businessId, schedule),
    shown: null,
    touches: ['reminder-schedule'],
  });

export const useCustomerReminders = (id: string): Loaded<CustomerReminders> =>
  useRecord(['customer-reminders', id], () => links.getCustomerReminders(id));

export const useSetCustomerReminders = (id: string): Write<CustomerReminders, CustomerReminders> =>
  useWrite({
    what: null,
    request: (choice) => links.setCustomerReminders(id, choice),
    shown: null,
    touches: [['customer-reminders', id]],
  });
