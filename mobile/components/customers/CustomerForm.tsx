import {
  CreateCustomerRequest,
  DEFAULT_DAYS_TO_PAY,
  QUANTITY_DECIMALS,
  type Customer,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import {
  useRequestForm,
  YardDecimalField,
  YardForm,
  YardSubmit,
  YardTextField,
  YardWholeField,
} from '@/components/form';
import { YardScreen, YardSection } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';

/** Someone else's details, so the device must not offer the person's own. */
export function ContactFields({ children }: { children?: ReactNode }): ReactElement {
  return (
    <>
      <YardTextField name="name" label="Name" kind="name" autoComplete="off" />
      <YardTextField
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        placeholder="Optional"
      />
      {children}
      <YardTextField
        name="email"
        label="Email"
        kind="email"
        autoComplete="off"
        placeholder="Optional"
      />
      <YardTextField
        multiline
        name="address"
        label="Address"
        autoComplete="off"
        placeholder="Optional"
      />
    </>
  );
}

interface Props {
  /** Absent for a new customer. */
  customer?: Customer;
  onSave: (request: CreateCustomerRequest) => Promise<void>;
  /** Shown under the name and phone. */
  children: ReactNode;
}

export function CustomerForm({ customer, onSave, children }: Props): ReactElement {
  const { business } = useBusiness();
  const form = useRequestForm({ model: CreateCustomerRequest, values: customer, onSubmit: onSave });
  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        back={customer ? `/customers/${customer.id}` : '/customers'}
        eyebrow="Customers"
        title={customer ? 'Edit customer' : 'New customer'}
        footer={<YardSubmit label="Save" />}
      >
        <ContactFields>{children}</ContactFields>
        <YardTextField
          name="contactName"
          label="Contact person"
          kind="name"
          placeholder="Optional"
        />
        <YardSection title="Terms">
          <YardWholeField
            name="daysToPay"
            label="Days to pay"
            placeholder={`${DEFAULT_DAYS_TO_PAY}, as usual`}
          />
          <YardDecimalField
            name="taxRatePct"
            label="Own tax rate"
            unit="%"
            decimals={QUANTITY_DECIMALS}
            placeholder={`${business?.taxRatePct}, as usual`}
            hint="0 if they are exempt. Existing hires and invoices keep their rate."
          />
          <YardTextField name="taxNumber" label="Tax number" kind="code" placeholder="Optional" />
          <YardTextField
            multiline
            name="notes"
            label="Private notes"
            placeholder="The customer never sees these"
          />
        </YardSection>
      </YardScreen>
    </YardForm>
  );
}
