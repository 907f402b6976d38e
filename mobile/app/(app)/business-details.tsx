import type { ReactElement } from 'react';
import { BusinessForm } from '@/components/business/BusinessForm';
import { withPermission } from '@/components/navigation/withPermission';
import { useBusiness } from '@/hooks/use-session';

function BusinessDetailsScreen(): ReactElement | null {
  const { business } = useBusiness();
  return business && <BusinessForm key={business.id} business={business} />;
}

export default withPermission('business.manage', BusinessDetailsScreen);
