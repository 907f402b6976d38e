import { cannedApi } from '../support';

/** From now on no request gets an answer. */
export function disconnect() {
  cannedApi.answers = new Proxy(
    {},
    { has: () => true, get: () => () => Promise.reject(new Error()) },
  );
}
