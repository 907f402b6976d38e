import { isDay, wordsOf, type Day } from '@rigyard/core';

export type DayOrder = 'dayFirst' | 'monthFirst';

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  new Date(2000, month).toLocaleString('en', { month: 'long' }).toLowerCase(),
);

function dayOf(year = '', month = '', date = ''): Day | undefined {
  const century = Number(year) < 70 ? '20' : '19';
  const day = [year.padStart(4, century), month.padStart(2, '0'), date.padStart(2, '0')].join('-');
  return isDay(day) ? day : undefined;
}

/** "3 March 2021", "Mar 3rd, 2021" or "03-Mar-21". */
function dayInWords(text: string): Day | undefined {
  const words = wordsOf(text).filter((word) => word.length >= 3);
  const month = MONTHS.findIndex((name) => words.some((word) => name.startsWith(word))) + 1;
  const [a, b] = text.match(/\d+/g) ?? [];
  if (!month || !a || !b) return undefined;
  return a.length === 4 ? dayOf(a, `${month}`, b) : dayOf(b, `${month}`, a);
}

/** The day that the text stands for in each order. With dots, the day comes first. */
function readingsOf(text: string): Record<DayOrder, Day | undefined> {
  const [, a, mark, b, c] = /^(\d{1,4})([./-])(\d\d?)\2(\d{1,4})/.exec(text) ?? [];
  if (a && a.length < 4 && mark !== '.') {
    return { dayFirst: dayOf(c, b, a), monthFirst: dayOf(c, a, b) };
  }
  const inFigures = a?.length === 4 ? dayOf(a, b, c) : dayOf(c, b, a);
  const day = inFigures ?? dayInWords(text);
  return { dayFirst: day, monthFirst: day };
}

/** A date such as 25/03/2021 shows the order that its writer uses. */
export function dayOrderShownBy(text: string): DayOrder | undefined {
  const { dayFirst, monthFirst } = readingsOf(text);
  if (!dayFirst === !monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Nothing, if the text could mean two days and the order is not known. */
export function dayMeantBy(text: string, order: DayOrder | undefined): Day | undefined {
  const readings = readingsOf(text);
  const [day, other] = new Set(Object.values(readings).filter(Boolean));
  return other ? order && readings[order] : day;
}
