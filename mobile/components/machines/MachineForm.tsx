import {
  listingProblems,
  MACHINE_CATEGORY_LABELS,
  MACHINE_FIELD_LABELS as LABELS,
  MachineFields,
  type Machine,
  type MeterAnswer,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  MoreFields,
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
  YardMoneyField,
  YardSelectField,
  YardTextField,
  YardToggleField,
  YardWholeField,
} from '@/components/form';
import { PhotosField } from '@/components/photos/PhotosField';
import { LocationField } from '@/components/places/LocationField';
import { optionsOf, YardGrid, YardScreen, YardSection } from '@/components/ui';
import { useMachineHints } from '@/hooks/machine-details';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import type { Href } from '@/lib/navigation';
import { MeterField } from './MeterField';
import { MeterSubmit } from './MeterQuestion';
import { SerialField } from './SerialField';

/** The photos are no part of the request. The form holds them so that it guards them too. */
export type MachineValues = MachineFields & { photos?: string[] };

const EMPTY_METER = 'Enter what the meter shows. A wrong reading is deleted under Readings.';

interface Props {
  title: string;
  eyebrow: string;
  back: Href;
  currency: string;
  values: Partial<MachineValues>;
  /** The machine being edited. */
  machine?: Machine;
  onSave: (fields: MachineFields & MeterAnswer, photos: string[]) => Promise<void>;
}

export function MachineForm({ currency, values, machine, onSave, ...screen }: Props): ReactElement {
  const hints = useMachineHints();
  const meter = useMeterQuestion();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const form = useRequestForm<MachineValues>({
    model: MachineFields,
    values,
    check: (fields) => ({
      ...listingProblems(fields),
      ...(machine?.meterReadOn && fields.hourMeter === undefined && { hourMeter: EMPTY_METER }),
    }),
    onSubmit: (fields): Promise<void> =>
      meter.send((answer) => onSave({ ...fields, ...answer }, form.getValues('photos') ?? [])),
  });
  const category = useFieldValue(form, 'category') ?? 'other';

  return (
    <YardForm form={form} guard>
      <YardScreen
        {...screen}
        narrow
        footer={<MeterSubmit meter={meter} label="Save" disabled={isAddingPhotos} />}
      >
        <YardTextField name="name" label={LABELS.name} placeholder="What your yard calls it" />
        <YardSelectField
          name="category"
          label={LABELS.category}
          options={optionsOf(MACHINE_CATEGORY_LABELS)}
        />
        <YardSection title="Photos">
          <PhotosField category={category} onBusyChange={setIsAddingPhotos} />
        </YardSection>
        <YardSection title="Details">
          <YardGrid>
            <YardTextField name="unitNumber" label={LABELS.unitNumber} kind="code" />
            <YardWholeField name="year" label={LABELS.year} />
          </YardGrid>
          <YardTextField name="make" label={LABELS.make} kind="name" suggestions={hints?.makes} />
          <YardTextField name="model" label={LABELS.model} kind="code" />
          <SerialField machineId={machine?.id} />
          <MeterField machine={machine} isRequired={Boolean(machine?.meterReadOn)} />
        </YardSection>
        <YardSection title="Where it is">
          <LocationField suggestions={hints?.locations} />
        </YardSection>
        <YardSection title="Renting it out">
          <YardGrid>
            <YardMoneyField
              name="dailyRate"
              label={LABELS.dailyRate}
              currency={currency}
              blank={0}
            />
            <YardMoneyField name="deposit" label={LABELS.deposit} currency={currency} blank={0} />
          </YardGrid>
          <MoreFields label="Add weekly and 4-week rates" names={['weeklyRate', 'monthlyRate']}>
            <YardGrid>
              <YardMoneyField
                name="weeklyRate"
                label={LABELS.weeklyRate}
                currency={currency}
                placeholder="None"
              />
              <YardMoneyField
                name="monthlyRate"
                label={LABELS.monthlyRate}
                currency={currency}
                placeholder="None"
              />
            </YardGrid>
          </MoreFields>
          <YardToggleField
            name="listed"
            label="Listed on marketplace"
            hint="Its serial number and costs stay private."
          />
        </YardSection>
        <MoreFields
          label="Add type, description, notes or purchase"
          names={['typeName', 'description', 'notes', 'purchasedOn', 'purchasePrice']}
        >
          <YardSection title="For renters">
            <YardTextField
              name="typeName"
              label={LABELS.typeName}
              placeholder="Such as Skid steer"
              suggestions={hints?.typeNames}
            />
            <YardTextField
              name="description"
              label={LABELS.description}
              placeholder="What comes with it, and what it is good for"
              multiline
            />
          </YardSection>
          <YardSection title="For your team only">
            <YardTextField name="notes" label={LABELS.notes} multiline />
            <YardDateField name="purchasedOn" label={LABELS.purchasedOn} clearable />
            <YardMoneyField
              name="purchasePrice"
              label={LABELS.purchasePrice}
              currency={currency}
              hint="Mechanics and operators do not see the purchase."
            />
          </YardSection>
        </MoreFields>
      </YardScreen>
    </YardForm>
  );
}
