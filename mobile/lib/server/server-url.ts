import { SERVER_ORIGIN } from './server-origin';

export const SERVER_URL = SERVER_ORIGIN.replace(/(\/api\/v1)?\/*$/, '');

export const API_URL = `${SERVER_URL}/api/v1`;

/** The server names its photos by path, which a phone cannot load as it stands. */
export const absoluteUrl = (url: string): string => (url.startsWith('/') ? SERVER_URL + url : url);
