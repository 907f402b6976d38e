import {
  dayIn,
  formatDay,
  formatInstant,
  formatMoney,
  heldLabel,
  joined,
  PAYMENT_METHOD_LABELS,
  shortSeal,
  type HeldRecord,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardCard, YardLink, YardSection, YardText, YardTimeline } from '@/components/ui';
import type { CheckedHeld } from '@/hooks/held';

const FIRST_SHOWN = 30;

function detailOf(record: HeldRecord, timeZone: string): string {
  const { date, createdAt, method } = record;
  return [
    joined(
      record.contractNumber,
      record.receiptNumber,
      record.invoiceNumber,
      method && PAYMENT_METHOD_LABELS[method],
      record.reference,
    ),
    joined(
      date !== dayIn(timeZone, createdAt) && `Dated ${formatDay(date)}`,
      record.mistake && 'Entered by mistake',
      record.reason,
    ),
    joined(record.actorName, formatInstant(createdAt, timeZone)),
    shortSeal(record.seal),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Newest first. Each amount is what the record did to the money held. */
export function HeldHistory({ held, records }: CheckedHeld): ReactElement {
  const [most, setMost] = useState(FIRST_SHOWN);
  return (
    <YardSection title="History">
      <YardCard>
        {records.length === 0 ? (
          <YardText color="muted">No deposit or credit has been held yet.</YardText>
        ) : (
          <YardTimeline
            steps={records
              .slice(-most)
              .reverse()
              .map((record) => ({
                title: heldLabel(record),
                detail: detailOf(record, held.timeZone),
                tone: record.amount > 0 ? 'green' : 'grey',
                right: formatMoney(record.amount, held.currency),
              }))}
          />
        )}
        {records.length > most && (
          <YardLink label="Show earlier records" onPress={() => setMost(most * 2)} />
        )}
      </YardCard>
    </YardSection>
  );
}
