import { useState } from 'react';
import { ApiFailure, toFailure } from '@/lib/server/failure';

export interface OpenQuestion {
  message: string;
  answer: (isRight: boolean) => void;
}

export interface MeterCheck {
  question: OpenQuestion | null;
  /**
   * Saves something that holds a meter reading. If the reading is doubted, it asks, and saves
   * again once that is confirmed. Otherwise it throws the doubt as the `hourMeter` field's error.
   */
  send: <Saved>(save: (confirmMeter?: true) => Promise<Saved>) => Promise<Saved>;
}

export function useMeterQuestion(): MeterCheck {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  return {
    question,
    async send(save) {
      try {
        return await save();
      } catch (error) {
        const { code, message } = toFailure(error);
        if (code !== 'meter_doubtful') throw error;
        const isRight = await new Promise<boolean>((answer) => setQuestion({ message, answer }));
        setQuestion(null);
        if (isRight) return save(true);
        throw new ApiFailure({ code: 'invalid', message, fields: { hourMeter: message } });
      }
    },
  };
}
