import { formatMoney } from '@rigyard/core';
import type { ReactElement } from 'react';
import { describeCustomer } from '@/components/customers/customer-words';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardFilterChips,
  YardIconButton,
  YardList,
  YardRow,
  YardScreen,
  YardSearch,
  YardText,
  type EmptyProps,
} from '@/components/ui';
import { useCustomers, useKeepCustomersForOffline } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

const VIEWS = [
  { value: undefined, label: 'All', query: {} },
  { value: 'owing', label: 'Owing', query: { owing: true } },
  { value: 'archived', label: 'Archived', query: { archived: true } },
];

const create = (): void => router.push('/customers/new');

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
  const { q = '', view } = useParams<'/customers'>();
  const list = useCustomers(id, q, VIEWS.find(({ value }) => value === view)?.query);
  useKeepCustomersForOffline(id);
  return (
    <YardScreen
      title="Customers"
      eyebrow={business?.name}
      scroll={false}
      actions={
        can('customers.manage') && (
          <YardIconButton primary icon="add" label="New customer" onPress={create} />
        )
      }
    >
      <YardList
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
              onChange={(chosen) => router.setParams({ view: chosen })}
            />
          </>
        }
        renderItem={(customer) => (
          <YardRow
            title={customer.name}
            subtitle={describeCustomer(customer)}
            right={<YardText tabular>{formatMoney(customer.balance, currency)}</YardText>}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        empty={{ icon: 'id-card-outline', ...(q || view ? NO_MATCH : NONE_YET) }}
      />
    </YardScreen>
  );
}

export default withPermission('customers.view', CustomersScreen);
