import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YardIconButton } from './YardButton';
import { YardText } from './YardText';

interface Props {
  title: string;
  /** For a screen reader, where the title is not enough. */
  label?: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app, for what needs the whole screen and must not scroll. */
export function YardFullScreen({
  title,
  label = title,
  closeLabel = 'Close',
  onClose,
  children,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-3 px-6 py-3">
          <YardText variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </YardText>
          <YardIconButton icon="close" label={closeLabel} onPress={onClose} />
        </View>
        {children}
      </View>
    </Modal>
  );
}
