import { createContext, useContext } from 'react';
import type { ShownMachine } from '@/hooks/machines';

/** Sibling tabs get no route parameters, so their layout hands the machine down. */
export const ShownMachineContext = createContext<ShownMachine | null>(null);

export function useShownMachine(): ShownMachine {
  const machine = useContext(ShownMachineContext);
  if (!machine) throw new Error('Only a tab of Machine Detail has a shown machine.');
  return machine;
}
