import type { Business, Me, OwnMembership } from '@rigyard/core';
import { create } from 'zustand';
import { readStored, writeDurably } from '@/lib/storage/stored';
import { readToken, writeToken } from '@/lib/storage/token-storage';

export const SESSION_KEY = 'rigyard/session';

/** What the device remembers beside the token, so that the app can start with no connection. */
interface Account {
  me: Me | null;
  businessId: string | null;
  /** A new account that has neither set up a business nor skipped doing so. */
  offerSetup: boolean;
  /** The server stopped accepting the token. The account's unsent work is still on the device. */
  expired: boolean;
}

export interface SessionState extends Account {
  status: 'loading' | 'signedOut' | 'signedIn';
  token: string | null;
  /** What the server said, if it ended the last sign-in because the account is suspended. */
  suspension?: string;
  /** The last account here no longer exists. */
  isDeleted?: boolean;
}

export const NO_ACCOUNT: Account = {
  me: null,
  businessId: null,
  offerSetup: false,
  expired: false,
};

export const useSessionStore = create<SessionState>(() => ({
  ...NO_ACCOUNT,
  status: 'loading',
  token: null,
}));

export const userIdOf = ({ me }: Pick<Account, 'me'>): string | null => me?.user.id ?? null;

export const currentUserId = (): string | null => userIdOf(useSessionStore.getState());

export const membershipIn = (
  { me }: Pick<Account, 'me'>,
  businessId: string | null | undefined,
): OwnMembership | undefined => me?.memberships.find((own) => own.businessId === businessId);

/** In the business that is open. */
export const membershipOf = (account: Account): OwnMembership | undefined =>
  membershipIn(account, account.businessId) ?? account.me?.memberships[0];

export const businessOf = (businessId: string): Business | undefined =>
  membershipIn(useSessionStore.getState(), businessId)?.business;

export async function readSession(): Promise<SessionState> {
  const [token, stored] = await Promise.all([readToken(), readStored<Account>(SESSION_KEY)]);
  return token && stored?.me
    ? { ...stored, token, status: 'signedIn' }
    : { ...NO_ACCOUNT, ...stored, me: null, token: null, status: 'signedOut' };
}

export async function updateAccount(changes: Partial<Account>): Promise<void> {
  useSessionStore.setState(changes);
  const { me, businessId, offerSetup, expired } = useSessionStore.getState();
  await writeDurably(SESSION_KEY, { me, businessId, offerSetup, expired });
}

/** Stores the session before any screen can act on it. */
export async function replaceSession(token: string | null, account: Account): Promise<void> {
  await writeToken(token);
  await writeDurably(SESSION_KEY, account);
  useSessionStore.setState({ ...account, token, status: token ? 'signedIn' : 'signedOut' });
}

export const noteAccountDeleted = (): void => useSessionStore.setState({ isDeleted: true });

/** A late 401 for an earlier token must not end the session that replaced it. */
export async function expireSession(token: string, suspension?: string): Promise<void> {
  if (token !== useSessionStore.getState().token || token !== (await readToken())) return;
  useSessionStore.setState({ suspension });
  const { businessId } = useSessionStore.getState();
  await replaceSession(null, { ...NO_ACCOUNT, businessId, expired: true });
}
