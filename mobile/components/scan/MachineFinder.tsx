import { describeUnit, machineIdOnLabel, unitKey } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { QrScanner } from '@/components/device/QrScanner';
import { YardIconButton, YardInput } from '@/components/ui';
import { router, type Href } from '@/lib/navigation';

export interface Findable {
  machineId: string;
  unitNumber: string;
  href: Href;
}

interface Props {
  among: Findable[];
  /** Where the label of any other machine leads. */
  elsewhere?: (machineId: string) => Href;
  whenMissing: string;
}

export function MachineFinder({ among, elsewhere, whenMissing }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function open(href: Href | undefined): void {
    setProblem(href ? undefined : whenMissing);
    if (!href) return;
    setTyped('');
    router.push(href);
  }

  function openScanned(text: string): void {
    const id = machineIdOnLabel(text);
    if (!id) return setProblem('That code is not a Rigyard label.');
    open(among.find(({ machineId }) => machineId === id)?.href ?? elsewhere?.(id));
  }

  function openTyped(): void {
    const key = unitKey(typed.trim());
    if (!key) return setProblem('Enter a unit number.');
    const isNamed = ({ unitNumber }: Findable): boolean =>
      [unitNumber, describeUnit(unitNumber)].map(unitKey).includes(key);
    open(among.find(isNamed)?.href);
  }

  return (
    <>
      <YardInput
        label="Unit number"
        hint="Type it, or point the camera at the machine’s label."
        value={typed}
        error={problem}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setTyped}
        onSubmitEditing={openTyped}
        trailing={
          <YardIconButton primary icon="arrow-forward" label="Find it" onPress={openTyped} />
        }
      />
      <QrScanner onScan={openScanned} />
    </>
  );
}
