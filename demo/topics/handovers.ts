import type { CheckOutContractRequest, ReturnContractRequest } from '@rigyard/core';

type Chosen = { rentalId: string }[];

const SIGNATURE = 'M60 220L110 70L130 210L190 130L210 200L280 140L300 190L400 150L540 170';

export const signedOut = (rentals: Chosen): CheckOutContractRequest => ({
  rentals: rentals.map((rental) => ({
    ...rental,
    fuelPct: 100,
    condition: 'Washed and greased. Scuff on the left side panel.',
    signedBy: 'Site foreman',
    signature: SIGNATURE,
  })),
});

/** Machines come back from a long hire low on fuel, which is charged. */
export const takenBack = (rentals: Chosen, days: number): ReturnContractRequest =>
  days < 21
    ? { rentals: rentals.map((rental) => ({ ...rental, fuelPct: 100 })) }
    : {
        rentals: rentals.map((rental) => ({
          ...rental,
          fuelPct: 25,
          condition: 'Muddy, but no new damage.',
        })),
        charges: [{ description: 'Refuelling', qty: rentals.length, unitPrice: 6500 }],
      };
