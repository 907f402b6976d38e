import { can, type Permission, type Role } from '@rigyard/core';
import type { IconName } from '@/components/ui';

export interface Section {
  title: string;
  icon: IconName;
  href: string;
  /** What a member of a business needs to see it. */
  needs?: Permission;
  /** Also shown to someone with no business. */
  forRenters?: boolean;
}

const SECTIONS: readonly Section[] = [
  { title: 'Dashboard', icon: 'grid-outline', href: '/' },
  { title: 'Machines', icon: 'construct-outline', href: '/machines', needs: 'machines.view' },
  { title: 'Marketplace', icon: 'storefront-outline', href: '/marketplace' },
  { title: 'Rentals', icon: 'calendar-outline', href: '/rentals/outgoing' },
  {
    title: 'Work Orders',
    icon: 'clipboard-outline',
    href: '/work-orders',
    needs: 'workOrders.viewAssigned',
  },
  {
    title: 'Invoices',
    icon: 'document-text-outline',
    href: '/invoices',
    needs: 'money.manage',
    forRenters: true,
  },
  {
    title: 'Payments',
    icon: 'card-outline',
    href: '/payments',
    needs: 'money.manage',
    forRenters: true,
  },
  { title: 'Team', icon: 'people-outline', href: '/team', needs: 'team.manage' },
  { title: 'Notifications', icon: 'notifications-outline', href: '/notifications' },
  { title: 'Settings', icon: 'settings-outline', href: '/settings' },
];

export function sectionsFor(role: Role | null): Section[] {
  return SECTIONS.filter(
    ({ needs, forRenters }) => !needs || (role ? can(role, needs) : forRenters),
  ).map((section) =>
    section.title === 'Rentals' && can(role, 'rentals.manage')
      ? { ...section, href: '/rentals/incoming' }
      : section,
  );
}

const firstPart = (path: string): string | undefined => path.split('/')[1];

export const isWithin = ({ href }: Section, pathname: string): boolean =>
  firstPart(href) === firstPart(pathname);
