import type { Business } from '@rigyard/core';
import type { ComponentType } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { useBusiness } from '@/hooks/use-session';

export const MONTH_END = '/payments?view=month';

export interface BooksProps {
  business: Business;
}

/** A screen for those who read the business's money. */
export const withBooks = (Screen: ComponentType<BooksProps>): ComponentType =>
  withPermission('money.view', function Books() {
    const { business } = useBusiness();
    return business && <Screen business={business} />;
  });
