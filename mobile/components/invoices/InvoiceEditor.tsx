import {
  chosenCustomerOf,
  countOf,
  CreateInvoiceRequest,
  DEFAULT_DAYS_TO_PAY,
  QUANTITY_DECIMALS,
  type Business,
  type Customer,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardDecimalField,
  YardForm,
  YardLinesField,
  YardSubmit,
  YardTextField,
  type RequestForm,
} from '@/components/form';
import { YardScreen, YardSection, YardValueRow } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import type { Href } from '@/lib/navigation';
import { addressedTo, CustomerFields } from './CustomerFields';
import { LineKindField } from './LineKindField';

const NEW_LINE = { kind: 'charge' };

const kindField = (path: string): ReactElement => <LineKindField path={path} />;

/** Watches the tax rate by itself, so that typing it draws only the totals again. */
function Lines({
  form,
  currency,
}: {
  form: RequestForm<CreateInvoiceRequest>;
  currency: string;
}): ReactElement {
  return (
    <YardLinesField
      name="lines"
      currency={currency}
      taxRatePct={useFieldValue(form, 'taxRatePct')}
      newLine={NEW_LINE}
      extra={kindField}
      takesDiscounts
    />
  );
}

interface Props {
  business: Pick<Business, 'id' | 'currency' | 'taxRatePct'>;
  /** Absent for a new invoice. */
  draft?: Invoice;
  /** Whom a new invoice starts with. */
  customer?: Customer;
  onSave: (request: CreateInvoiceRequest) => Promise<void>;
  children?: ReactNode;
}

export function InvoiceEditor({
  business,
  draft,
  customer,
  onSave,
  children,
}: Props): ReactElement {
  const keepsCustomer = draft?.sourceType === 'rental';
  const { customerName, customerDetails, dueDate, note } = draft ?? {};
  const form = useRequestForm({
    model: CreateInvoiceRequest,
    values: {
      ...(!keepsCustomer && { customerName, customerId: draft && chosenCustomerOf(draft) }),
      customerDetails,
      dueDate,
      note,
      taxRatePct: business.taxRatePct,
      ...(customer && addressedTo(customer)),
      lines: draft?.lines ?? [{ ...NEW_LINE, description: '', qty: 1, unitPrice: null }],
    },
    check: ({ taxRatePct }) =>
      taxRatePct === undefined ? { taxRatePct: 'Enter a tax rate, or 0.' } : undefined,
    onSubmit: onSave,
  });
  const daysToPay = useCustomer(useFieldValue(form, 'customerId')).data?.daysToPay;
  const back: Href = draft ? `/invoices/${draft.id}` : '/invoices';

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        back={back}
        eyebrow={draft?.number ?? 'Invoices'}
        title={draft ? 'Edit draft' : 'New invoice'}
        footer={<YardSubmit label="Save draft" />}
      >
        <YardSection title="Customer">
          {keepsCustomer ? (
            <YardValueRow label="Renter" value={draft.customerName} />
          ) : (
            <CustomerFields businessId={business.id} />
          )}
          <YardTextField
            multiline
            name="customerDetails"
            label="Address and tax number"
            placeholder="Optional"
          />
        </YardSection>
        <Lines form={form} currency={business.currency} />
        <YardSection title="Terms">
          <YardDecimalField
            name="taxRatePct"
            label="Tax rate"
            unit="%"
            decimals={QUANTITY_DECIMALS}
          />
          <YardDateField
            clearable
            name="dueDate"
            label="Due date"
            placeholder={`${countOf(daysToPay ?? DEFAULT_DAYS_TO_PAY, 'day')} after sending`}
          />
          <YardTextField multiline name="note" label="Note" placeholder="Printed on the invoice" />
        </YardSection>
      </YardScreen>
      {children}
    </YardForm>
  );
}
