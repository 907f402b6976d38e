import { formatDayRange, formatMoney } from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  NotLoaded,
  YardCard,
  YardDivider,
  YardFigure,
  YardMoneyRow,
  YardSection,
  YardText,
  YardValueRow,
} from '@/components/ui';
import { useMachineFigures } from '@/hooks/machine-details';
import type { ShownMachine } from '@/hooks/machines';

export function EarningsCard({ machine }: { machine: ShownMachine }): ReactElement {
  const figures = useMachineFigures(machine);
  const year = figures.data?.last12Months;
  const currency = figures.data?.currency ?? machine.currency;
  return (
    <YardSection title="Last 12 months">
      <YardCard>
        {year ? (
          <>
            <YardFigure
              label="Rentals billed"
              value={formatMoney(year.hireBilled, currency)}
              caption="Less credits, without deposits or tax"
            />
            <YardDivider />
            <YardValueRow label="Days rented" value={year.daysOnHire} />
            <YardMoneyRow
              label="Maintenance cost"
              amount={year.maintenanceCost}
              currency={currency}
            />
            <YardMoneyRow
              strong
              label="After maintenance"
              amount={year.hireBilled - year.maintenanceCost}
              currency={currency}
            />
            <YardText variant="caption" color="faint">
              {formatDayRange({ startDate: year.from, endDate: year.to })}
            </YardText>
          </>
        ) : (
          <NotLoaded state={figures} />
        )}
      </YardCard>
    </YardSection>
  );
}
