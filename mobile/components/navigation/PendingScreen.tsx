import type { ReactElement } from 'react';
import { YardQuery, YardScreen } from '@/components/ui';
import type { Loaded } from '@/hooks/use-record';
import type { Href } from '@/lib/navigation';

interface Props {
  title: string;
  back: Href;
  query: Loaded<unknown>;
}

/** Stands in for a screen whose record is still loading, or could not be loaded. */
export function PendingScreen({ title, back, query }: Props): ReactElement {
  return (
    <YardScreen title={title} back={back}>
      <YardQuery query={query}>{() => null}</YardQuery>
    </YardScreen>
  );
}
