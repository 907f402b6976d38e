import { randomBytes } from 'node:crypto';
import request from 'supertest';
import { ok } from '../support/accounts';

export const linkTo = (owner, path: string) => ok(owner.post(`${path}/link`));

/** Signed out, and each time from another address, which keeps tests under the limit. */
export const visit = ({ url }, path: string) =>
  request(url)
    .get(path)
    .set('X-Forwarded-For', `127.${[...randomBytes(3)].join('.')}`);
