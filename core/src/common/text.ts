import { groupThousands } from '../numbers/decimals';

/** Length in Unicode code points, which is how both sides count characters. */
export const characterCount = (text: string): number => [...text].length;

/** `countOf(3, 'day')` is "3 days". */
export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${groupThousands(count)} ${count === 1 ? noun : plural}`;
