import type { Health, Me, RequestOutcome } from '@rigyard/core';
import { send } from './client';

export const getHealth = (): Promise<Health> =>
  send({ method: 'GET', path: '/health', token: null });

export const getMe = (token: string): Promise<Me> => send({ method: 'GET', path: '/me', token });

export const revokeToken = (token: string): Promise<void> =>
  send({ method: 'POST', path: '/auth/sign-out', token });

export const getOutcome = (key: string, token: string): Promise<RequestOutcome> =>
  send({ method: 'POST', path: '/request-outcomes', body: { key }, token });
