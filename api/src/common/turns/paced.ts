import type { RequestListener } from 'node:http';

const AT_ONCE = 8;

/**
 * Starts only a few of one caller's requests in each turn of the event loop. Merely routing a
 * thousand that arrive together would keep everyone else waiting.
 */
export function paced(handle: RequestListener): RequestListener {
  const arrived = new Map<string | undefined, number>();
  const waiting: Parameters<RequestListener>[] = [];

  function nextTurn(): void {
    arrived.clear();
    for (const [request, response] of waiting.splice(0)) take(request, response);
  }

  const take: RequestListener = (request, response) => {
    if (arrived.size === 0) setImmediate(nextTurn);
    const caller = request.headers.authorization;
    const ahead = arrived.get(caller) ?? 0;
    arrived.set(caller, ahead + 1);
    if (ahead < AT_ONCE) handle(request, response);
    else waiting.push([request, response]);
  };
  return take;
}
