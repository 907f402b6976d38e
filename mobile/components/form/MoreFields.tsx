import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { YardLink } from '@/components/ui';

interface Props {
  label: string;
  /** They show from the start if any of these has a value. */
  names: string[];
  children: ReactNode;
}

/** Fields that a first form can do without, behind a link. */
export function MoreFields({ label, names, children }: Props): ReactElement {
  const { getValues } = useFormContext();
  const [isOpen, setIsOpen] = useState(() => getValues(names).some(Boolean));
  return isOpen ? (
    <>{children}</>
  ) : (
    <YardLink label={label} className="self-start" onPress={() => setIsOpen(true)} />
  );
}
