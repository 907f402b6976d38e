import {
  AddDocumentRequest,
  MAX_DOCUMENT_BYTES,
  megabytes,
  type FieldProblems,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { CameraOff } from '@/components/device/CameraOff';
import { useField, useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardButton, YardPickerBox } from '@/components/ui';
import { useAddDocument } from '@/hooks/machine-documents';
import { pickFile } from '@/lib/files/pick-file';
import { pickPhotos, type PickedPhotos } from '@/lib/photos/pick-photos';
import type { UploadFile } from '@/lib/server/upload-form';
import { DocumentFields } from './DocumentFields';

function FileField(): ReactElement {
  const { value, onChange, ref, error } = useField('file');
  const [trouble, setTrouble] = useState<Partial<PickedPhotos>>({});

  async function choose(): Promise<void> {
    const file = await pickFile(['application/pdf', 'image/jpeg', 'image/png', 'image/webp']);
    setTrouble({});
    if (file) onChange(file);
  }

  async function photograph(): Promise<void> {
    const picked = await pickPhotos('camera', 1);
    setTrouble(picked);
    if (picked.uris[0]) onChange({ uri: picked.uris[0], name: 'Photo.jpg', type: 'image/jpeg' });
  }

  return (
    <>
      <YardPickerBox
        ref={ref}
        label="File"
        icon="attach-outline"
        text={(value as UploadFile | undefined)?.name}
        hint={`A PDF or a photo, up to ${megabytes(MAX_DOCUMENT_BYTES)}. Only your team can open it.`}
        error={trouble.problems?.[0] ?? error}
        onPress={() =>
          void choose().catch(() => setTrouble({ problems: ['That file could not be opened.'] }))
        }
      />
      <YardButton
        small
        variant="outline"
        icon="camera-outline"
        label="Photograph it"
        onPress={photograph}
      />
      {trouble.isDenied && (
        <CameraOff purpose="photograph this document" otherwise="choose a file" />
      )}
    </>
  );
}

interface Props {
  machineId: string;
  /** Of the document that is renewed. */
  values?: Partial<AddDocumentRequest>;
  onDone: () => void;
}

export function AddDocumentForm({ machineId, values, onDone }: Props): ReactElement {
  const add = useAddDocument(machineId);
  const form = useRequestForm<AddDocumentRequest & { file?: UploadFile }>({
    model: AddDocumentRequest,
    values: { name: '', expiresOn: null, required: false, ...values },
    check: ({ renewsId, expiresOn }): FieldProblems => ({
      ...(!form.getValues('file') && { file: 'Choose a file, or take a photo.' }),
      ...(renewsId && !expiresOn && { expiresOn: 'Choose the last day of the new document.' }),
    }),
    async onSubmit(request): Promise<void> {
      const file = form.getValues('file');
      if (!file) return;
      await add.run({ ...request, file });
      toast('Document saved');
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <FileField />
      <DocumentFields />
      <YardSubmit label="Save document" />
    </YardForm>
  );
}
