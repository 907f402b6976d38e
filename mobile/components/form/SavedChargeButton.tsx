import { formatMoney, type SavedCharge } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardButton, YardChoiceSheet } from '@/components/ui';
import { useSavedCharges } from '@/hooks/saved-charges';

interface Props {
  currency: string;
  onChoose: (charge: SavedCharge) => void;
}

/** Shows only in a business that has saved some. */
export function SavedChargeButton({ currency, onChoose }: Props): ReactElement | null {
  const { items } = useSavedCharges();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <YardButton
        variant="outline"
        icon="pricetag-outline"
        label="Add saved charge"
        onPress={() => setIsOpen(true)}
      />
      <YardChoiceSheet
        open={isOpen}
        title="Saved charges"
        options={items.map(({ id, description, unitPrice }) => ({
          value: id,
          label: description,
          detail: formatMoney(unitPrice, currency),
        }))}
        onChoose={(chosen) => items.filter(({ id }) => id === chosen).forEach(onChoose)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
