import {
  formatDayRange,
  formatMoney,
  joined,
  type Contract,
  type ContractView,
  type Money,
} from '@rigyard/core';
import { YardChip, type Table } from '@/components/ui';
import { contractStatus, describeMachines, dueToBill } from './contract-words';

const tableWith = (figure: string, amountOf: (contract: Contract) => Money): Table<Contract> => ({
  label: 'Contracts',
  hrefOf: ({ id }) => `/contracts/${id}`,
  columns: [
    {
      title: 'Customer',
      place: 'title',
      share: 1.8,
      text: ({ customerName }) => customerName,
      under: ({ number, reference }) => joined(number, reference),
    },
    {
      title: 'Machines',
      place: 'detail',
      share: 2,
      text: describeMachines,
      under: ({ site }) => site,
      inRow: (contract) => joined(contract.number, describeMachines(contract)),
    },
    { title: 'Dates', place: 'detail', share: 1.7, text: formatDayRange },
    {
      title: 'Status',
      place: 'status',
      chips: (contract) => <YardChip {...contractStatus(contract)} />,
    },
    {
      title: figure,
      place: 'figure',
      share: 1.2,
      text: (contract) => formatMoney(amountOf(contract), contract.currency),
      under: ({ owed, currency }) => owed > 0 && `${formatMoney(owed, currency)} owed`,
    },
  ],
});

const AGREED = tableWith('Agreed', ({ total }) => total);

export const CONTRACT_TABLES: Record<ContractView | 'all', Table<Contract>> = {
  running: AGREED,
  dueToBill: tableWith('To bill', dueToBill),
  depositHeld: tableWith('Held', ({ held }) => held),
  all: AGREED,
};
