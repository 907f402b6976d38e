import { ERROR_STATUS, SHOWN_HEADER, type ErrorBody, type ErrorCode } from '@rigyard/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiFailure, OFFLINE, UNEXPLAINED } from '../lib/server/failure';

const TIMEOUT_MS = 15_000;
// Progress counts what the system has taken, which may be a whole photo before any of it has left.
const DRAIN_MS = 60_000;

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  params?: object;
  body?: unknown;
  token?: string | null;
  /** The Idempotency-Key. */
  key?: string;
  /** What the person saw, as its header has it. */
  shown?: string;
  /** The answer is a file. */
  isDownload?: boolean;
  responseType?: 'arraybuffer';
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

function failureOf({ status, headers, data: raw }: AxiosResponse<unknown>): ApiFailure {
  const isPacked = raw instanceof ArrayBuffer && String(headers['content-type']).includes('json');
  const data: unknown = isPacked ? JSON.parse(new TextDecoder().decode(raw)) : raw;
  if (isErrorBody(data)) return new ApiFailure(data);
  const code = BARE_CODES.find((bare) => ERROR_STATUS[bare] === status);
  return code ? new ApiFailure({ code, message: UNEXPLAINED }) : OFFLINE;
}

const withoutBlanks = (params: object): object =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value !== '' && value != null));

/** A file takes as long as the signal needs, so it times out only once it has stopped moving. */
async function untilStalled<Answer>(
  { timeout = TIMEOUT_MS, onProgress }: Request,
  send: (config: AxiosRequestConfig) => Promise<Answer>,
): Promise<Answer> {
  const stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waitAfresh = (ms = timeout): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stop.abort(), ms);
  };
  waitAfresh();
  try {
    return await send({
      signal: stop.signal,
      onDownloadProgress: () => waitAfresh(),
      onUploadProgress({ progress = 0 }) {
        waitAfresh(progress < 1 ? timeout : Math.max(timeout, DRAIN_MS));
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Sends requests to the API at this address. Every failure is an `ApiFailure`. */
export function createTransport(baseURL: string): Transport {
  // The server sets no cookie, and looking for one stops the page at every request.
  const http = axios.create({ baseURL, validateStatus: null, withXSRFToken: false });

  return async <Answer>(request: Request): Promise<Answer> => {
    const { method, path, params = {}, body, token, key, shown, timeout = TIMEOUT_MS } = request;
    const send = (timing: AxiosRequestConfig): Promise<AxiosResponse<Answer>> =>
      http.request({
        method,
        url: path,
        params: withoutBlanks(params),
        data: body,
        responseType: request.responseType,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
          ...(shown && { [SHOWN_HEADER]: shown }),
        },
        ...timing,
      });
    const movesFile = request.isDownload || body instanceof FormData;
    const sent = movesFile ? untilStalled(request, send) : send({ timeout });
    const response = await sent.catch(() => Promise.reject(OFFLINE));
    if (response.status >= 300) throw failureOf(response);
    // A Wi-Fi sign-in page answers everything with 200, and must not pass for a saved change.
    if (String(response.headers['content-type']).includes('text/html')) throw OFFLINE;
    return response.data;
  };
}
