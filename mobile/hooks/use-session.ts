import {
  can,
  dayIn,
  type Business,
  type Day,
  type Health,
  type Me,
  type Permission,
  type Role,
  type User,
} from '@rigyard/core';
import { createContext, useContext, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { deviceTimeZone } from '@/lib/device/locale';
import { useConnectionStore } from '@/store/connection';
import { membershipIn, membershipOf, useSessionStore, type SessionState } from '@/store/session';
import { useEachMinute } from './use-each-minute';

export { chooseBusiness, signOut, skipSetup, startSession } from '@/store/account';

export const useSession = (): Pick<
  SessionState,
  'status' | 'expired' | 'suspension' | 'isDeleted' | 'offerSetup'
> =>
  useSessionStore(
    useShallow(({ status, expired, suspension, isDeleted, offerSetup }) => ({
      status,
      expired,
      suspension,
      isDeleted,
      offerSetup,
    })),
  );

export const useMe = (): Me | null => useSessionStore(({ me }) => me);

export const useUser = (): User | null => useSessionStore(({ me }) => me?.user ?? null);

export interface CurrentBusiness {
  /** Null for someone who only rents, or is not on the team of the screen's business. */
  business: Business | null;
  role: Role | null;
  isOnlyOwner: boolean;
  can: (permission: Permission) => boolean;
}

/** The id of the business that a screen is held to, or null while its record is awaited. */
export const ScreenBusinessContext = createContext<string | null | undefined>(undefined);

/** On a record's screens, the record's business and one's role in it. Elsewhere, the open one. */
export function useBusiness(): CurrentBusiness {
  const heldTo = useContext(ScreenBusinessContext);
  const membership = useSessionStore((session) =>
    heldTo === undefined ? membershipOf(session) : membershipIn(session, heldTo),
  );
  return useMemo(
    () => ({
      business: membership?.business ?? null,
      role: membership?.role ?? null,
      isOnlyOwner: membership?.isOnlyOwner ?? false,
      can: (permission) => can(membership?.role, permission),
    }),
    [membership],
  );
}

/** One's role in a record's business, which may not be the one that is open. */
export const useRoleIn = (businessId: string | undefined): Role | undefined =>
  useSessionStore((session) => membershipIn(session, businessId)?.role);

/** Today where the business is, or where the device is for someone who has none. */
export function useToday(): Day {
  const timeZone = useBusiness().business?.timeZone ?? deviceTimeZone();
  return useEachMinute((now) => dayIn(timeZone, now));
}

export const useHealth = (): Health | undefined => useConnectionStore(({ health }) => health);
