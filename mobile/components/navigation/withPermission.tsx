import type { Permission } from '@rigyard/core';
import type { ComponentType } from 'react';
import { YardNotPermitted, YardScreen } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';

/** The screen is not mounted without the permission, so it asks the server for nothing. */
export function withPermission(permission: Permission, Screen: ComponentType): ComponentType {
  return function Guarded() {
    if (useBusiness().can(permission)) return <Screen />;
    return (
      <YardScreen title="Rigyard" back="/">
        <YardNotPermitted />
      </YardScreen>
    );
  };
}
