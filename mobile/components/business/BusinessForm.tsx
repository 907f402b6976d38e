import { CreateBusinessRequest, diffEdit, type Business } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardSubmit,
  YardTextField,
  YardWholeField,
  YardToggleField,
} from '@/components/form';
import { toast, YardInput, YardNotice, YardScreen, YardSection, YardText } from '@/components/ui';
import { useBusinessDetails, useUpdateBusiness } from '@/hooks/businesses';
import { goBack } from '@/lib/navigation';
import { CurrencyField, NameField, TaxRateField, TimeZoneField } from './BusinessFields';
import { LogoCard } from './LogoCard';

export function BusinessForm({ business }: { business: Business }): ReactElement {
  const [opened] = useState(business);
  const details = useBusinessDetails(business.id);
  const update = useUpdateBusiness(business);
  const form = useRequestForm({
    model: CreateBusinessRequest,
    values: opened,
    async onSubmit(request) {
      // Only what changed, so that a colleague's edit to another field stands.
      await update.run(diffEdit(opened, request).changes);
      toast(request.currency === opened.currency ? 'Saved' : 'Saved. No price was converted.');
      goBack('/settings');
    },
  });
  const currency = useFieldValue(form, 'currency');

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        back="/settings"
        eyebrow="Settings"
        title="Business details"
        footer={<YardSubmit label="Save" />}
      >
        <NameField />
        {details?.currencyLocked && currency === opened.currency ? (
          <YardInput
            readOnly
            label="Currency"
            value={business.currency}
            hint="Fixed, since you have a rental or invoice."
          />
        ) : (
          <CurrencyField hint="It is fixed once you have a rental or an invoice." />
        )}
        {currency !== opened.currency && (
          <YardNotice
            tone="amber"
            title="Nothing is converted"
            message={`Each price keeps its number: 150 ${opened.currency} becomes 150 ${currency}. Check your rates afterwards.`}
          />
        )}
        <TaxRateField hint="For new rentals and invoices. Existing ones keep theirs." />
        <TimeZoneField current={opened.timeZone} />
        <YardSection title="On your invoices">
          <YardTextField name="address" label="Address" multiline />
          <YardTextField name="phone" kind="phone" label="Phone" />
          <YardTextField name="taxNumber" kind="code" label="Tax number" />
          <YardTextField
            name="howToPay"
            label="How to pay"
            multiline
            hint="Such as your bank details. Invoices already sent do not change."
          />
          <YardTextField
            multiline
            name="terms"
            label="Terms"
            hint="Your small print, for invoices and hires."
          />
          {details?.numberingLocked === false && (
            <YardWholeField
              name="nextInvoiceNumber"
              label="First invoice number"
              placeholder={String(details.nextInvoiceNumber)}
              hint="To carry on from your old books. It is fixed once you have an invoice."
            />
          )}
          <LogoCard business={business} />
        </YardSection>
        <YardSection title="On the marketplace">
          <YardText variant="caption">
            Your page and listings show your name, logo and terms.
          </YardText>
          <YardToggleField name="phoneIsPublic" label="Show the phone number too" />
          <YardToggleField name="addressIsPublic" label="Show the address too" />
        </YardSection>
      </YardScreen>
      <ConflictSheet title="The details have changed" write={update} />
    </YardForm>
  );
}
