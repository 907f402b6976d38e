import { formatDay, formatMoney, statementDocument, statementSums } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { FilterRow } from '@/components/filters/Filter';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { PeriodFilter } from '@/components/ledger/Filters';
import { StatementHeld, StatementRows } from '@/components/ledger/StatementRows';
import { Sums } from '@/components/ledger/Sums';
import { withPermission } from '@/components/navigation/withPermission';
import { YardCard, YardFigure, YardIconButton, YardQuery, YardScreen } from '@/components/ui';
import { useLedgerScope } from '@/hooks/invoices';
import { useStatement } from '@/hooks/ledger';
import { useMoneyFilters } from '@/hooks/use-money-filters';
import { Redirect } from '@/lib/navigation';

const CUSTOMERS = '/payments?view=customers';

function CustomerStatement({ customer }: { customer: string }): ReactElement {
  const { period, change } = useMoneyFilters();
  const query = useStatement(useLedgerScope().businessId ?? '', { ...period, customer });
  const [isPrinting, setIsPrinting] = useState(false);
  return (
    <YardScreen
      narrow
      back={CUSTOMERS}
      eyebrow="Statement"
      title={query.data?.customerName ?? 'Customer'}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      actions={
        <YardIconButton
          icon="print-outline"
          label="Print or save as PDF"
          disabled={!query.data}
          onPress={() => setIsPrinting(true)}
        />
      }
    >
      <FilterRow>
        <PeriodFilter value={period} onChange={change} />
      </FilterRow>
      <YardQuery query={query}>
        {(statement) => (
          <>
            <YardCard className="gap-4">
              <YardFigure
                label={`Owed on ${formatDay(statement.asOf)}`}
                value={formatMoney(statement.closing, statement.currency)}
              />
              <Sums rows={statementSums(statement)} currency={statement.currency} />
            </YardCard>
            <StatementRows statement={statement} />
            <StatementHeld statement={statement} />
            {isPrinting && (
              <DocumentSheet
                document={statementDocument(statement)}
                onClose={() => setIsPrinting(false)}
              />
            )}
          </>
        )}
      </YardQuery>
    </YardScreen>
  );
}

function StatementScreen(): ReactElement {
  const { customer } = useMoneyFilters();
  return customer ? <CustomerStatement customer={customer} /> : <Redirect href={CUSTOMERS} />;
}

export default withPermission('money.view', StatementScreen);
