import { useState, type ReactElement } from 'react';
import { useField } from '@/components/form';
import { YardPickerBox } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { describeCustomer } from './customer-words';
import { CustomerSheet } from './CustomerSheet';
import type { ChoosingProps } from './SimilarCustomers';

/** A form's `customerId`. */
export function CustomerField({ businessId }: Pick<ChoosingProps, 'businessId'>): ReactElement {
  const { value, onChange, ref, error } = useField('customerId');
  const [isOpen, setIsOpen] = useState(false);
  const customer = useCustomer(value).data;
  return (
    <>
      <YardPickerBox
        ref={ref}
        label="Customer"
        placeholder="Choose or add"
        text={value ? (customer?.name ?? '…') : undefined}
        hint={customer && describeCustomer(customer)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <CustomerSheet
        open={isOpen}
        title="Customer"
        businessId={businessId}
        onClose={() => setIsOpen(false)}
        onChoose={({ id }) => onChange(id)}
      />
    </>
  );
}
