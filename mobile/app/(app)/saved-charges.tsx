import {
  CreateSavedChargeRequest,
  formatMoney,
  SAVED_CHARGE_KIND_LABELS,
  type Business,
  type SavedCharge,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import {
  useRequestForm,
  YardForm,
  YardMoneyField,
  YardSegmentsField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { withPermission } from '@/components/navigation/withPermission';
import {
  optionsOf,
  YardIconButton,
  YardList,
  YardRow,
  YardScreen,
  YardSheet,
  YardText,
} from '@/components/ui';
import { useDeleteSavedCharge, useSaveCharge, useSavedCharges } from '@/hooks/saved-charges';
import { useBusiness } from '@/hooks/use-session';

const KINDS = optionsOf(SAVED_CHARGE_KIND_LABELS);

interface FormProps {
  business: Business;
  charge?: SavedCharge;
  onDone: () => void;
}

function ChargeForm({ business, charge, onDone }: FormProps): ReactElement {
  const save = useSaveCharge(business, charge);
  const remove = useDeleteSavedCharge();
  const form = useRequestForm({
    model: CreateSavedChargeRequest,
    values: charge ?? { kind: 'charge' },
    onSubmit: (request) => save.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardSegmentsField name="kind" label="Kind of charge" options={KINDS} />
      <YardTextField name="description" label="Description" placeholder="Delivery, each way" />
      <YardMoneyField name="unitPrice" label="Unit price" currency={business.currency} />
      <YardSubmit label="Save" />
      {charge && (
        <WriteButton
          small
          variant="danger"
          label="Delete"
          write={remove}
          input={charge.id}
          onDone={onDone}
        />
      )}
    </YardForm>
  );
}

function SavedChargesScreen(): ReactElement | null {
  const { business } = useBusiness();
  const list = useSavedCharges();
  const [editing, setEditing] = useState<{ id?: string }>();
  const close = (): void => setEditing(undefined);
  if (!business) return null;
  return (
    <YardScreen
      narrow
      scroll={false}
      back="/settings"
      eyebrow="Settings"
      title="Saved charges"
      actions={
        <YardIconButton
          primary
          icon="add"
          label="New saved charge"
          onPress={() => setEditing({})}
        />
      }
    >
      <YardList
        list={list}
        renderItem={({ id, kind, description, unitPrice }) => (
          <YardRow
            title={description}
            subtitle={SAVED_CHARGE_KIND_LABELS[kind]}
            right={<YardText tabular>{formatMoney(unitPrice, business.currency)}</YardText>}
            onPress={() => setEditing({ id })}
          />
        )}
        empty={{
          icon: 'pricetag-outline',
          title: 'No saved charges yet',
          message:
            'Save what you often charge for, then pick it on a hire, an invoice or a work order.',
        }}
      />
      <YardSheet open={!!editing} title="Saved charge" onClose={close}>
        <ChargeForm
          business={business}
          charge={list.items.find(({ id }) => id === editing?.id)}
          onDone={close}
        />
      </YardSheet>
    </YardScreen>
  );
}

export default withPermission('business.manage', SavedChargesScreen);
