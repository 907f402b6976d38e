import { MAX_PHOTOS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { AddPhotos } from '@/components/photos/AddPhotos';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { PhotoProgress } from '@/components/photos/PhotoProgress';
import { setPhotos, useCanChange, type ShownMachine } from '@/hooks/machines';

/** A machine with no photo takes its first ones here, without a visit to the form. */
export function MachinePhotos({ machine }: { machine: ShownMachine }): ReactElement {
  const { photos, category, name } = machine;
  const canAdd = useCanChange(machine) && photos.length === 0;
  return (
    <>
      <PhotoGallery photos={photos} category={category} name={name} />
      {photos.map((uri, index) => (
        <PhotoProgress key={uri} uri={uri} number={index + 1} category={category} />
      ))}
      <AddPhotos room={canAdd ? MAX_PHOTOS : 0} onAdd={(uris) => setPhotos(machine, uris)} />
    </>
  );
}
