import type { ReactElement } from 'react';
import { YardScreen } from '@/components/ui';
import type { LayoutProps } from '@/lib/navigation';

export default function RentalsLayout({ children }: LayoutProps): ReactElement {
  return (
    <YardScreen title="Rentals" eyebrow="Requests and bookings" scroll={false}>
      {children}
    </YardScreen>
  );
}
