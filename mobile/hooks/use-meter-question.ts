import type { MeterAnswer } from '@rigyard/core';
import { useState } from 'react';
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
}

export function useMeterQuestion(): MeterCheck {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  return {
    question,
    async send(save) {
      try {
        return await save();
      } catch (error) {
        const doubt = toFailure(error);
        if (doubt.code !== 'meter_doubtful') throw error;
        const given = await new Promise<MeterAnswer | undefined>((answer) =>
          setQuestion({ doubt, answer }),
        );
        setQuestion(null);
        if (given) return save(given);
        const { message } = doubt;
        throw new ApiFailure({ code: 'invalid', message, fields: { hourMeter: message } });
      }
    },
  };
}
