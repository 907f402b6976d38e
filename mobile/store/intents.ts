import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RequestOutcome } from '@rigyard/core';
import { create } from 'zustand';
import { send, type WriteRequest } from '@/api/client';
import { getOutcome } from '@/api/session';
import { newId } from '@/lib/device/new-id';
import {
  ApiFailure,
  leavesOutcomeUnknown,
  NOT_SAVED,
  OFFLINE,
  toFailure,
} from '@/lib/server/failure';
import { keysUnder, readStored, removeUnder, writeDurably } from '@/lib/storage/stored';
import { refetchVisible } from './query-client';
import { currentUserId, userIdOf, useSessionStore } from './session';

/** One write that a person asked for. Its key stays on the device until its outcome is known. */
export interface Intent {
  userId: string;
  key: string;
  /** Starts a sentence: "Recording the payment on INV-00001". */
  what: string;
  /** The form that sent it. After a restart there is none. */
  form?: { closed: AbortSignal; tell: (outcome: RequestOutcome) => void };
}

/** An outcome that no open form is saying. */
export interface Report {
  id: string;
  saved: boolean;
  message: string;
}

interface IntentsState {
  /** Sent, and never answered. */
  unanswered: Intent[];
  reports: Report[];
  /** Counts the writes that have ended, after each of which buttons may have moved. */
  ended: number;
}

const ASK_AGAIN_MS = 2000;

const SAVED_EARLIER = new ApiFailure({
  code: 'already_exists',
  message:
    'Your earlier try went through, so nothing was added. If you mean a second one, confirm again.',
});

export const useIntentsStore = create<IntentsState>(() => ({
  unanswered: [],
  reports: [],
  ended: 0,
}));

const { getState, setState } = useIntentsStore;

const prefixOf = (userId: string): string => `rigyard/intents/${userId}/`;

const slotOf = ({ userId, key }: Intent): string => prefixOf(userId) + key;

export const hasOpenForm = ({ form }: Intent): boolean => !!form && !form.closed.aborted;

function report(saved: boolean, message: string): void {
  setState(({ reports }) => ({ reports: [...reports, { id: newId(), saved, message }] }));
}

export function reportFailure(what: string, failure: ApiFailure): void {
  if (failure !== SAVED_EARLIER) report(false, `${what} did not go through. ${failure.message}`);
}

export const dismissReport = (dismissed: Report): void =>
  setState(({ reports }) => ({ reports: reports.filter((other) => other !== dismissed) }));

/** The server's word is final: it refuses from then on a request that it says was not saved. */
async function findOut(intent: Intent): Promise<RequestOutcome> {
  const session = useSessionStore.getState();
  if (!session.token || userIdOf(session) !== intent.userId) throw OFFLINE;
  const outcome = await getOutcome(intent.key, session.token);
  await AsyncStorage.removeItem(slotOf(intent));
  if (!getState().unanswered.includes(intent)) return outcome;
  setState(({ unanswered }) => ({ unanswered: unanswered.filter((other) => other !== intent) }));

  if (outcome.saved) report(true, `${intent.what} went through as sent. Only the reply was lost.`);
  if (hasOpenForm(intent)) intent.form?.tell(outcome);
  else if (outcome.saved) void refetchVisible();
  else reportFailure(intent.what, NOT_SAVED);
  return outcome;
}

async function follow(intent: Intent): Promise<void> {
  setState(({ unanswered }) => ({ unanswered: [...unanswered, intent] }));
  // The screen's banner takes over from a form that closes.
  intent.form?.closed.addEventListener('abort', () => setState({}));
  while (getState().unanswered.includes(intent)) {
    await findOut(intent).catch(() => new Promise((resume) => setTimeout(resume, ASK_AGAIN_MS)));
  }
}

/** Nothing is sent while an earlier try at the same thing may have been saved. */
async function requireNoEarlierTry(what: string): Promise<void> {
  for (const earlier of getState().unanswered.filter((intent) => intent.what === what)) {
    if ((await findOut(earlier)).saved) throw SAVED_EARLIER;
  }
}

async function sendAndFindOut<Answer>(
  intent: Intent,
  request: WriteRequest<Answer>,
  closed: AbortSignal,
): Promise<Answer> {
  try {
    return await send<Answer>({ ...request, key: intent.key });
  } catch (error) {
    const failure = toFailure(error);
    if (!leavesOutcomeUnknown(failure)) throw failure;
    const { saved, answer } = await new Promise<RequestOutcome>(
      (tell) => void follow({ ...intent, form: { closed, tell } }),
    );
    if (!saved) throw failure.code === 'offline' ? NOT_SAVED : failure;
    if (answer === undefined) throw SAVED_EARLIER;
    return answer as Answer;
  }
}

/** Ends only when the outcome is known. A failure therefore means that this write saved nothing. */
export async function sendOnce<Answer>(
  what: string,
  request: WriteRequest<Answer>,
  formClosed: AbortSignal,
): Promise<Answer> {
  setState({ reports: [] });
  await requireNoEarlierTry(what);
  const intent = { userId: currentUserId() ?? '', key: newId(), what };
  await writeDurably(slotOf(intent), what);
  try {
    return await sendAndFindOut(intent, request, formClosed);
  } finally {
    await AsyncStorage.removeItem(slotOf(intent));
  }
}

export const noteWriteEnded = (): void => setState(({ ended }) => ({ ended: ended + 1 }));

export const closeIntents = (): void => setState({ unanswered: [], reports: [] });

/** Takes up the writes that were under way when the app last stopped. */
export async function openIntents(userId: string): Promise<void> {
  const prefix = prefixOf(userId);
  for (const slot of await keysUnder(prefix)) {
    const what = await readStored<unknown>(slot);
    if (typeof what === 'string') void follow({ userId, key: slot.slice(prefix.length), what });
  }
}

export const eraseIntents = (userId: string): Promise<void> => removeUnder(prefixOf(userId));
