import { countOf, formatMoney, joined, type Business } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardCard, YardList, YardSearch, YardText } from '@/components/ui';
import { useCustomers } from '@/hooks/customers';
import { useMoneyFilters } from '@/hooks/use-money-filters';
import { router } from '@/lib/navigation';
import { NameAndAmount } from './NameAndAmount';

/** Each customer with what they owe, opening their statement. */
export function CustomerList({ business }: { business: Business }): ReactElement {
  const [q, setQ] = useState('');
  const { period } = useMoneyFilters();
  const { currency } = business;
  return (
    <YardList
      list={useCustomers(business.id, q)}
      keyOf={({ key }) => key}
      minColumnWidth={380}
      header={<YardSearch label="Search customers" value={q} onChange={setQ} />}
      empty={{
        icon: 'people-outline',
        title: q ? 'Nobody has that name' : 'No statements yet',
        message: 'Each customer who has been sent an invoice has a statement here.',
      }}
      renderItem={({ key, userId, name, balance, overdue, invoiceCount }) => (
        <YardCard
          className="grow gap-0.5"
          onPress={() =>
            router.push({ pathname: '/statement', params: { ...period, customer: key } })
          }
        >
          <NameAndAmount name={name} amount={balance} currency={currency} />
          <YardText variant="caption">
            {joined(countOf(invoiceCount, 'invoice'), !userId && 'No account')}
            {overdue > 0 && (
              <YardText variant="caption" color="red">
                {` · ${formatMoney(overdue, currency)} overdue`}
              </YardText>
            )}
          </YardText>
        </YardCard>
      )}
    />
  );
}
