import type { ReactElement } from 'react';
import { useBusiness } from '@/hooks/use-session';
import { Redirect } from '@/lib/navigation';

export default function RentalsIndex(): ReactElement {
  return (
    <Redirect
      href={useBusiness().can('rentals.view') ? '/rentals/incoming' : '/rentals/outgoing'}
    />
  );
}
