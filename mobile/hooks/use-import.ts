import { columnsToText, type ChosenColumns } from '@rigyard/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { send, type WriteRequest } from '@/api/client';
import { importSheet } from '@/api/imports';
import { pickSpreadsheet } from '@/lib/files/pick-spreadsheet';
import type { ApiFailure } from '@/lib/server/failure';
import type { UploadFile } from '@/lib/server/upload-form';
import type { Write } from './use-write';

/** How a file is to be read. A preview always stands for exactly one of these. */
interface Reading<Options> {
  file: UploadFile;
  columns: ChosenColumns;
  options: Partial<Options>;
}

export interface SheetImport<Result, Options = object> {
  file: UploadFile | undefined;
  options: Partial<Options>;
  result: Result | undefined;
  /** While a file is with the server: the share of it that has been sent. */
  sent: number | undefined;
  error: unknown;
  pick: () => void;
  /** Reads a column as another field, or with null leaves it out. */
  choose: (place: number, field: string | null) => void;
  setOptions: (options: Partial<Options>) => void;
  save: Write<UploadFile, Result>;
}

interface ImportSteps<Result, Options> extends Pick<
  SheetImport<Result, Options>,
  'result' | 'options'
> {
  /** For the declaration of the write that saves what is previewed. */
  saving: {
    request: (file: UploadFile, more?: Partial<Options>) => Promise<WriteRequest<Result>>;
    onSaved: (result: Result) => void;
  };
  savedBy: (save: Write<UploadFile, Result>) => SheetImport<Result, Options>;
}

/** Picking a spreadsheet and previewing it at `path`, again after each change to how it is read. */
export function useImport<Result, Options = object>(path: string): ImportSteps<Result, Options> {
  const [shown, setShown] = useState<Reading<Options> & { result?: Result }>();
  const [sent, setSent] = useState(0);
  const [error, setError] = useState<unknown>();
  const { file, result, columns = {}, options = {} } = shown ?? {};

  function upload(reading: Reading<Options>, preview: boolean): Promise<WriteRequest<Result>> {
    setSent(0);
    setError(undefined);
    const query = { ...reading.options, preview, columns: columnsToText(reading.columns) };
    return importSheet(path, reading.file, query, setSent);
  }

  const preview = useMutation({
    networkMode: 'always',
    mutationFn: async (reading: Reading<Options>) =>
      setShown({ ...reading, result: await send(await upload(reading, true)) }),
    onError: (failure) => setError(failure),
  });
  const readAgain = (change: Partial<Reading<Options>>): void =>
    shown && preview.mutate({ ...shown, ...change });

  async function pick(save: Write<UploadFile, Result>): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    const reading = { file: picked, columns: {}, options: {} };
    setShown(reading);
    save.reset();
    preview.mutate(reading);
  }

  function choose(place: number, field: string | null): void {
    const others = Object.entries(columns).map(([at, was]) => [at, was === field ? null : was]);
    readAgain({ columns: { ...Object.fromEntries(others), [place]: field } });
  }

  return {
    result,
    options,
    saving: {
      request: (picked, more) =>
        upload({ file: picked, columns, options: { ...options, ...more } }, false),
      onSaved: (saved) => setShown((before) => before && { ...before, result: saved }),
    },
    savedBy: (save) => ({
      file,
      options,
      result,
      error,
      sent: preview.isPending || save.isPending ? sent : undefined,
      pick: () => void pick(save).catch(setError),
      choose,
      setOptions: (changed) => readAgain({ options: { ...options, ...changed } }),
      save: {
        ...save,
        run: (picked) =>
          save.run(picked).catch(async (failure: ApiFailure) => {
            if (shown && failure.code === 'edit_conflict') await preview.mutateAsync(shown);
            throw failure;
          }),
      },
    }),
  };
}
