import type { ReactElement } from 'react';
import { CustomerHires } from '@/components/contracts/CustomerHires';
import { ContactCard, TermsCard } from '@/components/customers/ContactCard';
import { CustomerOptions } from '@/components/customers/CustomerOptions';
import { OpenInvoices, OwedCard } from '@/components/customers/OwedCard';
import { CustomerMoney } from '@/components/held/CustomerMoney';
import { CustomerSharing } from '@/components/links/CustomerSharing';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { YardButton, YardColumns, YardLater, YardScreen } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

function CustomerScreen(): ReactElement {
  const query = useCustomer(useParams<'/customers/:id'>().id);
  const { business, can } = useBusiness();
  const customer = query.data;
  if (!customer || !business)
    return <PendingScreen title="Customer" back="/customers" query={query} />;
  const canHire = can('rentals.manage') && customer.listed && !customer.archived;
  const about = { customer, business };
  return (
    <YardScreen
      title={customer.name}
      eyebrow="Customer"
      back="/customers"
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      footer={
        canHire && (
          <YardButton
            label="New hire"
            onPress={() => router.push(`/contracts/new?customerId=${customer.id}`)}
          />
        )
      }
      actions={
        can('customers.manage') && (
          <YardButton
            small
            variant="outline"
            icon="create-outline"
            label="Edit"
            onPress={() => router.push(`/customers/${customer.id}/edit`)}
          />
        )
      }
    >
      <YardColumns
        main={
          <>
            <OwedCard {...about} />
            <CustomerMoney customerId={customer.id} />
            <CustomerHires customer={customer} />
            <OpenInvoices {...about} />
          </>
        }
        side={
          <YardLater>
            <ContactCard {...about} />
            <CustomerSharing {...about} />
            <TermsCard {...about} />
            {can('customers.manage') && <CustomerOptions {...about} />}
          </YardLater>
        }
      />
    </YardScreen>
  );
}

export default withPermission('customers.view', CustomerScreen);
