import type { MachineCategory } from '@rigyard/core';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YardIconButton, YardText } from '@/components/ui';
import { PhotoPager } from './PhotoPager';

interface Props {
  photos: readonly string[];
  name: string;
  category: MachineCategory;
  start: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, name, category, start, onClose }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={`Photos of ${name}`}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-3 px-6 py-3">
          <YardText variant="strong" numberOfLines={1} className="flex-1">
            {name}
          </YardText>
          <YardIconButton icon="close" label="Close photos" onPress={onClose} />
        </View>
        <PhotoPager photos={photos} name={name} category={category} fit="contain" start={start} />
      </View>
    </Modal>
  );
}
