import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '@/constants/theme';
import { router, type Href } from '@/lib/navigation';
import { YardIcon, type IconName } from './YardIcon';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

export interface Action {
  label: string;
  onPress: () => void;
}

const VARIANTS = {
  primary: ['border-ink bg-ink', 'canvas'],
  outline: ['border-outline', 'ink'],
  danger: ['border-red/60', 'red'],
} as const;

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  className?: string;
}

export function YardButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  small,
  className = '',
}: ButtonProps): ReactElement {
  const [surface, color] = VARIANTS[variant];
  const size = small ? 'min-h-[44px] rounded-[14px] px-4' : 'min-h-[58px] rounded-control px-5';
  return (
    <YardPressable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 border py-2 ${size} ${surface} ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <YardIcon name={icon} color={color} size={small ? 17 : 20} />
      )}
      <YardText variant={small ? 'tag' : 'button'} color={color} className="shrink text-center">
        {label}
      </YardText>
    </YardPressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  primary?: boolean;
  /** No ring, for use inside a field or a card. */
  plain?: boolean;
  disabled?: boolean;
}

export function YardIconButton({
  icon,
  label,
  onPress,
  primary,
  plain,
  disabled,
}: IconButtonProps): ReactElement {
  const ring = plain ? '' : 'border border-line bg-raised';
  return (
    <YardPressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${primary ? 'bg-ink' : ring} ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <YardIcon name={icon} size={22} color={primary ? 'canvas' : 'ink'} />
    </YardPressable>
  );
}

interface LinkProps {
  label: string;
  href?: Href;
  onPress?: () => void;
  className?: string;
}

export function YardLink({ label, href, onPress, className = '' }: LinkProps): ReactElement {
  return (
    <YardPressable
      role={href ? 'link' : 'button'}
      onPress={href ? () => router.navigate(href) : onPress}
      className={`min-h-[44px] min-w-[44px] justify-center ${className}`}
    >
      <YardText className="underline">{label}</YardText>
    </YardPressable>
  );
}
