import { countOf } from '@rigyard/core';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YardIcon, YardPressable, YardText, type IconName } from '@/components/ui';
import { useBusiness, useHealth } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { openSection } from '@/lib/navigation';
import { BusinessSwitcher } from './BusinessSwitcher';
import { isWithin, sectionsFor } from './sections';

interface ItemProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  onPress: () => void;
}

function MenuItem({ title, icon, isCurrent, onPress }: ItemProps): ReactElement {
  const color = isCurrent ? 'ink' : 'muted';
  return (
    <YardPressable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      className={`min-h-[46px] flex-row items-center gap-3 rounded-[14px] px-3 ${isCurrent ? 'bg-line' : ''}`}
    >
      <YardIcon name={icon} color={color} />
      <YardText variant="strong" color={color} className="shrink">
        {title}
      </YardText>
    </YardPressable>
  );
}

export function Menu({ onLeave }: { onLeave: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const { role } = useBusiness();
  const unsent = useUnsentCount();
  const isTrial = useHealth()?.mode === 'trial';

  function open(href: string): void {
    onLeave();
    openSection(href);
  }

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
            onPress={() => open(section.href)}
          />
        ))}
        {unsent > 0 && (
          <MenuItem
            title={`${countOf(unsent, 'change')} to send`}
            icon="cloud-upload-outline"
            isCurrent={pathname === '/waiting'}
            onPress={() => {
              onLeave();
              router.navigate('/waiting');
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
}
