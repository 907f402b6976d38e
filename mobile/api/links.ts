import type {
  CustomerReminders,
  LinkRequest,
  MailInvoiceRequest,
  MailRun,
  OverdueCustomer,
  Page,
  PageQuery,
  ReminderSchedule,
  SharedLink,
  Sharing,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';
import { customerPath } from './customers';

/** A customer stands for their statement. */
export interface Shareable {
  kind: 'invoice' | 'customer';
  id: string;
}

export interface Mailable {
  kind: Shareable['kind'] | 'receipt';
  id: string;
  /** For an invoice: a reminder of it, or the receipt or credit note at that place in its history. */
  isReminder?: boolean;
  position?: number;
}

const pathOf = ({ kind, id }: Mailable): string => `/${kind}s/${encodeURIComponent(id)}`;

export const getSharing = (record: Shareable): Promise<Sharing> =>
  api.get(`${pathOf(record)}/mail`);

export const createLink = (record: Shareable, request: LinkRequest): WriteRequest<SharedLink> =>
  write.post(`${pathOf(record)}/link`, request);

export const revokeLinks = (record: Shareable): WriteRequest =>
  write.delete(`${pathOf(record)}/link`);

export const mail = (record: Mailable, request: MailInvoiceRequest): WriteRequest =>
  write.post(`${pathOf(record)}/${record.isReminder ? 'remind' : 'mail'}`, {
    ...request,
    position: record.position,
  });

export const listOverdue = (businessId: string, query: PageQuery): Promise<Page<OverdueCustomer>> =>
  api.get(`/businesses/${businessId}/overdue-customers`, query);

export const remind = (businessId: string, customerIds: string[]): WriteRequest<MailRun> =>
  write.post(`/businesses/${businessId}/remind`, { customerIds });

export const mailStatements = (businessId: string): WriteRequest<MailRun> =>
  write.post(`/businesses/${businessId}/mail-statements`);

export const getSchedule = (businessId: string): Promise<ReminderSchedule> =>
  api.get(`/businesses/${businessId}/reminders`);

export const setSchedule = (
  businessId: string,
  schedule: ReminderSchedule,
): WriteRequest<ReminderSchedule> => write.put(`/businesses/${businessId}/reminders`, schedule);

export const getCustomerReminders = (id: string): Promise<CustomerReminders> =>
  api.get(`${customerPath(id)}/reminders`);

export const setCustomerReminders = (
  id: string,
  choice: CustomerReminders,
): WriteRequest<CustomerReminders> => write.put(`${customerPath(id)}/reminders`, choice);
