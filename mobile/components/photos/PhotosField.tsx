import type { MachineCategory } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PhotoEditor } from './PhotoEditor';

interface Props {
  category: MachineCategory;
  hasCover?: boolean;
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotosField(props: Props): ReactElement {
  const { getValues, control } = useFormContext<{ photos: string[] }>();
  const { value, onChange } = useController({ name: 'photos', control }).field;
  return (
    <PhotoEditor
      {...props}
      photos={value}
      onChange={onChange}
      // The list may have been changed while the new photos were being resized.
      onAdd={(uris) => onChange([...getValues('photos'), ...uris])}
    />
  );
}
