import { plainLetters } from '../common/fold';

/** Folded words, without the punctuation between them. */
export const wordsOf = (text: string): string[] =>
  plainLetters(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
