import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 200;

/** The text as it stood when typing last paused, so that not every key sends a request. */
export function useTypedText(text: string): string {
  const [typed, setTyped] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setTyped(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return typed;
}
