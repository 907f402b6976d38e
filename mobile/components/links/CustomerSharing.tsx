import type { ReactElement } from 'react';
import type { CustomerProps } from '@/components/customers/ContactCard';
import { YardError, YardSwitch } from '@/components/ui';
import {
  useCustomerReminders,
  useOffersMail,
  useReminderSchedule,
  useSetCustomerReminders,
} from '@/hooks/links';
import { SharingCard } from './SharingCard';

function RemindersSwitch({ customer, business }: CustomerProps): ReactElement | null {
  const choice = useCustomerReminders(customer.id).data;
  const areOn = !!useReminderSchedule(business.id).data?.days.length;
  const save = useSetCustomerReminders(customer.id);
  if (!choice) return null;
  return (
    <>
      <YardSwitch
        label="Include in automatic reminders"
        hint={areOn ? undefined : 'None go until you choose their days, under Chasing.'}
        value={choice.automatic}
        disabled={save.isPending}
        onChange={(automatic) => void save.run({ automatic }).catch(() => {})}
      />
      <YardError error={save.failure} />
    </>
  );
}

export function CustomerSharing({ customer, business }: CustomerProps): ReactElement | null {
  const offersMail = useOffersMail();
  if (!customer.listed) return null;
  return (
    <SharingCard
      key={customer.id}
      record={{ kind: 'customer', id: customer.id }}
      title={`Statement from ${business.name}`}
      customerId={customer.id}
      timeZone={business.timeZone}
    >
      {offersMail && <RemindersSwitch customer={customer} business={business} />}
    </SharingCard>
  );
}
