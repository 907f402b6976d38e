import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '@/hooks/use-session';

export default function RentalsIndex(): ReactElement {
  return (
    <Redirect
      href={useBusiness().can('rentals.manage') ? '/rentals/incoming' : '/rentals/outgoing'}
    />
  );
}
