import type { Day } from '@rigyard/core';
import { aliased, type Condition, type Value } from '../../database/sql';

const eb = aliased<{ o: 'owed_spans' }>();

/** The balance that an invoice had at the end of a day. One paid before its date had less than 0. */
export const isOwedOn = (day: Value<Day>): Condition =>
  eb('o.since', '<=', day).and('o.until', '>', day);
