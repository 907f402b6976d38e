import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { AboveKeyboard } from './AboveKeyboard';
import { YardButton, YardIconButton } from './YardButton';
import { useIsSeen, YardOnceSeen } from './YardOnceSeen';
import { YardText } from './YardText';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A form inside a sheet says here that it holds typed input, and the sheet then asks before closing. */
export const SheetInputContext = createContext<((holdsInput: boolean) => void) | null>(null);

/** Its content is mounted only while it is open, and takes no taps until it has been seen. */
export function YardSheet({ open, ...sheet }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'open'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const [holdsInput, setHoldsInput] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const [rise] = useState(() => new Animated.Value(48));
  const isSeen = useIsSeen(title);
  const dismiss = holdsInput ? () => setIsAsking(true) : onClose;

  // The modal's own animation would keep iOS from opening a second sheet as this one closes.
  useEffect(() => {
    const slide = Animated.timing(rise, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return slide.stop;
  }, [rise]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <AboveKeyboard>
        <View
          className={`flex-1 items-center bg-canvas/80 ${isDesktop ? 'justify-center pb-6' : 'justify-end'}`}
          style={{ paddingTop: insets.top + LAYOUT.margin }}
        >
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={isSeen ? dismiss : undefined}
          />
          <Animated.View
            style={{
              width: '100%',
              maxWidth: 520,
              flexShrink: 1,
              transform: [{ translateY: rise }],
            }}
          >
            <View
              className={`shrink border border-outline/40 bg-card ${isDesktop ? 'rounded-[28px]' : 'rounded-t-[28px] border-b-0'}`}
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 pb-2 pl-6 pr-4 pt-4">
                <YardText
                  variant="heading"
                  role="heading"
                  aria-level={2}
                  numberOfLines={3}
                  className="min-w-0 flex-1"
                >
                  {title}
                </YardText>
                <YardIconButton icon="close" label="Close" onPress={dismiss} />
              </View>
              {isAsking && (
                <View role="alert" className="mx-6 mb-2 gap-3 rounded-control bg-raised p-4">
                  <YardText variant="strong">Discard what you entered?</YardText>
                  <View className="flex-row gap-3">
                    <YardButton
                      small
                      variant="outline"
                      label="Keep editing"
                      onPress={() => setIsAsking(false)}
                      className="flex-1"
                    />
                    <YardButton
                      small
                      variant="danger"
                      label="Discard"
                      onPress={onClose}
                      className="flex-1"
                    />
                  </View>
                </View>
              )}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: 14, padding: LAYOUT.margin, paddingTop: 8 }}
              >
                <SheetInputContext value={setHoldsInput}>
                  <YardOnceSeen isSeen={isSeen}>{children}</YardOnceSeen>
                </SheetInputContext>
              </ScrollView>
            </View>
          </Animated.View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}
