import type { Contract, FieldProblems, Rental } from '@rigyard/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { rentalTitle } from '@/components/rentals/rental-words';
import { YardCheckbox, YardDivider, YardText } from '@/components/ui';

/** For a step that some or all of these rentals can take. */
export interface StepProps {
  contract: Contract;
  rentals: Rental[];
  onDone: () => void;
}

interface Chosen {
  rentals: { rentalId: string }[];
}

export const allOf = (rentals: Rental[]): Chosen => ({
  rentals: rentals.map(({ id }) => ({ rentalId: id })),
});

export const noneChosen = ({ rentals }: Chosen): FieldProblems | undefined =>
  rentals.length === 0 ? { rentals: 'Tick at least one machine.' } : undefined;

interface Props {
  rentals: Rental[];
  /** What stands under a ticked machine. The paths of its fields start with `at`. */
  children: (rental: Rental, at: string) => ReactNode;
}

/** Owns a form's `rentals`. One alone needs no tick box. */
export function ChosenRentalsField({ rentals, children }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray<Chosen>({ name: 'rentals' });
  const areSeveral = rentals.length > 1;
  return (
    <>
      {rentals.map((rental) => {
        const index = fields.findIndex(({ rentalId }) => rentalId === rental.id);
        const isTicked = index >= 0;
        const toggle = (): void =>
          isTicked ? remove(index) : append({ rentalId: rental.id }, { shouldFocus: false });
        return (
          <Fragment key={rental.id}>
            {areSeveral && (
              <View className="-my-2 -ml-3 flex-row items-center">
                <YardCheckbox label={rentalTitle(rental)} checked={isTicked} onPress={toggle} />
                <YardText variant="strong" color={isTicked ? 'ink' : 'muted'} className="flex-1">
                  {rentalTitle(rental)}
                </YardText>
              </View>
            )}
            {isTicked && children(rental, `rentals.${index}.`)}
            {areSeveral && <YardDivider />}
          </Fragment>
        );
      })}
    </>
  );
}
