import type { ReactElement } from 'react';
import { CustomerList } from '@/components/ledger/CustomerList';
import { ExportButton } from '@/components/ledger/ExportButton';
import { Ledger, ledgerQueryOf } from '@/components/ledger/Ledger';
import { MonthEnd } from '@/components/ledger/MonthEnd';
import {
  YardIconButton,
  YardInset,
  YardNotPermitted,
  YardScreen,
  YardSegments,
} from '@/components/ui';
import { useLedgerScope } from '@/hooks/invoices';
import { NO_FILTERS, useMoneyFilters } from '@/hooks/use-money-filters';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

const VIEWS = [
  { value: 'ledger', label: 'Ledger' },
  { value: 'month', label: 'Month end' },
  { value: 'customers', label: 'Statements' },
  { value: 'mine', label: 'I paid' },
] as const;

export default function PaymentsScreen(): ReactElement {
  const scope = useLedgerScope();
  const { business, can } = useBusiness();
  const params = useParams<'/payments'>();
  const filters = useMoneyFilters();
  const view = VIEWS.find(({ value }) => value === params.view)?.value ?? 'ledger';
  const isPermitted = scope.isPermitted || view === 'mine';

  if (!scope.businessId || !business) {
    return (
      <YardScreen
        eyebrow={isPermitted ? 'As a customer' : business?.name}
        title="Payments"
        scroll={!isPermitted}
      >
        {isPermitted ? <Ledger businessId={null} /> : <YardNotPermitted />}
      </YardScreen>
    );
  }
  return (
    <YardScreen
      eyebrow={view === 'mine' ? 'As a customer' : business.name}
      title="Payments"
      scroll={false}
      actions={
        view === 'ledger' && (
          <>
            {can('money.manage') && (
              <YardIconButton
                primary
                icon="add"
                label="Receive money"
                onPress={() => router.push('/receipts/new')}
              />
            )}
            <ExportButton
              businessId={business.id}
              records="ledger"
              query={ledgerQueryOf(filters)}
            />
          </>
        )
      }
    >
      <YardInset>
        <YardSegments
          label="Views"
          options={VIEWS}
          value={view}
          onChange={(next) => router.setParams({ ...NO_FILTERS, ...filters.period, view: next })}
        />
      </YardInset>
      {view === 'ledger' && <Ledger businessId={business.id} />}
      {view === 'month' && <MonthEnd businessId={business.id} />}
      {view === 'customers' && <CustomerList business={business} />}
      {view === 'mine' && <Ledger businessId={null} />}
    </YardScreen>
  );
}
