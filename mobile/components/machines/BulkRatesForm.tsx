import {
  BulkChangeRequest,
  bulkProblems,
  countOf,
  formatMoney,
  MACHINE_FIELD_LABELS as LABELS,
  machineTitle,
  MOST_OFF_PCT,
  withBulkChange,
  type Machine,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardDecimalField,
  YardForm,
  YardMoneyField,
  YardSubmit,
} from '@/components/form';
import { optionsOf, toast, YardGrid, YardSegments, YardText } from '@/components/ui';
import { useChangeMachines } from '@/hooks/machine-details';
import { useBusiness } from '@/hooks/use-session';

const WAYS = { set: 'Set', raise: 'Raise', lower: 'Lower' };
const AMOUNTS = ['dailyRate', 'weeklyRate', 'monthlyRate', 'deposit'] as const;

interface Props {
  machines: Machine[];
  onDone: () => void;
}

/** To the server, an emptied rate would mean taking it away. */
const withoutBlanks = (amounts: object): object =>
  Object.fromEntries(Object.entries(amounts).filter(([, amount]) => amount !== null));

function exampleOf(machines: Machine[], ratesByPct: number): string {
  const machine = machines.find(({ dailyRate }) => dailyRate > 0);
  if (!machine || !ratesByPct) return 'Daily, weekly and 4-week rates change. Deposits stay.';
  const [from, to] = [machine, withBulkChange(machine, { ratesByPct })].map(
    ({ dailyRate, currency }) => formatMoney(dailyRate, currency),
  );
  return `${machineTitle(machine)} goes from ${from} to ${to} a day.`;
}

export function BulkRatesForm({ machines, onDone }: Props): ReactElement {
  const [way, setWay] = useState<keyof typeof WAYS>('set');
  const { business } = useBusiness();
  const change = useChangeMachines();
  const sign = way === 'lower' ? -1 : 1;
  const asMeant = ({
    machineIds,
    ratesByPct = 0,
    ...amounts
  }: BulkChangeRequest): BulkChangeRequest =>
    way === 'set'
      ? { machineIds, ...withoutBlanks(amounts) }
      : { machineIds, ratesByPct: sign * ratesByPct };
  const form = useRequestForm({
    model: BulkChangeRequest,
    values: { machineIds: machines.map(({ id }) => id) },
    check: (typed) =>
      way === 'lower' && Number(typed.ratesByPct) > MOST_OFF_PCT
        ? { ratesByPct: `Enter at most ${MOST_OFF_PCT}.` }
        : bulkProblems(machines.map((machine) => withBulkChange(machine, asMeant(typed)))),
    async onSubmit(typed) {
      const { changed } = await change.run(asMeant(typed));
      toast(`${countOf(changed, 'machine')} changed`);
      onDone();
    },
  });
  const pct = useFieldValue(form, 'ratesByPct') ?? 0;
  return (
    <YardForm form={form}>
      <YardSegments
        label="How the rates change"
        options={optionsOf(WAYS)}
        value={way}
        onChange={setWay}
      />
      {way === 'set' ? (
        <YardGrid>
          {business &&
            AMOUNTS.map((name) => (
              <YardMoneyField
                key={name}
                name={name}
                label={LABELS[name]}
                currency={business.currency}
                placeholder="As it is"
              />
            ))}
        </YardGrid>
      ) : (
        <YardDecimalField
          name="ratesByPct"
          label={`${WAYS[way]} by`}
          decimals={2}
          unit="%"
          hint={exampleOf(machines, sign * pct)}
        />
      )}
      <YardText variant="caption">Rentals already made keep their rates.</YardText>
      <YardSubmit label="Save rates" />
    </YardForm>
  );
}
