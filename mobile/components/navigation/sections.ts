import { can, type Permission, type Role } from '@rigyard/core';
import type { IconName } from '@/components/ui';
import type { Href } from '@/lib/navigation';

export interface Section {
  title: string;
  icon: IconName;
  href: Href & string;
  /** Other addresses whose screens belong to it. */
  covers?: string[];
  /** What a member of a business needs to see it. */
  needs?: Permission;
  /** Also shown to someone with no business. */
  forRenters?: boolean;
}

const SECTIONS: readonly Section[] = [
  { title: 'Dashboard', icon: 'grid-outline', href: '/', covers: ['/ratings'] },
  {
    title: 'Machines',
    icon: 'construct-outline',
    href: '/machines',
    covers: ['/maintenance', '/service-plans', '/scan'],
    needs: 'machines.view',
  },
  {
    title: 'Marketplace',
    icon: 'storefront-outline',
    href: '/marketplace',
    covers: ['/listings', '/businesses'],
  },
  {
    title: 'Rentals',
    icon: 'calendar-outline',
    href: '/rentals/outgoing',
    covers: ['/contracts', '/rate'],
  },
  {
    title: 'Work Orders',
    icon: 'clipboard-outline',
    href: '/work-orders',
    needs: 'workOrders.viewAssigned',
  },
  {
    title: 'Customers',
    icon: 'id-card-outline',
    href: '/customers',
    covers: ['/chasing'],
    needs: 'customers.view',
  },
  {
    title: 'Invoices',
    icon: 'document-text-outline',
    href: '/invoices',
    needs: 'money.view',
    forRenters: true,
  },
  {
    title: 'Payments',
    icon: 'card-outline',
    href: '/payments',
    covers: [
      '/receipts',
      '/held',
      '/statement',
      '/cash-book',
      '/balances',
      '/accountant',
      '/close-books',
    ],
    needs: 'money.view',
    forRenters: true,
  },
  { title: 'Team', icon: 'people-outline', href: '/team', needs: 'team.manage' },
  { title: 'Notifications', icon: 'notifications-outline', href: '/notifications' },
  {
    title: 'Settings',
    icon: 'settings-outline',
    href: '/settings',
    covers: ['/business-details', '/saved-charges'],
  },
];

export function sectionsFor(role: Role | null): Section[] {
  return SECTIONS.filter(
    ({ needs, forRenters }) => !needs || (role ? can(role, needs) : forRenters),
  ).map((section) =>
    section.title === 'Rentals' && can(role, 'rentals.view')
      ? { ...section, href: '/rentals/incoming' }
      : section,
  );
}

const firstPart = (path: string): string | undefined => path.split('/')[1];

export const isWithin = ({ href, covers = [] }: Section, pathname: string): boolean =>
  [href, ...covers].map(firstPart).includes(firstPart(pathname));
