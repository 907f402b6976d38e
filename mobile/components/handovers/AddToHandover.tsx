import {
  HandoverChoice,
  HandoverNoteRequest,
  type HandoverDirection,
  type Rental,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { YardGrid, YardText } from '@/components/ui';
import { useAddHandoverNote } from '@/hooks/handovers';
import { NewPhotosField } from './ConditionFields';
import { sendHandovers } from './send-handovers';

const FOR_GOOD = 'The customer sees what you add, and it cannot be changed or removed.';

interface Props {
  rental: Rental;
  direction: HandoverDirection;
}

type FormProps = Props & { onDone: () => void };

function PhotosForm({ rental, direction, onDone }: FormProps): ReactElement {
  const places = [{ at: '', direction, rentalOf: () => rental }];
  const form = useRequestForm({
    model: HandoverChoice,
    values: { direction },
    onSubmit: (): Promise<void> =>
      sendHandovers(form.getValues(), places, () => Promise.resolve()).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">{`${FOR_GOOD} With no signal, photos wait on this device.`}</YardText>
      <NewPhotosField at="" direction={direction} rentalId={rental.id} />
      <YardSubmit label="Add to the record" />
    </YardForm>
  );
}

function NoteForm({ rental, direction, onDone }: FormProps): ReactElement {
  const add = useAddHandoverNote(rental);
  const form = useRequestForm({
    model: HandoverNoteRequest,
    values: { direction },
    onSubmit: (request) => add.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardTextField multiline name="note" label="Note" hint={FOR_GOOD} />
      <YardSubmit label="Add to the record" />
    </YardForm>
  );
}

export function AddToHandover(props: Props): ReactElement {
  return (
    <YardGrid minWidth={110}>
      <SheetButton small variant="outline" label="New photos">
        {(close) => <PhotosForm {...props} onDone={close} />}
      </SheetButton>
      <SheetButton small variant="outline" label="New note">
        {(close) => <NoteForm {...props} onDone={close} />}
      </SheetButton>
    </YardGrid>
  );
}
