import { thumbnailOf, type MaintenanceRecord } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { YardMachinePhoto, YardPressable } from '@/components/ui';

export function RecordPhotos({
  record: { photos, description },
}: {
  record: MaintenanceRecord;
}): ReactElement {
  const [opened, setOpened] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2 px-5 pb-5">
      {photos.map((photo, index) => (
        <YardPressable
          key={photo}
          label={`Open photo ${index + 1}`}
          onPress={() => setOpened(index)}
        >
          <YardMachinePhoto
            uri={thumbnailOf(photo)}
            category="other"
            className="h-16 w-16 rounded-xl"
          />
        </YardPressable>
      ))}
      {opened !== undefined && (
        <PhotoViewer
          photos={photos}
          name={description}
          category="other"
          start={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
