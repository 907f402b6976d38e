import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Settings } from '../settings';

// No real host and port is longer, and a QR code could not hold much more.
const LONGEST_HOST = 260;

/** The origin that the caller reached. */
export const CalledAt = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const { protocol, host } = context.switchToHttp().getRequest<Request>();
  return `${protocol}://${String(host).slice(0, LONGEST_HOST)}`;
});

/** What an address that leaves the app starts with. */
export const originOf = ({ PUBLIC_URL }: Settings, calledAt: string): string =>
  (PUBLIC_URL ?? calledAt).replace(/\/$/, '');
