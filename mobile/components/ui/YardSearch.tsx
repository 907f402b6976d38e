import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { TYPING_PAUSE_MS } from '@/hooks/use-typed-text';
import { YardIconButton } from './YardButton';
import { YardIcon } from './YardIcon';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** How long typing must pause before `onChange` hears of it. */
  pauseMs?: number;
}

export function YardSearch({
  label,
  value,
  onChange,
  pauseMs = TYPING_PAUSE_MS,
}: Props): ReactElement {
  const [draft, setDraft] = useState<string>();
  const [focused, setFocused] = useState(false);
  const report = useEffectEvent(onChange);
  if (draft === value) setDraft(undefined);

  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => report(draft), pauseMs);
    return () => clearTimeout(timer);
  }, [draft, pauseMs]);

  const text = draft ?? value;
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-2 rounded-control border bg-card pl-4 pr-1 ${focused ? 'border-ink' : 'border-outline'}`}
    >
      <YardIcon name="search" size={18} color="faint" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS.faint}
        value={text}
        onChangeText={setDraft}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        className="min-w-0 flex-1 self-stretch font-regular text-[16px] text-ink"
      />
      {text !== '' && (
        <YardIconButton plain icon="close" label="Clear search" onPress={() => setDraft('')} />
      )}
    </View>
  );
}
