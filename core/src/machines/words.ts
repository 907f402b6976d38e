const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae' };

/** Text as it is compared: without case or accents. */
export const foldText = (text: string): string =>
  // Nearly all text is ASCII, and an import or a search folds thousands of names.
  /^[ -~\n]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßøłđıæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Folded words, without the punctuation between them. */
export const wordsOf = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
