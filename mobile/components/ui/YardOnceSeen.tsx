import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** Longer than the gap of a slow double tap, and shorter than it takes to read and decide. */
export const SEEN_MS = 600;

/** True around whatever has only just appeared, and so takes no taps yet. */
export const UnseenContext = createContext(false);

/** False for a moment after mounting, and again whenever `content` changes. */
export function useIsSeen(content: string | number | undefined): boolean {
  const [seen, setSeen] = useState<{ content: typeof content }>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen({ content }), SEEN_MS);
    return () => {
      clearTimeout(timer);
      setSeen(undefined);
    };
  }, [content]);
  return !!seen && seen.content === content;
}

interface Props {
  isSeen: boolean;
  children: ReactNode;
}

/** Whatever can be tapped inside is disabled until it has been seen, without looking any different. */
export function YardOnceSeen({ isSeen, children }: Props): ReactElement {
  return <UnseenContext value={useContext(UnseenContext) || !isSeen}>{children}</UnseenContext>;
}
