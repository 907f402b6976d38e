import { can, type SignedIn } from '@rigyard/core';
import { matchQuery, replaceEqualDeep } from '@tanstack/react-query';
import { getMe, revokeToken } from '@/api/session';
import { eraseLeftovers } from '@/lib/files/leftovers';
import { blindSeals } from '@/lib/money/seen-seals';
import { CACHE_PREFIX, removeUnder } from '@/lib/storage/stored';
import { withAddedFields } from './added-fields';
import { fleetKey, refreshFleet } from './fleet-copy';
import { closeIntents, eraseIntents, openIntents } from './intents';
import { accountKey, queryClient, refetchVisible } from './query-client';
import { closeQueue, eraseQueue, flushQueue, openQueue } from './queue/store';
import { isHeadingToJoin, isHeadingToRate, returnAddress } from './return-address';
import {
  membershipIn,
  membershipOf,
  NO_ACCOUNT,
  readSession,
  replaceSession,
  updateAccount,
  userIdOf,
  useSessionStore,
  type SessionState,
} from './session';
import { StoredCache } from './stored-cache';

let opened: { userId: string; cache: StoredCache } | undefined;

/** What was fetched under an ended sign-in or a former role must not show from the cache. */
function forgetLostAccess({ me }: SessionState, { me: before }: SessionState): void {
  if (!before || me === before) return;
  if (!me) {
    void blindSeals(null);
    return queryClient.clear();
  }
  const isUnchanged = before.memberships.every((held) =>
    me.memberships.some(({ id, role }) => id === held.id && role === held.role),
  );
  if (isUnchanged || me.user.id !== before.user.id) return;
  const keptFleets = me.memberships
    .filter(({ role }) => can(role, 'machines.view'))
    .map(({ businessId }) => ({ queryKey: accountKey(me.user.id, fleetKey(businessId)) }));
  void queryClient.resetQueries({
    predicate: (query) => !keptFleets.some((fleet) => matchQuery(fleet, query)),
  });
}

useSessionStore.subscribe(forgetLostAccess);
useSessionStore.subscribe(({ isDeleted }, before) => {
  if (isDeleted && !before.isDeleted) void signOut();
});

/** Puts one account's cache and queue in memory, in place of any other's. */
async function openAccount(userId: string | null): Promise<void> {
  if (opened?.userId === userId) return;
  closeIntents();
  await closeQueue();
  await opened?.cache.close();
  opened = undefined;
  queryClient.clear();
  await blindSeals(userId);
  if (userId === null) return;
  opened = { userId, cache: new StoredCache(queryClient, userId) };
  await Promise.all([opened.cache.open(), openQueue(userId), openIntents(userId)]);
}

/** Sends what is waiting, then readies the fleet for the next time there is no signal. */
export async function catchUp(): Promise<void> {
  // Queued amounts are shown in the currency that the business has now.
  await refreshMe();
  await flushQueue();
  const membership = membershipOf(useSessionStore.getState());
  if (membership && can(membership.role, 'machines.view')) {
    await refreshFleet(membership.businessId);
  }
}

export const saveCache = async (): Promise<void> => opened?.cache.flush();

/** Takes up the stored session. It asks nothing of the server, so it works with no connection. */
export async function restoreSession(): Promise<void> {
  const stored = await readSession();
  const session = { ...stored, me: withAddedFields('me', stored.me) };
  await openAccount(userIdOf(session));
  const shown = useSessionStore.getState();
  // A switch in another tab must not change the business under this one's open sheet.
  const { businessId } = shown.token && shown.token === session.token ? shown : session;
  useSessionStore.setState(replaceEqualDeep(shown, { ...session, businessId }));
}

export async function startSession(
  { token }: SignedIn,
  { isNew = false }: { isNew?: boolean } = {},
): Promise<void> {
  const me = await getMe(token);
  // The address where the last person was signed out may hold their search or their customer.
  if (opened && opened.userId !== me.user.id && !isHeadingToJoin() && !isHeadingToRate())
    returnAddress.href = null;
  await openAccount(me.user.id);
  const offerSetup = isNew && me.memberships.length === 0;
  // A forced sign-out leaves the business that was open.
  const businessId =
    membershipIn({ me }, useSessionStore.getState().businessId)?.businessId ?? null;
  await replaceSession(token, { ...NO_ACCOUNT, me, businessId, offerSetup });
  useSessionStore.setState({ isDeleted: undefined });
}

// Answers may arrive out of order.
let latestAsk = 0;
let latestAnswer = 0;
let askedAt = 0;

/** Picks up a new business, a changed role or a removal. Offline, the last answer stands. */
export async function refreshMe(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (!token) return;
  const ask = ++latestAsk;
  askedAt = Date.now();
  const fresh = await getMe(token).catch(() => null);
  const session = useSessionStore.getState();
  if (!fresh || session.token !== token || ask < latestAnswer) return;
  latestAnswer = ask;
  const me = replaceEqualDeep(session.me, fresh);
  if (me === session.me) return;
  await updateAccount({ me, offerSetup: session.offerSetup && me.memberships.length === 0 });
}

const ME_FRESH_MS = 5000;

export function refreshMeNowAndThen(): void {
  if (Date.now() - askedAt > ME_FRESH_MS) void refreshMe();
}

export async function refreshEverything(): Promise<void> {
  await Promise.all([refreshMe(), refetchVisible()]);
}

export const skipSetup = (): Promise<void> => updateAccount({ offerSetup: false });

export async function chooseBusiness(businessId: string): Promise<void> {
  // One that was just made or joined must be known first, or another would be open in between.
  if (!membershipIn(useSessionStore.getState(), businessId)) await refreshMe();
  if (businessId !== useSessionStore.getState().businessId) await updateAccount({ businessId });
}

/** Removes all of the account from this device, unsent work included, with or without a connection. */
export async function signOut(): Promise<void> {
  const { token, me } = useSessionStore.getState();
  if (!token || !me) return;
  revokeToken(token).catch(() => {});
  await replaceSession(null, NO_ACCOUNT);
  await openAccount(null);
  await Promise.all([
    removeUnder(CACHE_PREFIX),
    eraseIntents(me.user.id),
    eraseQueue(me.user.id),
    // The system may be emptying the same folder, which must not fail the sign-out.
    eraseLeftovers().catch(() => {}),
  ]);
}
