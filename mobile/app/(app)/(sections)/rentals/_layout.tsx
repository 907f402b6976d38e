import type { ReactElement } from 'react';
import { YardScreen, YardTabs } from '@/components/ui';

const TABS = [
  { name: 'incoming', title: 'Incoming' },
  { name: 'outgoing', title: 'Outgoing' },
];

export default function RentalsLayout(): ReactElement {
  return (
    <YardScreen title="Rentals" eyebrow="Requests and bookings" scroll={false}>
      <YardTabs tabs={TABS} />
    </YardScreen>
  );
}
