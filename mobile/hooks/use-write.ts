import { shownHeaderOf } from '@rigyard/core';
import { notifyManager } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { send, type WriteRequest } from '@/api/client';
import { isRefusal, toFailure, type ApiFailure, type FailureCode } from '@/lib/server/failure';
import { refreshEverything, refreshMe } from '@/store/account';
import { noteWriteEnded, reportFailure, sendOnce } from '@/store/intents';
import { refetchTouched } from '@/store/query-client';
import type { Touched } from '@/store/query-keys';
import { requireConnection } from '@/store/sync';

export interface WriteDeclaration<Input, Result> {
  /**
   * Starts a sentence about its outcome: "Voiding INV-00001". Null where a repeat does no harm and
   * nobody needs to be told, such as marking a notification read.
   */
  what: string | null;
  request: (input: Input) => WriteRequest<Result> | Promise<WriteRequest<Result>>;
  /**
   * The fields of the record on screen that the person's decision rests on, or null if none can
   * change. A PATCH is held only to those that it replaces, so an edit can give the whole record.
   */
  shown: object | null;
  /** Figures that follow from what is typed, and so are taken as they stand when it is sent. */
  preview?: object;
  touches: readonly Touched[];
  /** Runs once it is saved, before anything is fetched again. */
  onSaved?: (result: Result) => unknown;
}

export interface Write<Input = void, Result = void> {
  /** Ends once the outcome is known. Throws an `ApiFailure`, which means that nothing was saved. */
  run: (input: Input) => Promise<Result>;
  isPending: boolean;
  failure: ApiFailure | null;
  reset: () => void;
  shown: object | null;
  /** Takes the record as it is now shown in place of the one that the hook started with. */
  markSeen: () => void;
}

export const pick = <Shape extends object, Field extends keyof Shape>(
  record: Shape,
  ...fields: Field[]
): Pick<Shape, Field> =>
  Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<Shape, Field>;

/** These name the new figure, so the next tap confirms it. */
const ASKS_AGAIN: readonly FailureCode[] = ['edit_conflict', 'exceeds_balance'];

function heldTo<Result>(request: WriteRequest<Result>, moments: (object | null)[]): typeof request {
  const isHeld = ([field]: [string, unknown]): boolean =>
    request.method !== 'PATCH' || Reflect.get(request.body as object, field) !== undefined;
  const held = moments.map((shown) =>
    Object.fromEntries(Object.entries(shown ?? {}).filter(isHeld)),
  );
  return { ...request, shown: shownHeaderOf(...held) };
}

/** Waits until screens have been told of the new answers too. */
async function refetched(...fetches: unknown[]): Promise<void> {
  await Promise.all(fetches);
  noteWriteEnded();
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/**
 * A write that needs the server now, and is never queued. It is refused unless the record is as it
 * was when the hook mounted, so a change that slips into an open form is asked about too.
 */
export function useWrite<Input = void, Result = void>(
  declaration: WriteDeclaration<Input, Result>,
): Write<Input, Result> {
  const [state, setState] = useState<{ isPending?: true; failure?: ApiFailure }>({});
  const latest = useRef(declaration);
  const seen = useRef(declaration.shown);
  const form = useRef(new AbortController());
  /** Set until a refusal is on screen. The change behind it may take the form away first. */
  const reportInstead = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    latest.current = declaration;
    seen.current ??= declaration.shown;
  });
  useEffect(() => {
    if (state.failure) reportInstead.current = undefined;
  }, [state]);
  useEffect(() => {
    const opened = (form.current = new AbortController());
    return () => {
      opened.abort();
      reportInstead.current?.();
    };
  }, []);

  const run = useCallback(async (input: Input): Promise<Result> => {
    const { what, request, shown, preview, touches, onSaved } = latest.current;
    const closed = form.current.signal;
    const moments = [seen.current, shown, preview ?? null];
    setState({ isPending: true });
    try {
      await requireConnection();
      const held = heldTo(await request(input), moments);
      const result = await (what ? sendOnce(what, held, closed) : send(held));
      await onSaved?.(result);
      await refetched(refetchTouched(touches), touches.includes('me') && refreshMe());
      seen.current = null;
      setState({});
      return result;
    } catch (thrown) {
      const failure = toFailure(thrown);
      // Such a refusal means that the screen was out of date, in ways that nobody has declared.
      if (isRefusal(failure) && failure.code !== 'invalid') await refetched(refreshEverything());
      if (ASKS_AGAIN.includes(failure.code)) seen.current = null;
      if (what) reportInstead.current = () => reportFailure(what, failure);
      if (closed.aborted) reportInstead.current?.();
      setState({ failure });
      throw failure;
    }
  }, []);

  return {
    run,
    isPending: !!state.isPending,
    failure: state.failure ?? null,
    reset: useCallback(() => setState(({ isPending }) => ({ isPending })), []),
    shown: declaration.shown,
    markSeen: useCallback(() => void (seen.current = latest.current.shown), []),
  };
}
