import { CreateCustomerRequest, type Customer } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import {
  YardButton,
  YardError,
  YardSearch,
  YardSheet,
  YardText,
  type SheetProps,
} from '@/components/ui';
import { useCreateCustomer, useCustomers } from '@/hooks/customers';
import { useTypedText } from '@/hooks/use-typed-text';
import { ContactFields } from './CustomerForm';
import { CustomerChoices, SimilarCustomers, type ChoosingProps } from './SimilarCustomers';

function QuickAdd({ name, businessId, onChoose }: ChoosingProps & { name: string }): ReactElement {
  const create = useCreateCustomer(businessId);
  const form = useRequestForm({
    model: CreateCustomerRequest,
    values: { name },
    onSubmit: async (request) => onChoose(await create.run(request)),
  });
  return (
    <YardForm form={form}>
      <ContactFields>
        <SimilarCustomers businessId={businessId} onChoose={onChoose} />
      </ContactFields>
      <YardSubmit label="Add customer" />
    </YardForm>
  );
}

interface Props extends ChoosingProps {
  /** Offers only customers that exist, and leaves this one out. */
  besides?: Customer;
}

function Finder({ businessId, onChoose, besides }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const list = useCustomers(businessId, useTypedText(typed));
  const found = list.items.filter(({ id }) => id !== besides?.id);
  if (isAdding) return <QuickAdd name={typed} businessId={businessId} onChoose={onChoose} />;
  return (
    <>
      <YardSearch label="Search by name or phone" pauseMs={0} value={typed} onChange={setTyped} />
      {!besides && (
        <YardButton
          small
          variant="outline"
          icon="add"
          label="New customer"
          onPress={() => setIsAdding(true)}
        />
      )}
      <CustomerChoices customers={found} onChoose={onChoose} />
      <YardError error={list.failure} />
      {list.first && found.length === 0 && (
        <YardText color="muted">
          {typed ? 'No customer matches.' : 'Nobody to choose yet.'}
        </YardText>
      )}
      {list.hasMore && <YardText variant="caption">Type to find the others.</YardText>}
    </>
  );
}

/** Finds a customer, or adds one, and closes. */
export function CustomerSheet({
  open,
  title,
  onClose,
  onChoose,
  ...finder
}: Props & Omit<SheetProps, 'children'>): ReactElement {
  function choose(customer: Customer): void {
    onClose();
    onChoose(customer);
  }
  return (
    <YardSheet open={open} title={title} onClose={onClose}>
      <Finder {...finder} onChoose={choose} />
    </YardSheet>
  );
}
