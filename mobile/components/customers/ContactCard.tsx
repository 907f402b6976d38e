import { countOf, DEFAULT_DAYS_TO_PAY, type Business, type Customer } from '@rigyard/core';
import type { ReactElement } from 'react';
import { toast, YardCard, YardRow, YardSection, YardText, YardValueRow } from '@/components/ui';
import { call, writeTo } from '@/lib/device/contact';

/** What each card of a customer's page is given. */
export interface CustomerProps {
  customer: Customer;
  business: Business;
}

export function ContactCard({ customer }: CustomerProps): ReactElement {
  const { contactName, phone, email, address, accountName } = customer;
  const ring = (): void => void call(phone).catch(() => toast('This device cannot make calls'));
  const mail = (): void => void writeTo(email).catch(() => toast('This device has no mail app'));
  return (
    <YardSection title="Contact">
      <YardCard className="gap-2">
        {!!contactName && <YardRow plain icon="person-outline" title={contactName} />}
        {!!phone && (
          <YardRow plain icon="call-outline" title={phone} subtitle="Call" onPress={ring} />
        )}
        {!!email && (
          <YardRow plain icon="mail-outline" title={email} subtitle="Write" onPress={mail} />
        )}
        {accountName && (
          <YardRow
            plain
            icon="link-outline"
            title={accountName}
            subtitle="This account sees their invoices"
          />
        )}
        {!!address && (
          <YardText selectable color="muted">
            {address}
          </YardText>
        )}
        {!phone && !email && <YardText variant="caption">No phone or email yet.</YardText>}
      </YardCard>
    </YardSection>
  );
}

export function TermsCard({ customer, business }: CustomerProps): ReactElement {
  const { daysToPay, taxRatePct, taxNumber, notes } = customer;
  return (
    <YardSection title="Terms">
      <YardCard>
        <YardValueRow
          label="Pays within"
          value={countOf(daysToPay ?? DEFAULT_DAYS_TO_PAY, 'day')}
        />
        <YardValueRow
          label="Tax"
          value={taxRatePct === 0 ? 'Exempt' : `${taxRatePct ?? business.taxRatePct}%`}
        />
        {!!taxNumber && <YardValueRow label="Tax number" value={taxNumber} />}
      </YardCard>
      {!!notes && (
        <YardCard className="gap-1">
          <YardText variant="label">Private notes</YardText>
          <YardText selectable>{notes}</YardText>
        </YardCard>
      )}
    </YardSection>
  );
}
