import { usePreventRemove } from '@react-navigation/native';
import type { MeterAnswer } from '@rigyard/core';
import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { YardSubmit } from '@/components/form';
import { YardButton, YardNotice, type ButtonProps } from '@/components/ui';
import type { MeterCheck, OpenQuestion } from '@/hooks/use-meter-question';
import type { FailureBody } from '@/lib/server/failure';

interface AnswersProps {
  doubt: FailureBody;
  onAnswer: (answer: MeterAnswer) => void;
}

/** The ways to stand by a doubted reading. One that has fallen may be from a new meter. */
export function MeterAnswers({ doubt, onAnswer }: AnswersProps): ReactElement {
  const button = (label: string, meterReplaced?: boolean): ReactElement => (
    <YardButton
      small
      variant="outline"
      className="grow"
      label={label}
      onPress={() => onAnswer({ confirmMeter: true, meterReplaced })}
    />
  );
  if (!doubt.details?.mayBeReplaced) return button('Confirm reading');
  return (
    <>
      {button('Confirm reading', false)}
      {button('The meter was replaced', true)}
    </>
  );
}

/** Goes inside the form whose reading is doubted. It is no sheet, since that form may be in one. */
export function MeterQuestion({ question }: { question: OpenQuestion }): ReactElement {
  const { subscribe } = useFormContext();
  // The form counts as being sent while it waits here, so its own guard is off.
  usePreventRemove(true, () => question.answer());
  useEffect(() => {
    // Confirming sends the form as it was when asked, so typing more withdraws the question.
    return subscribe({
      formState: { values: true },
      callback: ({ name }) => name && question.answer(),
    });
  }, [question, subscribe]);

  return (
    <View className="gap-3">
      <YardNotice
        tone="amber"
        title="Is this meter reading right?"
        message={question.doubt.message}
      />
      <View className="flex-row flex-wrap gap-3">
        <YardButton
          small
          variant="outline"
          className="grow"
          label="Correct it"
          onPress={() => question.answer()}
        />
        <MeterAnswers doubt={question.doubt} onAnswer={question.answer} />
      </View>
    </View>
  );
}

/** A form's button, which gives its place to the question while there is one. */
export function MeterSubmit({
  meter: { question },
  ...button
}: { meter: MeterCheck } & Pick<ButtonProps, 'label' | 'disabled'>): ReactElement {
  return question ? <MeterQuestion question={question} /> : <YardSubmit {...button} />;
}
