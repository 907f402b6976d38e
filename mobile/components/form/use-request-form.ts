import type { FieldProblems, Model } from '@rigyard/core';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { toFailure } from '@/lib/server/failure';
import { isUnreadable, toRequest } from './to-request';

interface Options<Request> {
  model: Model<Request & object>;
  /** Shaped like the request, with money in minor units. Read once, when the form opens. */
  values?: { [Name in keyof NoInfer<Request>]?: unknown };
  /** Rules that span fields, or that need more than the model knows. */
  check?: (request: Request) => FieldProblems | undefined;
  /** Whatever it throws is shown in the form. */
  onSubmit: (request: Request) => unknown;
}

export interface Submission {
  submit: () => Promise<void>;
  /** Why the last attempt failed, unless a field on screen already says so. */
  refusal: string | undefined;
  /** For a part of the form that says the same, with a way out. */
  dropRefusal: () => void;
  /** The fields on screen, which can show their own errors. */
  shownFields: Set<string>;
}

export type RequestForm<Request extends FieldValues> = UseFormReturn<Request> &
  Submission & {
    /** For a second button, which sends the form with these fields too. */
    submitWith: (more: Partial<Request>) => Promise<void>;
  };

export function useRequestForm<Request extends FieldValues>({
  model,
  values,
  check,
  onSubmit,
}: Options<Request>): RequestForm<Request> {
  const [refusal, setRefusal] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());
  const isSending = useRef(false);
  const sentWith = useRef<Partial<Request>>({});

  function judge(entered: Request): { request?: Request; problems: FieldProblems } {
    const checked = toRequest<Request>(model, { ...entered, ...sentWith.current });
    if (!checked.ok) return { problems: checked.fields };
    return { request: { ...checked.value }, problems: check?.(checked.value) ?? {} };
  }

  const form = useForm<Request>({
    defaultValues: values as DefaultValues<Request>,
    resolver(entered) {
      const { request, problems } = judge(entered);
      const errors: FieldErrors<Request> = {};
      for (const [path, message] of Object.entries(problems))
        set(errors, path, { type: 'model', message });
      return request && Object.keys(errors).length === 0
        ? { values: request, errors: {} }
        : { values: {}, errors };
    },
  });

  const unshown = (problems: FieldProblems): string | undefined =>
    Object.entries(problems).find(([path]) => !shownFields.has(path))?.[1];

  async function send(request: Request): Promise<void> {
    try {
      await onSubmit(request);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      const { fields = {}, message } = toFailure(error);
      const shown = Object.entries(fields).filter(([path]) => shownFields.has(path));
      shown.forEach(([path, problem], index) =>
        form.setError(path as Path<Request>, { message: problem }, { shouldFocus: index === 0 }),
      );
      setRefusal(unshown(fields) ?? (shown.length > 0 ? undefined : message));
    }
  }

  async function submitWith(more: Partial<Request>): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    sentWith.current = more;
    setRefusal(undefined);
    try {
      await form.handleSubmit(send, () => setRefusal(unshown(judge(form.getValues()).problems)))();
    } finally {
      isSending.current = false;
      sentWith.current = {};
    }
  }

  return {
    ...form,
    submit: () => submitWith({}),
    submitWith,
    refusal,
    dropRefusal: () => setRefusal(undefined),
    shownFields,
  };
}

/** A field's value as it is typed. Undefined while it is blank or not a number. */
export function useFieldValue<Request extends FieldValues, Name extends Path<Request>>(
  { control }: UseFormReturn<Request>,
  name: Name,
): NonNullable<PathValue<Request, Name>> | undefined {
  const value = useWatch({ control, name });
  return isUnreadable(value) ? undefined : (value ?? undefined);
}
