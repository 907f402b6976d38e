import type { Permission } from '@rigyard/core';
import { createContext, useContext, type ComponentType } from 'react';
import { YardNotPermitted, YardScreen } from '@/components/ui';
import type { Loaded } from '@/hooks/use-record';
import { useBusiness } from '@/hooks/use-session';
import { PendingScreen } from './PendingScreen';

/** Set until the screen's record has said which business, and so which role, applies. */
export const AwaitedRecordContext = createContext<Loaded<unknown> | null>(null);

/** The screen is not mounted without the permission, so it asks the server for nothing. */
export function withPermission(permission: Permission, Screen: ComponentType): ComponentType {
  return function Guarded() {
    const awaited = useContext(AwaitedRecordContext);
    if (useBusiness().can(permission)) return <Screen />;
    if (awaited) return <PendingScreen title="Rigyard" back="/" query={awaited} />;
    return (
      <YardScreen title="Rigyard" back="/">
        <YardNotPermitted />
      </YardScreen>
    );
  };
}
