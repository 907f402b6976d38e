import type { ReactElement } from 'react';
import { InvoiceList, invoiceQueryOf } from '@/components/invoices/InvoiceList';
import { ExportButton } from '@/components/ledger/ExportButton';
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

const SIDES = [
  { value: 'business', label: 'To customers' },
  { value: 'mine', label: 'My bills' },
];

export default function InvoicesScreen(): ReactElement {
  const scope = useLedgerScope();
  const { business, can } = useBusiness();
  const { side } = useParams<'/invoices'>();
  const query = invoiceQueryOf(useMoneyFilters());
  const businessId = side === 'mine' ? null : scope.businessId;

  if (!scope.isPermitted && side !== 'mine') {
    return (
      <YardScreen eyebrow={business?.name} title="Invoices">
        <YardNotPermitted />
      </YardScreen>
    );
  }
  return (
    <YardScreen
      eyebrow={businessId ? business?.name : 'As a customer'}
      title="Invoices"
      scroll={false}
      actions={
        businessId && (
          <>
            <ExportButton businessId={businessId} records="invoices" query={query} />
            {can('money.manage') && (
              <YardIconButton
                primary
                icon="add"
                label="New invoice"
                onPress={() => router.push('/invoices/new')}
              />
            )}
          </>
        )
      }
    >
      {scope.businessId && (
        <YardInset>
          <YardSegments
            label="Whose invoices"
            options={SIDES}
            value={businessId ? 'business' : 'mine'}
            onChange={(chosen) => router.setParams({ ...NO_FILTERS, side: chosen })}
          />
        </YardInset>
      )}
      <InvoiceList key={businessId} businessId={businessId} />
    </YardScreen>
  );
}
