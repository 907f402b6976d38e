import { checkModel, countOf, CustomerImportQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { CustomerPreview, ImportTotals } from '@/components/customers/CustomerPreview';
import { FileButton } from '@/components/fleet-files/FileButtons';
import { ImportScreen } from '@/components/imports/ImportScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { YardButton, YardInput, YardScreen } from '@/components/ui';
import { useBusinessDetails } from '@/hooks/businesses';
import { useCustomerImport } from '@/hooks/customer-import';
import { useBusinessCsv } from '@/hooks/use-file-task';
import { useBusiness } from '@/hooks/use-session';
import { openSection } from '@/lib/navigation';

const SCREEN = { eyebrow: 'Customers', back: '/customers' } as const;

function CustomerImportScreen(): ReactElement {
  const { id = '', currency = '' } = useBusiness().business ?? {};
  const usualNumber = useBusinessDetails(id)?.nextInvoiceNumber;
  const [typedNumber, setTypedNumber] = useState('');
  const first = checkModel(
    CustomerImportQuery,
    typedNumber.trim() ? { nextInvoiceNumber: Number(typedNumber) } : {},
  );
  const sheet = useCustomerImport(first.ok ? first.value.nextInvoiceNumber : undefined);
  const template = useBusinessCsv('customers-template.csv');
  const { result } = sheet;

  if (result?.saved) {
    return (
      <YardScreen
        {...SCREEN}
        narrow
        title="Import"
        footer={<YardButton label="See the customers" onPress={() => openSection('/customers')} />}
      >
        <ImportTotals result={result} currency={currency} />
      </YardScreen>
    );
  }
  const count = result && (first.ok || !result.asksFirstNumber) ? result.counts.customers : 0;
  return (
    <ImportScreen
      {...SCREEN}
      sheet={sheet}
      noun="customer"
      aboutKnown="A Balance and its date bring in what each one owes. Importing twice doubles nothing."
      saveLabel={count > 0 ? `Import ${countOf(count, 'customer')}` : undefined}
      template={<FileButton task={template} icon="download-outline" label="Download a template" />}
    >
      {result && (
        <CustomerPreview sheet={sheet} result={result} currency={currency}>
          {result.asksFirstNumber && (
            <YardInput
              label="First invoice number"
              inputMode="numeric"
              placeholder={usualNumber?.toString()}
              hint="Each balance becomes an invoice, so this is the last chance to carry on from your old numbers."
              error={first.ok ? undefined : first.fields.nextInvoiceNumber}
              value={typedNumber}
              onChangeText={setTypedNumber}
            />
          )}
        </CustomerPreview>
      )}
    </ImportScreen>
  );
}

export default withPermission('customers.manage', CustomerImportScreen);
