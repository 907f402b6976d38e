import { countOf } from '../common/text';
import { fromScaled } from './decimals';

export type DecimalMark = '.' | ',';

export type Reading = { ok: true; value: number } | { ok: false; problem: string };

const refuse = (problem: string): Reading => ({ ok: false, problem });

// Thousands, in the Western or the Indian pattern, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}(?:([.,_])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const LONE_GROUP = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function scale(whole: string, fraction: string, decimals: number): Reading {
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return refuse(
      decimals === 0 ? 'Enter a whole number.' : `Use at most ${countOf(decimals, 'decimal')}.`,
    );
  }
  const value = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return Number.isSafeInteger(value) ? { ok: true, value } : refuse('That number is too large.');
}

/**
 * Reads a number as people write it, into whole steps of 10^-decimals.
 * "1,250" could mean two things; `decimalMark`, the writer's own, settles it where it safely can.
 */
export function readScaled(text: string, decimals: number, decimalMark?: DecimalMark): Reading {
  const typed = text
    .normalize('NFKC')
    .trim()
    .replace(/[\s'’]/g, '_');
  if (/^[-−(]/.test(typed) && /\d/.test(typed)) return refuse('Enter zero or more.');

  const [, head, mark, tail] = LONE_GROUP.exec(typed) ?? [];
  if (head && tail) {
    const fitsAsFraction = decimals >= 3;
    const isOwnMark = decimalMark === mark;
    if (fitsAsFraction && isOwnMark) return scale(head, tail, decimals);
    const isThousands = !isOwnMark && !fitsAsFraction && (decimalMark || decimals === 0);
    if (isThousands) return scale(typed, '', decimals);
    return refuse(
      `"${typed}" could mean two things. Write ${head}${tail} for thousands, or ` +
        (fitsAsFraction ? `${typed}0 for a fraction.` : `at most ${countOf(decimals, 'decimal')}.`),
    );
  }
  if (/^\d+$/.test(typed) || GROUPED.test(typed)) return scale(typed, '', decimals);

  const [, whole = '', point, fraction = ''] = /^([\d.,_]*)([.,])(\d*)$/.exec(typed) ?? [];
  const wholeIsClear = /^\d*$/.test(whole) || GROUPED.test(whole);
  if (point && (whole || fraction) && wholeIsClear && !whole.includes(point)) {
    return scale(whole, fraction, decimals);
  }
  return refuse('Enter a number.');
}

/** Reads a quantity, rate or meter into the decimal that JSON carries. */
export function readDecimal(text: string, decimals: number, decimalMark?: DecimalMark): Reading {
  const reading = readScaled(text, decimals, decimalMark);
  return reading.ok ? { ok: true, value: fromScaled(reading.value, decimals) } : reading;
}
