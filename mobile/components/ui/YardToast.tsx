import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { YardText } from './YardText';

const SHOWN_MS = 3500;
const ABOVE_FOOTER = 96;

const useToast = create<{ shown: { message: string } | null }>(() => ({ shown: null }));

/** Says that something worked. A failure belongs beside its cause, where it stays. */
export function toast(message: string): void {
  useToast.setState({ shown: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function YardToastHost(): ReactElement {
  const { shown } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View
      role="status"
      className="absolute inset-x-6 items-center"
      style={{ bottom: bottom + ABOVE_FOOTER, pointerEvents: 'none' }}
    >
      {shown && (
        <View className="rounded-control border border-outline bg-raised px-5 py-3">
          <YardText variant="tag">{shown.message}</YardText>
        </View>
      )}
    </View>
  );
}
