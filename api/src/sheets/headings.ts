import { isCurrency, wordsOf } from '@rigyard/core';
import type { Columns } from './read-sheet';
import { textOf, type Cell } from './table';

const LONGEST_HEADING = 80;
const REMARKS = ['in', 'yes', 'no', 'y', 'n', 'optional', 'required'];

interface Meaning<Field> {
  field: Field;
  rank: number;
}

/**
 * Finds fields by their usual headings, each list with the most telling first. A remark, a currency
 * or one of the field's `units` may follow: "Daily rate (EUR)" is a daily rate, but "Rate/hr" is not.
 */
export function byHeadings<Field extends string>(
  headings: Record<Field, string[]>,
  units: Partial<Record<NoInfer<Field>, string[]>> = {},
): (row: Cell[]) => Columns<Field> {
  const meanings = new Map(
    Object.entries<string[]>(headings).flatMap(([field, keys]) =>
      keys.map((key, rank) => [key, { field: field as Field, rank }] as const),
    ),
  );

  function meaningOf(heading: string): Meaning<Field> | undefined {
    if (heading.length > LONGEST_HEADING || heading.includes('%')) return undefined;
    const all = wordsOf(heading.replaceAll('#', ' no '));
    const words = all.filter(
      (word, at) => at === 0 || !(REMARKS.includes(word) || isCurrency(word.toUpperCase())),
    );
    const measured = meanings.get(words.slice(0, -1).join(''));
    const hasUnit = measured && units[measured.field]?.includes(words.at(-1) ?? '');
    return meanings.get(all.join('')) ?? (hasUnit ? measured : meanings.get(words.join('')));
  }

  return (row) => {
    const known = row.flatMap((cell, place) => {
      const meaning = meaningOf(textOf(cell));
      return meaning ? [{ ...meaning, place }] : [];
    });
    // Of two columns for one field the later entry wins, so the best comes last.
    known.sort((a, b) => b.rank - a.rank || b.place - a.place);
    return new Map(known.map(({ field, place }) => [field, place]));
  };
}
