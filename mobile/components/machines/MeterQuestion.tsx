import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { YardButton, YardNotice } from '@/components/ui';
import type { OpenQuestion } from '@/hooks/use-meter-question';

/** Goes inside the form whose reading is doubted. It is no sheet, since that form may be in one. */
export function MeterQuestion({
  question,
}: {
  question: OpenQuestion | null;
}): ReactElement | null {
  const { subscribe } = useFormContext();
  // The form counts as being sent while it waits here, so its own guard is off.
  usePreventRemove(question !== null, () => question?.answer(false));
  useEffect(() => {
    if (!question) return;
    // Confirming sends the form as it was when asked, so typing more withdraws the question.
    return subscribe({
      formState: { values: true },
      callback: ({ name }) => name && question.answer(false),
    });
  }, [question, subscribe]);

  if (!question) return null;
  return (
    <View className="gap-3">
      <YardNotice tone="amber" title="Is this meter reading right?" message={question.message} />
      <View className="flex-row gap-3">
        <YardButton
          small
          variant="outline"
          className="flex-1"
          label="Correct it"
          onPress={() => question.answer(false)}
        />
        <YardButton
          small
          variant="outline"
          className="flex-1"
          label="Confirm reading"
          onPress={() => question.answer(true)}
        />
      </View>
    </View>
  );
}
