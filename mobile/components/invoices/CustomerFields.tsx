import type { LinkableCustomer, UpdateInvoiceRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useField, YardTextField } from '@/components/form';
import { NameChoices } from '@/components/ledger/NameChoices';
import { YardPickerBox, YardSheet } from '@/components/ui';
import { useLinkableCustomers } from '@/hooks/invoices';
import { useCustomers } from '@/hooks/ledger';
import { useTypedText } from '@/hooks/use-typed-text';

interface ChoicesProps {
  businessId: string;
  onChoose: (renter: LinkableCustomer | null) => void;
}

function Renters({ businessId, onChoose }: ChoicesProps): ReactElement {
  const [q, setQ] = useState('');
  return (
    <NameChoices
      list={useLinkableCustomers(businessId, q)}
      search={q}
      onSearch={setQ}
      keyOf={({ userId }) => userId}
      nobody="No account"
      whenEmpty="Only someone who has rented from you can be linked."
      onChoose={onChoose}
    />
  );
}

interface Props {
  businessId: string;
}

/** Whose account the invoice goes to. The name of that account is shown, whatever is printed. */
function AccountField({ businessId }: Props): ReactElement {
  const form = useFormContext<UpdateInvoiceRequest>();
  const { value: userId, onChange, error } = useField('customerUserId');
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, setChosen] = useState<LinkableCustomer | null>(null);
  const known = useLinkableCustomers(businessId, '').items;
  const linked = chosen ?? known.find((renter) => renter.userId === userId);

  function choose(renter: LinkableCustomer | null): void {
    const name = form.getValues('customerName');
    if (renter && (!name || name === linked?.name)) {
      form.setValue('customerName', renter.name, {
        shouldValidate: !!form.getFieldState('customerName').error,
      });
    }
    onChange(renter?.userId ?? null);
    setChosen(renter);
    setIsOpen(false);
  }

  return (
    <>
      <YardPickerBox
        label="Rigyard account"
        placeholder="Not linked"
        text={userId ? (linked?.name ?? 'Linked') : undefined}
        hint="A linked customer sees the invoice in the app once it is sent."
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <YardSheet open={isOpen} title="Rigyard account" onClose={() => setIsOpen(false)}>
        <Renters businessId={businessId} onChoose={choose} />
      </YardSheet>
    </>
  );
}

/** Without an account a customer is known by name, so earlier names are offered as they were spelt. */
export function CustomerFields({ businessId }: Props): ReactElement {
  const typed = useTypedText(useWatch({ name: 'customerName' }) ?? '');
  const unlinked = useCustomers(businessId, typed).items.filter(({ userId }) => userId === null);
  return (
    <>
      <YardTextField
        name="customerName"
        label="Customer name"
        kind="name"
        suggestions={unlinked.map(({ name }) => name)}
      />
      <AccountField businessId={businessId} />
    </>
  );
}
