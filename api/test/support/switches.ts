import { ERROR_STATUS, type ErrorCode } from '@rigyard/core';

export interface Switches {
  latencyMs?: number;
  /** The connection breaks before the request is read. */
  offline?: boolean;
  /** The next so many writes are carried out, and their replies lost. */
  loseReplies?: number;
  /** Requests are answered with this error. */
  refuse?: ErrorCode;
  /** Limits the switches to requests whose "METHOD /path" matches this pattern. */
  only?: string;
}

/** Middleware that makes the real API slow, unreachable or refusing. */
export const behindSwitches = (current: () => Switches) => (request, response, next) => {
  const switches = current();
  const { latencyMs, offline, refuse, only = '' } = switches;
  if (
    !request.path.startsWith('/api/') ||
    !new RegExp(only).test(`${request.method} ${request.path}`)
  ) {
    return next();
  }
  if (offline) return request.socket.destroy();
  if (refuse) {
    return response
      .status(ERROR_STATUS[refuse])
      .json({ code: refuse, message: 'The stand-in refused this.' });
  }
  if (switches.loseReplies && request.method !== 'GET') {
    switches.loseReplies -= 1;
    response.end = () => request.socket.destroy();
  }
  return latencyMs ? setTimeout(next, latencyMs) : next();
};
