import { randomBytes, randomUUID } from 'node:crypto';
import request from 'supertest';

export const PASSWORD = 'a long password';

interface Server {
  url: string;
}

/** Calls the API as the app's web build would. Each call is a supertest request. */
export function clientOf({ url }: Server, token?: string) {
  const call = (method) => (path: string, body?: object) => {
    const sent = request(url)[method](`/api/v1${path}`).set('Origin', url);
    if (token) sent.auth(token, { type: 'bearer' });
    return (body ? sent.send(body) : sent) as request.Test;
  };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

/** The body of an answer that must be a success. */
export async function ok(sent: PromiseLike<request.Response>) {
  const { status, body, text, request: asked } = await sent;
  if (status >= 300) throw new Error(`${asked.method} ${asked.url} answered ${status}: ${text}`);
  return body;
}

/** `[409, 'wrong_state']`, for comparing in one line. */
export async function refusal(sent: PromiseLike<request.Response>) {
  const { status, body } = await sent;
  return [status, body.code];
}

export type Account = Awaited<ReturnType<typeof signUp>>;

export async function signUp(server: Server, displayName = 'Test Renter') {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await ok(
    clientOf(server)
      .post('/auth/sign-up', { email, password: PASSWORD, displayName })
      // Each account seems to come from its own address, which keeps tests under the sign-up limit.
      .set('X-Forwarded-For', `127.${[...randomBytes(3)].join('.')}`),
  );
  return { ...clientOf(server, token), id: user.id as string, email, token: token as string, user };
}

export type Owner = Awaited<ReturnType<typeof signUpOwner>>;

/** An account with a business: USD, 10% tax and UTC unless given. `yard` is the business's path. */
export async function signUpOwner(server: Server, details = {}) {
  const account = await signUp(server, 'Test Owner');
  const business = await ok(
    account.post('/businesses', {
      name: 'Test Yard',
      currency: 'USD',
      taxRatePct: 10,
      timeZone: 'UTC',
      ...details,
    }),
  );
  return { ...account, business, yard: `/businesses/${business.id}` };
}

export async function signUpMember(server: Server, owner: Owner, role: string) {
  const account = await signUp(server, `Test ${role}`);
  const { inviteCode } = await ok(
    owner.post(`${owner.yard}/memberships`, { inviteEmail: account.email, role }),
  );
  const membership = await ok(account.post('/memberships/accept', { code: inviteCode }));
  return { ...account, membership, business: owner.business, yard: owner.yard };
}
