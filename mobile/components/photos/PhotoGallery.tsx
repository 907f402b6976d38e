import type { MachineCategory } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardMachinePhoto } from '@/components/ui';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: readonly string[];
  category: MachineCategory;
  name: string;
}

/** A machine's photos, the cover first. Tapping one opens it full screen. */
export function PhotoGallery({ photos, category, name }: Props): ReactElement {
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) {
    return <YardMachinePhoto category={category} className="aspect-[5/2] w-full rounded-card" />;
  }
  return (
    <View className="aspect-[3/2] w-full overflow-hidden rounded-card bg-raised">
      {/* A new cover starts it afresh. Left alone, it stays with the photo that it was showing. */}
      <PhotoPager
        key={photos[0]}
        photos={photos}
        name={name}
        category={category}
        fit="cover"
        onOpen={setOpened}
      />
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          name={name}
          category={category}
          start={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}
