import { memo, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YardIcon, YardPressable, YardText } from '@/components/ui';
import { useBusiness, useHealth } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { openSection, router, usePathname, type Href } from '@/lib/navigation';
import { changesWaiting } from '@/lib/server/outcome';
import { BusinessSwitcher } from './BusinessSwitcher';
import { isWithin, sectionsFor, type Section } from './sections';

interface ItemProps extends Pick<Section, 'title' | 'icon' | 'href'> {
  isCurrent: boolean;
  onOpen: (href: Href) => void;
}

const MenuItem = memo(function MenuItem({ title, icon, href, isCurrent, onOpen }: ItemProps) {
  const color = isCurrent ? 'ink' : 'muted';
  return (
    <YardPressable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => onOpen(href)}
      className={`min-h-[46px] flex-row items-center gap-3 rounded-[14px] px-3 ${isCurrent ? 'bg-line' : ''}`}
    >
      <YardIcon name={icon} color={color} />
      <YardText variant="strong" color={color} className="shrink">
        {title}
      </YardText>
    </YardPressable>
  );
});

export const Menu = memo(function Menu({ onLeave }: { onLeave: () => void }) {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const { role } = useBusiness();
  const unsent = useUnsentCount();
  const isTrial = useHealth()?.mode === 'trial';
  const open = useCallback(
    (href: Href) => {
      onLeave();
      openSection(href);
    },
    [onLeave],
  );

  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        gap: 20,
        paddingLeft: insets.left + 16,
        paddingRight: 16,
        paddingTop: insets.top + 28,
        paddingBottom: insets.bottom + 20,
      }}
    >
      <View className="px-3">
        <YardText variant="headline">Rigyard</YardText>
        <BusinessSwitcher onSwitched={() => open('/')} />
      </View>
      <View role="navigation" aria-label="Sections" className="grow gap-0.5">
        {sectionsFor(role).map((section) => (
          <MenuItem
            key={section.title}
            {...section}
            isCurrent={isWithin(section, pathname)}
            onOpen={open}
          />
        ))}
        {unsent > 0 && (
          <MenuItem
            title={changesWaiting(unsent)}
            icon="cloud-upload-outline"
            href="/waiting"
            isCurrent={pathname === '/waiting'}
            onOpen={(href) => {
              onLeave();
              router.navigate(href);
            }}
          />
        )}
      </View>
      {isTrial && (
        <View className="gap-1 px-3">
          <YardText variant="label" color="amber">
            Trial mode
          </YardText>
          <YardText variant="caption">Only test cards work here, and no money moves.</YardText>
        </View>
      )}
    </ScrollView>
  );
});
