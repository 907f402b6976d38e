import { formatDayRange, type Contract } from '@rigyard/core';
import type { ReactElement } from 'react';
import { LineRow } from '@/components/ledger/LineRow';
import { isYardSide } from '@/components/rentals/rental-words';
import {
  YardCard,
  YardDivider,
  YardRow,
  YardSection,
  YardText,
  YardValueRow,
} from '@/components/ui';
import { router } from '@/lib/navigation';

interface Props {
  contract: Contract;
}

export function ContractFacts({ contract }: Props): ReactElement {
  const { reference, site, note } = contract;
  return (
    <YardCard className="gap-2 p-4">
      {isYardSide(contract) ? (
        <YardRow
          plain
          icon="person-outline"
          title={contract.customerName}
          subtitle="Customer"
          onPress={() => router.push(`/customers/${contract.customerId}`)}
        />
      ) : (
        <YardValueRow label="Hired by" value={contract.customerName} />
      )}
      <YardDivider />
      <YardValueRow label="Dates" value={formatDayRange(contract)} />
      {!!reference && <YardValueRow label="Order number" value={reference} />}
      {!!site && <YardValueRow label="Site" value={site} />}
      {!!note && <YardText>{note}</YardText>}
    </YardCard>
  );
}

export function ChargesCard({ contract: { charges, currency } }: Props): ReactElement | null {
  if (charges.length === 0) return null;
  return (
    <YardSection title="Charges">
      <YardCard>
        {charges.map((charge) => (
          <LineRow
            key={charge.id}
            line={charge}
            currency={currency}
            kind={charge.billed ? 'Billed' : 'Not billed yet'}
          />
        ))}
      </YardCard>
    </YardSection>
  );
}
