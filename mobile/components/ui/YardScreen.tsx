import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { goBack, type Href } from '@/lib/navigation';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBanner } from './OfflineBanner';
import { OutcomeBanner } from './OutcomeBanner';
import { UpgradeOffer } from './UpgradeOffer';
import { useKeptFocus } from './use-kept-focus';
import { YardIconButton } from './YardButton';
import { ContentWidthContext, YardInset, YardScroll, type Refreshable } from './YardScroll';
import { YardText } from './YardText';

/** Opens the drawer. Null where there is none, or where it is always open. */
export const OpenMenuContext = createContext<(() => void) | null>(null);

const LONG_TITLE = 18;

// YardColumns gives its side two fifths of what the 24-point gap leaves.
const UNDER_SIDE_COLUMN = { width: '40%', paddingLeft: 24 * 0.4 } as const;

interface Props extends Refreshable {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Shows Back in place of the menu. After a deep link there is no way back, so it goes here. */
  back?: Href;
  actions?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** A form's width on a desktop. */
  narrow?: boolean;
  /** False when the child scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function YardScreen({
  title,
  eyebrow,
  subtitle,
  back,
  actions,
  footer,
  narrow,
  scroll = true,
  children,
  ...refresh
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const openMenu = useContext(OpenMenuContext);
  const isDesktop = useIsDesktop();
  useKeptFocus();
  const leading = back ? (
    <YardIconButton icon="arrow-back" label="Back" onPress={() => goBack(back)} />
  ) : (
    openMenu && <YardIconButton icon="menu" label="Open menu" onPress={openMenu} />
  );
  const trailing = <View className="flex-row items-center gap-2">{actions}</View>;
  const heading = (
    <View className={`flex-row items-end gap-3 ${leading ? '' : 'pt-9'}`}>
      <View className="flex-1 gap-1">
        {!!eyebrow && (
          <YardText variant="eyebrow" numberOfLines={1}>
            {eyebrow}
          </YardText>
        )}
        <YardText
          role="heading"
          aria-level={1}
          variant={title.length > LONG_TITLE ? 'headline' : 'title'}
          numberOfLines={scroll ? undefined : 2}
        >
          {title}
        </YardText>
        {!!subtitle && <YardText color="muted">{subtitle}</YardText>}
      </View>
      {!leading && trailing}
    </View>
  );

  return (
    <ContentWidthContext value={narrow ? LAYOUT.form : LAYOUT.content}>
      <AboveKeyboard>
        <View
          role="main"
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <OfflineBanner />
          <UpgradeOffer />
          <OutcomeBanner />
          {leading && (
            <YardInset className="flex-row items-center justify-between pb-2 pt-3">
              {leading}
              {trailing}
            </YardInset>
          )}
          {scroll ? (
            <YardScroll {...refresh}>
              {heading}
              {children}
            </YardScroll>
          ) : (
            <>
              <YardInset className="pb-3 pt-1">{heading}</YardInset>
              <View className="flex-1 gap-3">{children}</View>
            </>
          )}
          {footer ? (
            <View className="border-t border-line py-3">
              <YardInset>
                <View
                  className="w-full gap-4 self-end"
                  style={isDesktop && !narrow && UNDER_SIDE_COLUMN}
                >
                  {footer}
                </View>
              </YardInset>
            </View>
          ) : null}
        </View>
      </AboveKeyboard>
    </ContentWidthContext>
  );
}
