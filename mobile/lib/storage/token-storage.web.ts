// A browser has no keychain. Its local storage is private to this origin.
const KEY = 'rigyard.token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const writeToken = async (token: string | null): Promise<void> =>
  token === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, token);
