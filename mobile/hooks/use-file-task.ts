import type { Business } from '@rigyard/core';
import { useMutation } from '@tanstack/react-query';
import { saveServerFile } from '@/lib/files/save-file';
import { useBusiness } from './use-session';

/** Something fetched and then saved or printed. */
export interface FileTask {
  start: () => void;
  isBusy: boolean;
  error: Error | null;
}

export function useFileTask(work: (business: Business) => Promise<void>): FileTask {
  const { business } = useBusiness();
  const { mutate, isPending, error } = useMutation({ networkMode: 'always', mutationFn: work });
  return { start: () => business && mutate(business), isBusy: isPending, error };
}

export const useBusinessCsv = (name: `${string}.csv`): FileTask =>
  useFileTask(({ id }) => saveServerFile(`/businesses/${id}/${name}`, name));
