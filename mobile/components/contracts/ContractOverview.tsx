import type { Contract } from '@rigyard/core';
import type { ReactElement } from 'react';
import { DepositCard } from '@/components/held/DepositCard';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { CreditOffer } from '@/components/rentals/CreditOffer';
import { RentalRow } from '@/components/rentals/rental-table';
import { isYardSide, rentalTitle } from '@/components/rentals/rental-words';
import { YardChip, YardColumns, YardLater, YardNotice, YardSection } from '@/components/ui';
import type { Loaded } from '@/hooks/use-record';
import { contractStatus, overDrafted } from './contract-words';
import { ChargesCard, ContractFacts } from './ContractFacts';
import { ContractMoney, DepositStillHeld } from './ContractMoney';
import { OtherSteps } from './ContractSteps';

interface Props {
  contract: Contract;
  query: Loaded<Contract>;
}

export function ContractOverview({ contract, query }: Props): ReactElement {
  const { rentals, invoices } = contract;
  const isOwner = contract.sides.includes('owner');
  return (
    <YardColumns
      main={
        <>
          <YardChip {...contractStatus(contract)} />
          {isOwner && contract.depositToReturn && <DepositStillHeld contract={contract} />}
          {rentals.map(
            (rental) => rental.creditOffer > 0 && <CreditOffer key={rental.id} rental={rental} />,
          )}
          {isOwner &&
            overDrafted(contract).map((rental) => (
              <YardNotice
                key={rental.id}
                tone="amber"
                message={`A draft bills ${rentalTitle(rental)} beyond its price. Discard it and bill again.`}
              />
            ))}
          <ContractMoney contract={contract} />
          <DepositCard contract={contract} />
          <YardSection title="Machines">
            {rentals.map((rental) => (
              <RentalRow key={rental.id} rental={rental} among="customer" />
            ))}
            {isOwner && <OtherSteps contract={contract} query={query} />}
          </YardSection>
        </>
      }
      side={
        <YardLater>
          <ContractFacts contract={contract} />
          <ChargesCard contract={contract} />
          {invoices.length > 0 && (
            <YardSection title="Invoices">
              {invoices.map((invoice) => (
                <InvoiceCard
                  key={invoice.id}
                  invoice={invoice}
                  side={isYardSide(contract) ? 'business' : 'mine'}
                />
              ))}
            </YardSection>
          )}
        </YardLater>
      }
    />
  );
}
