import { describePeriod, XERO_DEFAULTS, XeroQuery, type PeriodQuery } from '@rigyard/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  useRequestForm,
  YardForm,
  YardSelectField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { YardGrid, YardText } from '@/components/ui';
import { lastXeroChoices, saveXeroInvoices, type XeroChoices } from '@/lib/money/exports';

interface Props {
  businessId: string;
  period: PeriodQuery;
  onDone: () => void;
}

const DATE_ORDERS = [
  { value: 'day_first', label: 'Day first: 31/12/2026' },
  { value: 'month_first', label: 'Month first: 12/31/2026' },
];

function XeroForm({
  businessId,
  period,
  last,
  onDone,
}: Props & { last: XeroChoices }): ReactElement {
  const form = useRequestForm({
    model: XeroQuery,
    values: { ...XERO_DEFAULTS, ...last },
    onSubmit: (choices) => saveXeroInvoices(businessId, { ...choices, ...period }).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        {`${describePeriod(period)}: a row for each invoice line. Enter credit notes, payments and later voids in Xero yourself. Codes and tax names must be those of your Xero.`}
      </YardText>
      <YardSelectField name="dates" label="Dates in your Xero" options={DATE_ORDERS} />
      <YardGrid minWidth={140}>
        <YardTextField name="hireCode" label="Hire code" />
        <YardTextField name="labourCode" label="Labour code" placeholder="As hire" />
        <YardTextField name="partsCode" label="Parts code" placeholder="As hire" />
        <YardTextField name="otherCode" label="Other code" placeholder="As hire" />
      </YardGrid>
      <YardTextField
        name="taxType"
        label="Tax name"
        hint="With several rates, write {rate} where the number goes."
      />
      <YardTextField name="noTaxType" label="Tax name at 0%" />
      <YardSubmit label="Export for Xero" />
    </YardForm>
  );
}

export function XeroSheet(props: Props): ReactElement | undefined {
  const [last, setLast] = useState<XeroChoices>();
  useEffect(() => void lastXeroChoices(props.businessId).then(setLast), [props.businessId]);
  return last && <XeroForm {...props} last={last} />;
}
