import { hireAgreementDocument, type Contract } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { YardButton } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useBusiness } from '@/hooks/use-session';

export function AgreementButton({ contract }: { contract: Contract }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { business } = useBusiness();
  const customer = useCustomer(contract.customerId).data;
  return (
    <>
      <YardButton
        small
        variant="outline"
        icon="print-outline"
        label="Hire agreement"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && business && (
        <DocumentSheet
          document={hireAgreementDocument(contract, business, customer)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
