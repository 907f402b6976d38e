import type { Customer } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { YardCard, YardRow, YardText } from '@/components/ui';
import { useSimilarCustomers } from '@/hooks/customers';
import { useTypedText } from '@/hooks/use-typed-text';
import { describeCustomer } from './customer-words';

export interface ChoosingProps {
  businessId: string;
  onChoose: (customer: Customer) => void;
}

export function CustomerChoices({
  customers,
  onChoose,
}: Pick<ChoosingProps, 'onChoose'> & { customers: Customer[] }): ReactElement {
  return (
    <View className="gap-1">
      {customers.map((customer) => (
        <YardRow
          plain
          key={customer.id}
          title={customer.name}
          subtitle={describeCustomer(customer)}
          onPress={() => onChoose(customer)}
        />
      ))}
    </View>
  );
}

export const useTypedField = (name: string): string => useTypedText(useWatch({ name }) ?? '');

/** Goes in the form for a new customer, and points out who that may already be. */
export function SimilarCustomers({ businessId, onChoose }: ChoosingProps): ReactElement | null {
  const similar = useSimilarCustomers(businessId, {
    name: useTypedField('name'),
    email: useTypedField('email'),
    phone: useTypedField('phone'),
  });
  if (similar.length === 0) return null;
  return (
    <YardCard className="gap-1 p-4">
      <YardText role="status" variant="tag" color="amber">
        Already a customer?
      </YardText>
      <CustomerChoices customers={similar} onChoose={onChoose} />
    </YardCard>
  );
}
