import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function onKeyboardChange(listener: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Android reports a closed keyboard as ending where the system bars do, which would leave a gap.
const shouldAvoid = (): boolean => Platform.OS !== 'android' || Keyboard.isVisible();

/** Fills the window, less the keyboard. Its content leaves room for the home bar itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={useSyncExternalStore(onKeyboardChange, shouldAvoid)}
      // The room for the home bar lies under the keyboard once that is open.
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
