import { useShallow } from 'zustand/react/shallow';
import { hasOpenForm, useIntentsStore, type Intent, type Report } from '@/store/intents';

export { dismissReport } from '@/store/intents';

/** An open form has sent a write, and what became of it is not known yet. */
export const useIsAwaitingOutcome = (): boolean =>
  useIntentsStore(({ unanswered }) => unanswered.some(hasOpenForm));

/** Writes of unknown outcome whose forms have closed. */
export const useUnanswered = (): Intent[] =>
  useIntentsStore(useShallow(({ unanswered }) => unanswered.filter((sent) => !hasOpenForm(sent))));

export const useReports = (): Report[] => useIntentsStore(({ reports }) => reports);

export const useWritesEnded = (): number => useIntentsStore(({ ended }) => ended);
