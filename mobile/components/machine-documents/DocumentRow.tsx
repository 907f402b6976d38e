import {
  AddDocumentRequest,
  diffEdit,
  formatDay,
  joined,
  type MachineDocument,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import {
  optionsOf,
  YardChip,
  YardChoiceSheet,
  YardError,
  YardIconButton,
  YardRow,
  YardSheet,
} from '@/components/ui';
import { useDeleteDocument, useDocumentFile, useUpdateDocument } from '@/hooks/machine-documents';
import { useToday } from '@/hooks/use-session';
import { AddDocumentForm } from './AddDocumentForm';
import { DocumentFields } from './DocumentFields';

const TASKS = { renew: 'Renew', edit: 'Edit details', delete: 'Delete it' };

interface Props {
  document: MachineDocument;
}

function EditForm({ document, onDone }: Props & { onDone: () => void }): ReactElement {
  const [seen] = useState(document);
  const update = useUpdateDocument(document);
  const form = useRequestForm({
    model: AddDocumentRequest,
    values: seen,
    onSubmit: (request) => update.run(diffEdit(seen, request).changes).then(onDone),
  });
  return (
    <YardForm form={form}>
      <DocumentFields />
      <YardSubmit label="Save document" />
    </YardForm>
  );
}

function DocumentMenu({ document }: Props): ReactElement {
  const { id, machineId, name, required, expiresOn, renewed } = document;
  const [isChoosing, setIsChoosing] = useState(false);
  const [task, setTask] = useState<keyof typeof TASKS>();
  const close = (): void => setTask(undefined);
  return (
    <>
      <YardIconButton
        plain
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        onPress={() => setIsChoosing(true)}
      />
      <YardChoiceSheet
        open={isChoosing}
        title={name}
        options={optionsOf(TASKS).filter(
          ({ value }) => value !== 'renew' || (expiresOn && !renewed),
        )}
        onChoose={setTask}
        onClose={() => setIsChoosing(false)}
      />
      <YardSheet open={task === 'renew'} title={TASKS.renew} onClose={close}>
        <AddDocumentForm
          machineId={machineId}
          values={{ name, required, renewsId: id }}
          onDone={close}
        />
      </YardSheet>
      <YardSheet open={task === 'edit'} title={TASKS.edit} onClose={close}>
        <EditForm document={document} onDone={close} />
      </YardSheet>
      <WriteSheet
        danger
        open={task === 'delete'}
        title="Delete this document?"
        message={`${name} and its file are deleted for good.`}
        confirmLabel="Delete document"
        write={useDeleteDocument(document)}
        onClose={close}
      />
    </>
  );
}

export function DocumentRow({ document, canChange }: Props & { canChange: boolean }): ReactElement {
  const { name, expiresOn, required, renewed } = document;
  const file = useDocumentFile(document);
  const today = useToday();
  const hasExpired = !renewed && expiresOn !== null && expiresOn < today;
  const facts = joined(
    expiresOn && `Valid through ${formatDay(expiresOn)}`,
    renewed ? 'Renewed since' : required && 'Required',
  );
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <YardRow
            plain
            title={name}
            subtitle={file.isBusy ? 'Opening…' : facts}
            right={hasExpired && <YardChip tone="red" label="Expired" />}
            onPress={file.start}
          />
        </View>
        {canChange && <DocumentMenu document={document} />}
      </View>
      <YardError error={file.error} />
    </>
  );
}
