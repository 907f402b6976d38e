import type { MeterAnswer } from '@rigyard/core';
import { useState } from 'react';
import { set } from 'react-hook-form';
import { ApiFailure, toFailure, type FailureBody } from '@/lib/server/failure';

export interface OpenQuestion {
  doubt: FailureBody;
  /** With no answer, the reading goes back to be corrected. */
  answer: (given?: MeterAnswer) => void;
}

export interface MeterCheck {
  question: OpenQuestion | null;
  /**
   * Saves something that holds a meter reading. If the reading is doubted, it asks, and saves
   * again once that is confirmed. Otherwise it throws the doubt as the `hourMeter` field's error.
   */
  send: <Saved>(save: (answer?: MeterAnswer) => Promise<Saved>) => Promise<Saved>;
  /** The same for a request with several machines' readings, each of which may be doubted in turn. */
  sendEach: <Request extends object, Saved>(
    request: Request,
    save: (request: Request) => Promise<Saved>,
  ) => Promise<Saved>;
}

export function useMeterQuestion(): MeterCheck {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  async function askAbout(error: unknown): Promise<{ path: string; given: MeterAnswer }> {
    const doubt = toFailure(error);
    if (doubt.code !== 'meter_doubtful') throw error;
    const path =
      Object.keys(doubt.fields ?? {}).find((each) => each.endsWith('.hourMeter')) ?? 'hourMeter';
    const given = await new Promise<MeterAnswer | undefined>((answer) =>
      setQuestion({ doubt, answer }),
    );
    setQuestion(null);
    if (given) return { path, given };
    const { message } = doubt;
    throw new ApiFailure({ code: 'invalid', message, fields: { [path]: message } });
  }

  const sendEach: MeterCheck['sendEach'] = (request, save) =>
    save(request).catch(async (error: unknown) => {
      const { path, given } = await askAbout(error);
      const answered = JSON.parse(JSON.stringify(request)) as typeof request;
      for (const [name, value] of Object.entries(given))
        set(answered, path.replace(/hourMeter$/, name), value);
      return sendEach(answered, save);
    });

  return {
    question,
    send: (save) => save().catch(async (error: unknown) => save((await askAbout(error)).given)),
    sendEach,
  };
}
