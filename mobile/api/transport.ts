import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@rigyard/core';
import axios, { type AxiosResponse } from 'axios';
import { ApiFailure, OFFLINE, UNEXPLAINED } from '../lib/failure';

export const TIMEOUT_MS = 15_000;

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  params?: object;
  body?: unknown;
  token?: string | null;
  /** The Idempotency-Key. */
  key?: string;
  responseType?: 'json' | 'text';
  timeout?: number;
  /** The part of the body that has been sent, from 0 to 1. */
  onProgress?: (sent: number) => void;
}

export type Transport = <Answer>(request: Request) => Promise<Answer>;

// What a proxy in front of the server may say in its own words. Anything else from it is no answer.
const BARE_CODES: readonly ErrorCode[] = [
  'unauthenticated',
  'not_permitted',
  'too_large',
  'too_many_requests',
  'internal',
];

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'message' in body && 'code' in body;

function failureOf({ status, data }: AxiosResponse<unknown>): ApiFailure {
  if (isErrorBody(data)) return new ApiFailure(data);
  const code = BARE_CODES.find((bare) => ERROR_STATUS[bare] === status);
  return code ? new ApiFailure({ code, message: UNEXPLAINED }) : OFFLINE;
}

const withoutBlanks = (params: object): object =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value !== '' && value != null));

/** Sends requests to the API at this address. Every failure is an `ApiFailure`. */
export function createTransport(baseURL: string): Transport {
  const http = axios.create({ baseURL, validateStatus: null });

  return async <Answer>(request: Request): Promise<Answer> => {
    const { token, key, body, onProgress } = request;
    const response = await http
      .request<Answer>({
        method: request.method,
        url: request.path,
        params: withoutBlanks(request.params ?? {}),
        data: body,
        timeout: request.timeout ?? TIMEOUT_MS,
        responseType: request.responseType,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
          // On phones axios would label a form as URL-encoded.
          ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      })
      .catch(() => Promise.reject(OFFLINE));
    if (response.status >= 300) throw failureOf(response);
    // A Wi-Fi sign-in page answers everything with 200, and must not pass for a saved change.
    if (String(response.headers['content-type']).includes('text/html')) throw OFFLINE;
    return response.data;
  };
}
