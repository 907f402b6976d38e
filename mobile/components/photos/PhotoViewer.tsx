import type { MachineCategory } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardFullScreen } from '@/components/ui';
import { PhotoPager } from './PhotoPager';

interface Props {
  photos: readonly string[];
  name: string;
  category: MachineCategory;
  start: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, name, category, start, onClose }: Props): ReactElement {
  return (
    <YardFullScreen
      title={name}
      label={`Photos of ${name}`}
      closeLabel="Close photos"
      onClose={onClose}
    >
      <PhotoPager photos={photos} name={name} category={category} fit="contain" start={start} />
    </YardFullScreen>
  );
}
