import { useMutation } from '@tanstack/react-query';
import { isRefusal, toFailure, type ApiFailure } from '@/lib/server/failure';
import { refreshEverything } from '@/store/account';
import { requireConnection } from '@/store/sync';

export interface Write<Input = void, Result = void> {
  /** Throws an `ApiFailure`. */
  run: (input: Input) => Promise<Result>;
  isPending: boolean;
  failure: ApiFailure | null;
  reset: () => void;
}

/**
 * A write that needs the server now, and is never queued. One write can move figures on many
 * screens, so all of them are fetched again instead of a list that somebody must keep complete.
 */
export function useWrite<Input = void, Result = void>(
  send: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  const { mutateAsync, isPending, error, reset } = useMutation<Result, ApiFailure, Input>({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(input) {
      try {
        await requireConnection();
        const result = await send(input);
        await refreshEverything();
        return result;
      } catch (thrown) {
        const failure = toFailure(thrown);
        // Such a refusal means that the screen was out of date.
        if (isRefusal(failure) && failure.code !== 'invalid') await refreshEverything();
        throw failure;
      }
    },
  });
  return { run: mutateAsync, isPending, failure: error, reset };
}
