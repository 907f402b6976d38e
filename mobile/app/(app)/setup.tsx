import { CreateBusinessRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { CurrencyField, NameField, TaxRateField } from '@/components/business/BusinessFields';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardButton, YardLink, YardScreen } from '@/components/ui';
import { useCreateBusiness } from '@/hooks/businesses';
import { skipSetup, useSession } from '@/hooks/use-session';
import { deviceCurrency, deviceTimeZone } from '@/lib/device/locale';
import { openSection, router } from '@/lib/navigation';

export default function SetupScreen(): ReactElement {
  const [isFirstVisit] = useState(useSession().offerSetup);
  const create = useCreateBusiness();
  const form = useRequestForm({
    model: CreateBusinessRequest,
    values: { currency: deviceCurrency(), timeZone: deviceTimeZone() },
    async onSubmit(request) {
      await create.run(request);
      openSection('/');
    },
  });

  async function skip(): Promise<void> {
    await skipSetup();
    openSection('/');
  }

  return (
    <YardForm form={form} guard={!isFirstVisit}>
      <YardScreen
        narrow
        back={isFirstVisit ? undefined : '/settings'}
        eyebrow="Your yard"
        title="Business Setup"
        subtitle="This goes on your listings and invoices."
      >
        <NameField />
        <CurrencyField hint="It is fixed once you have a rental or an invoice." />
        <TaxRateField hint="Added to every invoice. Enter 0 for none." />
        <YardSubmit label="Create business" />
        <YardButton variant="outline" label="Join a team" onPress={() => router.push('/join')} />
        {isFirstVisit && (
          <YardLink label="Skip, I only want to rent" onPress={skip} className="self-center" />
        )}
      </YardScreen>
    </YardForm>
  );
}
