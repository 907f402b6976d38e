import { formatHours, formatMoney } from '@rigyard/core';
import type { ReactElement } from 'react';
import { FigureRow } from '@/components/machines/FigureRow';
import { YardCard, YardText } from '@/components/ui';
import { useMachineFigures } from '@/hooks/machine-details';
import type { ShownMachine } from '@/hooks/machines';

export function CostCard({ machine }: { machine: ShownMachine }): ReactElement | null {
  const figures = useMachineFigures(machine).data;
  if (!figures?.costToDate) return null;
  const { costToDate, costPerHour, hoursRun, currency } = figures;
  return (
    <YardCard className="gap-1">
      <FigureRow
        figures={{
          'Cost to date': formatMoney(costToDate, currency),
          ...(costPerHour !== null && { 'Per hour': formatMoney(costPerHour, currency) }),
        }}
      />
      <YardText variant="caption">
        {costPerHour === null
          ? 'The cost per hour needs two meter readings.'
          : `Over the ${formatHours(hoursRun)} since the first reading`}
      </YardText>
    </YardCard>
  );
}
