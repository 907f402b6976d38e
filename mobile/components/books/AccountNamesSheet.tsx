import {
  DEFAULT_ACCOUNT_NAMES,
  JOURNAL_ACCOUNTS,
  RenameAccountsRequest,
  type AccountNames,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { toast, YardQuery, YardRow, YardText } from '@/components/ui';
import { useAccountNames, useRenameAccounts } from '@/hooks/books';
import { useBusiness } from '@/hooks/use-session';

interface Props {
  businessId: string;
  onDone: () => void;
}

function NamesForm({ businessId, names, onDone }: Props & { names: AccountNames }): ReactElement {
  const rename = useRenameAccounts(businessId, names);
  const form = useRequestForm({
    model: RenameAccountsRequest,
    values: names,
    async onSubmit(request) {
      await rename.run(request);
      toast('Account names saved');
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        Give each the name or code that your accountant uses. The journal takes them for every
        month.
      </YardText>
      {JOURNAL_ACCOUNTS.map((account) => (
        <YardTextField key={account} name={account} label={DEFAULT_ACCOUNT_NAMES[account]} />
      ))}
      <YardSubmit label="Save names" />
    </YardForm>
  );
}

export function AccountNamesSheet(props: Props): ReactElement {
  const mayRename = useBusiness().can('money.manage');
  return (
    <YardQuery query={useAccountNames(props.businessId)}>
      {(names) =>
        mayRename ? (
          <NamesForm {...props} names={names} />
        ) : (
          JOURNAL_ACCOUNTS.map((account) => {
            const usual = DEFAULT_ACCOUNT_NAMES[account];
            return (
              <YardRow
                plain
                key={account}
                title={names[account]}
                subtitle={names[account] === usual ? null : usual}
              />
            );
          })
        )
      }
    </YardQuery>
  );
}
