import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { YardIcon, YardPressable } from '@/components/ui';
import { useIsDesktop } from '@/hooks/use-is-desktop';

interface Props {
  search: ReactNode;
  /** A filter or an order is set. The bar then starts open, to show why rows are missing. */
  isSet: boolean;
  children: ReactNode;
}

/** A search and its filters, which on a phone take one line until they are opened. */
export function FilterBar({ search, isSet, children }: Props): ReactElement {
  const isDesktop = useIsDesktop();
  const [isOpen, setIsOpen] = useState<boolean>();
  if (isSet && isOpen === undefined) setIsOpen(true);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="shrink grow basis-[200px]">{search}</View>
      {isDesktop ? (
        children
      ) : (
        <>
          <YardPressable
            label={isSet ? 'Filters, in use' : 'Filters'}
            aria-expanded={!!isOpen}
            onPress={() => setIsOpen(!isOpen)}
            className={`h-[50px] w-[50px] items-center justify-center rounded-control border bg-raised ${isSet ? 'border-ink' : 'border-line'}`}
          >
            <YardIcon name={isSet ? 'funnel' : 'funnel-outline'} size={20} />
          </YardPressable>
          {isOpen && <View className="w-full flex-row flex-wrap gap-2">{children}</View>}
        </>
      )}
    </View>
  );
}
