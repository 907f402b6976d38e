import {
  isValidElement,
  memo,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';

/** A size is reported late, and FlashList throws if the list has since lost that row. */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => listener.current?.(event)} />;
}

const isSameElement = (a: ReactNode, b: ReactNode): boolean =>
  isValidElement(a) &&
  isValidElement(b) &&
  a.type === b.type &&
  a.key === b.key &&
  shallow(a.props, b.props);

const GAPS = { cards: 'pb-3', rows: 'pb-1.5', table: 'pb-0' } as const;

export type Spacing = keyof typeof GAPS;

/** A screen renders far more often than its rows change, so a row with the same props is skipped. */
export const ListRow = memo(
  ({ spacing, children }: { spacing: Spacing; children: ReactNode }) => (
    <View className={`list-row grow px-1.5 ${GAPS[spacing]}`}>{children}</View>
  ),
  (before, now) => before.spacing === now.spacing && isSameElement(before.children, now.children),
);
