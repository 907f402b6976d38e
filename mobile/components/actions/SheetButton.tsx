import { useState, type ReactElement, type ReactNode } from 'react';
import { YardButton, YardSheet, type ButtonProps } from '@/components/ui';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** The sheet's content. */
  children: (close: () => void) => ReactNode;
}

/** A button that opens a sheet with the same title. */
export function SheetButton({ children, ...button }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <YardButton {...button} onPress={() => setOpen(true)} />
      <YardSheet open={open} title={button.label} onClose={close}>
        {children(close)}
      </YardSheet>
    </>
  );
}
