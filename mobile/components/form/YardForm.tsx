import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FormProvider,
  useController,
  useFormState,
  type ControllerRenderProps,
  type FieldValues,
} from 'react-hook-form';
import { Platform, View } from 'react-native';
import {
  SheetInputContext,
  useIsSeen,
  YardButton,
  YardConfirmSheet,
  YardOnceSeen,
  YardOutcome,
  type ButtonProps,
} from '@/components/ui';
import { useIsAwaitingOutcome } from '@/hooks/use-outcomes';
import type { RequestForm, Submission } from './use-request-form';

const SubmissionContext = createContext<Submission | null>(null);

export function useSubmission(): Submission {
  const submission = useContext(SubmissionContext);
  if (!submission) throw new Error('A field needs a YardForm around it.');
  return submission;
}

/** Tells the form that this path's error has a place on screen. */
export function useShownField(name: string): void {
  const { shownFields } = useSubmission();
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
}

export function useField(name: string): ControllerRenderProps & { error: string | undefined } {
  const { field, fieldState } = useController({ name });
  useShownField(name);
  return { ...field, error: fieldState.error?.message };
}

function useHoldsInput(): boolean {
  const { isDirty, isSubmitting } = useFormState();
  const isAwaitingOutcome = useIsAwaitingOutcome();
  const holdsInput = isDirty && (!isSubmitting || isAwaitingOutcome);
  useEffect(() => {
    if (!holdsInput || Platform.OS !== 'web') return;
    // The browser then asks before it reloads or closes the page.
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [holdsInput]);
  return holdsInput;
}

function SheetGuard({ onChange }: { onChange: (holdsInput: boolean) => void }): null {
  const holdsInput = useHoldsInput();
  useEffect(() => {
    onChange(holdsInput);
    return () => onChange(false);
  }, [onChange, holdsInput]);
  return null;
}

function ScreenGuard(): ReactElement {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<NavigationAction>();
  usePreventRemove(useHoldsInput(), ({ data }) => setLeave(data.action));

  return (
    <YardConfirmSheet
      danger
      open={!!leave}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leave && navigation.dispatch(leave)}
      onClose={() => setLeave(undefined)}
    />
  );
}

interface Props<Request extends FieldValues> {
  form: RequestForm<Request>;
  /** Asks before leaving the screen with unsaved input. In a sheet it always asks. */
  guard?: boolean;
  children: ReactNode;
}

export function YardForm<Request extends FieldValues>({
  form,
  guard,
  children,
}: Props<Request>): ReactElement {
  const tellSheet = useContext(SheetInputContext);
  return (
    <FormProvider {...form}>
      <SubmissionContext value={form}>
        {children}
        {tellSheet ? <SheetGuard onChange={tellSheet} /> : guard && <ScreenGuard />}
      </SubmissionContext>
    </FormProvider>
  );
}

interface SubmitProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** A second way to send the form. */
  beside?: ReactNode;
}

export function YardSubmit({ beside, ...button }: SubmitProps): ReactElement {
  const { submit, refusal, shownFields } = useSubmission();
  const { isDirty, isSubmitting, errors } = useFormState();
  // A marked field may be out of sight, unless it is the only one.
  const hasMarks = shownFields.size > 1 && Object.keys(errors).length > 0;
  const message = refusal ?? (hasMarks && 'Check the marked fields.');
  // Someone who has filled the form in has seen it, though not yet what a refusal says.
  const isSeen = useIsSeen(refusal) || (isDirty && !refusal);
  return (
    <View className="gap-3">
      <YardOutcome isSending={isSubmitting} refusal={message || undefined} />
      <YardOnceSeen isSeen={isSeen}>
        <View className="flex-row gap-3">
          {!isSubmitting && beside}
          <YardButton className="shrink grow" {...button} busy={isSubmitting} onPress={submit} />
        </View>
      </YardOnceSeen>
    </View>
  );
}
