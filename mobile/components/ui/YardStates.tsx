import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { Loaded } from '@/hooks/use-record';
import type { LoadState } from '@/hooks/use-screen-query';
import type { ApiFailure } from '@/lib/server/failure';
import { YardButton, YardLink, type Action, type ButtonProps } from './YardButton';
import { YardIcon, type IconName } from './YardIcon';
import { YardText } from './YardText';

export interface EmptyProps {
  icon?: IconName;
  title: string;
  message: string;
  action?: Action & Pick<ButtonProps, 'variant'>;
  children?: ReactNode;
}

export function YardEmpty({
  icon = 'file-tray-outline',
  title,
  message,
  action,
  children,
}: EmptyProps): ReactElement {
  return (
    <View className="w-full max-w-[380px] items-center gap-2 self-center py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-card border border-line bg-card">
        <YardIcon name={icon} size={28} color="muted" />
      </View>
      <YardText variant="heading" className="text-center">
        {title}
      </YardText>
      <YardText color="muted" className="text-center">
        {message}
      </YardText>
      <View className="gap-3 self-stretch pt-3">
        {action && <YardButton {...action} />}
        {children}
      </View>
    </View>
  );
}

export function YardNotPermitted(): ReactElement {
  return (
    <YardEmpty
      icon="lock-closed-outline"
      title="Not permitted"
      message="Your account has no access to this. If you need it, ask the owner of the business."
    />
  );
}

export function YardLoading(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {[1, 0.7, 0.4].map((opacity) => (
        <View
          key={opacity}
          className="gap-3 rounded-card border border-line bg-card p-5"
          style={{ opacity }}
        >
          <View className="h-4 w-1/2 rounded-full bg-line" />
          <View className="h-3 w-1/3 rounded-full bg-raised" />
        </View>
      ))}
    </View>
  );
}

export function YardFailure({
  failure,
  onRetry,
}: {
  failure: ApiFailure;
  onRetry: () => void;
}): ReactElement {
  const action = { label: 'Try again', onPress: onRetry, variant: 'outline' } as const;
  switch (failure.code) {
    case 'not_permitted':
      return <YardNotPermitted />;
    case 'not_found':
      return (
        <YardEmpty
          icon="help-outline"
          title="Not found"
          message="It may have been deleted, or the link may be wrong."
        />
      );
    case 'offline':
      return (
        <YardEmpty
          icon="cloud-offline-outline"
          title={failure.message}
          message="This is not saved on your device yet. It loads when the connection returns."
          action={action}
        />
      );
    default:
      return (
        <YardEmpty
          icon="alert-circle-outline"
          title="Could not load"
          message={failure.message}
          action={action}
        />
      );
  }
}

interface QueryProps<Data> {
  query: Pick<Loaded<Data>, 'data' | 'failure' | 'refresh'>;
  children: (data: Data) => ReactNode;
}

export function YardQuery<Data>({
  query: { data, failure, refresh },
  children,
}: QueryProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return failure ? <YardFailure failure={failure} onRetry={refresh} /> : <YardLoading />;
}

/** Stands in for one card's content, where a whole screen's loading or failed view would be too much. */
export function NotLoaded({ state }: { state: LoadState }): ReactElement {
  const { failure, isLoading, refresh } = state;
  if (isLoading) return <ActivityIndicator aria-label="Loading" color={COLORS.muted} />;
  if (!failure || failure.code === 'offline') {
    return <YardText color="muted">This shows once you are connected.</YardText>;
  }
  return (
    <>
      <YardText color="muted">{failure.message}</YardText>
      <YardLink label="Try again" onPress={refresh} />
    </>
  );
}
