const MB = 1024 * 1024;

export const LIMITS = {
  /** Minor units, for any one amount or total. */
  amount: 10 ** 12,
  lines: 200,
  jsonBytes: MB,
  photoBytes: 25 * MB,
  photoPixels: 100_000_000,
  importBytes: 10 * MB,
  importRows: 20_000,
  pageRows: 100,
} as const;

export const megabytes = (bytes: number): string => `${bytes / MB} MB`;
