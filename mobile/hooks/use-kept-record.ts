import { useState } from 'react';
import type { Loaded } from './use-record';

/** For a form: what was typed stays on screen if the record is deleted or closed to this person. */
export function useKeptRecord<Data>(query: Loaded<Data>): Loaded<Data> {
  const [kept, setKept] = useState(query.data);
  if (query.data !== undefined && query.data !== kept) setKept(query.data);
  return { ...query, data: query.data ?? kept };
}
