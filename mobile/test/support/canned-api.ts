import { ERROR_STATUS } from '@rigyard/core';

export interface Sent {
  /** Such as `POST /rentals`. */
  route: string;
  body?;
  params?;
  headers?;
}

/** Keyed by route. A function is called for each request, and may throw to lose the connection. */
export type Answers = Record<string, object | undefined | ((sent: Sent) => unknown)>;

export const cannedApi = { answers: {} as Answers, sent: [] as Sent[] };

class Refusal {
  constructor(readonly body) {}
}

export const refuse = (code: keyof typeof ERROR_STATUS, message = 'Refused.', rest = {}) =>
  new Refusal({ code, message, ...rest });

export const pageOf = (...items: unknown[]) => ({ items, nextCursor: null });

/** The requests that the app has made to a route so far. */
export const sentTo = (route: string) => cannedApi.sent.filter((sent) => sent.route === route);

export async function cannedAdapter(config) {
  const { method, url, data, params, headers } = config;
  const route = `${method.toUpperCase()} ${url}`;
  const sent = { route, params, headers, body: typeof data === 'string' ? JSON.parse(data) : data };
  cannedApi.sent.push(sent);
  const canned = route in cannedApi.answers ? cannedApi.answers[route] : refuse('not_found');
  const answer = typeof canned === 'function' ? await canned(sent) : canned;
  const response = { config, headers: {}, statusText: '' };
  return answer instanceof Refusal
    ? { ...response, status: ERROR_STATUS[answer.body.code], data: answer.body }
    : { ...response, status: 200, data: answer };
}
