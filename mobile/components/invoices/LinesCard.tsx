import { formatMoney, invoiceSums, type Invoice } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { LineRow } from '@/components/ledger/LineRow';
import { Sums } from '@/components/ledger/Sums';
import { YardCard, YardDivider, YardLink, YardSection, YardText } from '@/components/ui';
import { InvoiceLinks } from './InvoiceLinks';

const FIRST_LINES = 10;

/** How the balance arises: each line, the tax, then what has been credited and paid. */
export function LinesCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { lines, currency, depositToSettle } = invoice;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? lines : lines.slice(0, FIRST_LINES);
  return (
    <YardSection title="Lines">
      <YardCard>
        <InvoiceLinks invoice={invoice} />
        {shown.map((line, index) => (
          <LineRow key={index} line={line} currency={currency} />
        ))}
        {lines.length === 0 && <YardText color="muted">No lines yet.</YardText>}
        {shown.length < lines.length && (
          <YardLink label={`Show all ${lines.length} lines`} onPress={() => setShowsAll(true)} />
        )}
        <YardDivider />
        <Sums rows={invoiceSums(invoice)} currency={currency} />
        {depositToSettle > 0 && (
          <YardText variant="caption">
            {`The deposit of ${formatMoney(depositToSettle, currency)} is billed like any line. ` +
              'What goes back is credited, with its tax, when the deposit is settled.'}
          </YardText>
        )}
      </YardCard>
    </YardSection>
  );
}
