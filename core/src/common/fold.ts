/** Letters that Unicode does not take apart into a plain letter and its accent. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Lower case, without accents. */
export const plainLetters = (text: string): string =>
  // Nearly all text is ASCII, and an import or a search folds thousands of names.
  /^[ -~\n]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øłđðħıςßæœþ]/g, (letter) => PLAIN[letter] ?? letter);

/**
 * What a search compares: the text without case, accents, spacing or punctuation. The database has
 * the same function, so this names ranges and not Unicode classes, which PostgreSQL lacks.
 */
export const fold = (text: string): string =>
  plainLetters(text).replace(
    /[^0-9a-z\u00c0-\uffff]|[\u02b9-\u02ff\u2000-\u206f\u2212\u3001-\u3003\ufeff]/g,
    '',
  );
