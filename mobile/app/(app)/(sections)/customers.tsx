import { CUSTOMER_SORTS } from '@rigyard/core';
import { useMemo, type ReactElement } from 'react';
import { customerTable } from '@/components/customers/customer-table';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardFilterChips,
  YardIconButton,
  YardScreen,
  YardSearch,
  YardTable,
  type EmptyProps,
} from '@/components/ui';
import { useCustomers, useKeepCustomersForOffline } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';
import { useSorting } from '@/hooks/use-sorting';
import { router, useParams } from '@/lib/navigation';

const VIEWS = [
  { value: undefined, label: 'All', query: {} },
  { value: 'owing', label: 'Owing', query: { owing: true } },
  { value: 'archived', label: 'Archived', query: { archived: true } },
];

const create = (): void => router.push('/customers/new');
const importSheet = (): void => router.push('/customers/import');

const NO_MATCH: EmptyProps = {
  title: 'No customers match',
  message: 'Try part of a name, phone or email, or look under Archived.',
};

const NONE_YET: EmptyProps = {
  title: 'No customers yet',
  message: 'Anyone you invoice or rent to appears here. You can also add your regulars now.',
};

function CustomersScreen(): ReactElement {
  const { business, can } = useBusiness();
  const { id = '', currency = '' } = business ?? {};
  const { q = '', view, ...order } = useParams<'/customers'>();
  const sorting = useSorting(CUSTOMER_SORTS, order);
  const table = useMemo(() => customerTable(currency), [currency]);
  const shown = VIEWS.find(({ value }) => value === view);
  const list = useCustomers(id, q, { ...shown?.query, ...sorting.query });
  useKeepCustomersForOffline(id);
  return (
    <YardScreen
      title="Customers"
      eyebrow={business?.name}
      scroll={false}
      actions={
        <>
          <YardIconButton
            icon="mail-outline"
            label="Chasing"
            onPress={() => router.push('/chasing')}
          />
          {can('customers.manage') && (
            <>
              <YardIconButton
                icon="cloud-upload-outline"
                label="Import customers"
                onPress={importSheet}
              />
              <YardIconButton primary icon="add" label="New customer" onPress={create} />
            </>
          )}
        </>
      }
    >
      <YardTable
        table={table}
        sorting={sorting}
        list={list}
        header={
          <>
            <YardSearch
              label="Search customers"
              value={q}
              onChange={(text) => router.setParams({ q: text || undefined })}
            />
            <YardFilterChips
              label="Show"
              options={VIEWS}
              value={view}
              onChange={(chosen) =>
                router.setParams({
                  view: chosen,
                  sort: chosen === 'owing' ? 'balance' : undefined,
                  direction: undefined,
                })
              }
            />
          </>
        }
        empty={{
          icon: 'id-card-outline',
          action:
            can('customers.manage') && !q && !view
              ? { label: 'Import a spreadsheet', variant: 'outline', onPress: importSheet }
              : undefined,
          ...(q || view ? NO_MATCH : NONE_YET),
        }}
      />
    </YardScreen>
  );
}

export default withPermission('customers.view', CustomersScreen);
