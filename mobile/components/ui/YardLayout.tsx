import {
  Children,
  isValidElement,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { YardLink, type Action } from './YardButton';
import { YardText } from './YardText';

interface SectionProps {
  title: string;
  action?: Action | ReactElement | false | null;
  children?: ReactNode;
}

export function YardSection({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <YardText variant="eyebrow" role="heading" aria-level={2} className="shrink">
          {title}
        </YardText>
        {action && (isValidElement(action) ? action : <YardLink {...action} className="-my-3" />)}
      </View>
      {children}
    </View>
  );
}

/** Equal columns that wrap. */
export function YardGrid({
  minWidth = 120,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </View>
  );
}

/** Side by side on a desktop, one above the other on a phone. */
export function YardColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  const isDesktop = useIsDesktop();
  return (
    <View className={isDesktop ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className="gap-4" style={isDesktop && { flex: 3 }}>
        {main}
      </View>
      {!!side && (
        <View className="gap-4" style={isDesktop && { flex: 2 }}>
          {side}
        </View>
      )}
    </View>
  );
}

/** For what lies below the fold: it is rendered once the top of the screen has been painted. */
export function YardLater({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

export function YardDivider(): ReactElement {
  return <View className="h-px bg-line" />;
}
