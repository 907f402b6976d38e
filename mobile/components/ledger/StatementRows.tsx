import {
  describeMovement,
  formatDay,
  formatMoney,
  heldLabel,
  heldRowDetails,
  joined,
  statementHeldSums,
  type Statement,
  type StatementRow,
} from '@rigyard/core';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TestCardNote } from '@/components/payments/TestCardNote';
import { YardCard, YardLink, YardPressable, YardSection, YardText } from '@/components/ui';
import { router } from '@/lib/navigation';
import { NameAndAmount } from './NameAndAmount';
import { Sums } from './Sums';

const AT_A_TIME = 50;

interface LatestProps<Row> {
  rows: Row[];
  children: (row: Row) => ReactElement;
}

function Latest<Row extends { seal: string }>({ rows, children }: LatestProps<Row>): ReactElement {
  const [count, setCount] = useState(AT_A_TIME);
  return (
    <>
      {rows.length > count && (
        <YardLink label="Show earlier entries" onPress={() => setCount(count + AT_A_TIME)} />
      )}
      {rows.slice(-count).map((row) => (
        <Fragment key={row.seal}>{children(row)}</Fragment>
      ))}
    </>
  );
}

interface LineProps {
  row: Pick<StatementRow, 'date' | 'amount' | 'balance'>;
  name: string;
  details: string;
  currency: string;
}

function Line({ row, name, details, currency }: LineProps): ReactElement {
  return (
    <View className="gap-0.5">
      <NameAndAmount name={name} amount={row.amount} currency={currency} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <YardText variant="caption" className="shrink">
          {joined(formatDay(row.date), details)}
        </YardText>
        <YardText variant="caption" tabular className="grow text-right">
          {`Balance ${formatMoney(row.balance, currency)}`}
        </YardText>
      </View>
    </View>
  );
}

export function StatementRows({ statement }: { statement: Statement }): ReactElement {
  const { rows, currency } = statement;
  return (
    <YardCard className="gap-4">
      {rows.length === 0 && <YardText color="muted">Nothing happened on these dates.</YardText>}
      <Latest rows={rows}>
        {(row) => (
          <YardPressable
            className="min-h-[44px] gap-0.5"
            onPress={() => router.push(`/invoices/${row.invoiceId}`)}
          >
            <Line
              row={row}
              name={describeMovement(row)}
              details={row.invoiceNumber}
              currency={currency}
            />
            {row.testCard && <TestCardNote />}
          </YardPressable>
        )}
      </Latest>
    </YardCard>
  );
}

export function StatementHeld({ statement }: { statement: Statement }): ReactElement | null {
  const { heldRows, currency } = statement;
  const totals = statementHeldSums(statement);
  if (totals.length === 0) return null;
  return (
    <YardSection title="Held, apart from the balance">
      <YardCard className="gap-4">
        <Latest rows={heldRows}>
          {(row) => (
            <Line
              row={row}
              name={heldLabel(row)}
              details={heldRowDetails(row)}
              currency={currency}
            />
          )}
        </Latest>
        <Sums rows={totals} currency={currency} />
      </YardCard>
    </YardSection>
  );
}
