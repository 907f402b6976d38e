import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { CACHE_PREFIX, keysUnder } from '@/lib/storage/stored';
import { withAddedFields } from './added-fields';

/**
 * Android reads no row above 2 MB and holds 6 MB in all; a browser holds about 5 MB. The cache
 * takes at most this much, which leaves the rest to unsent work.
 */
export const CACHE_BYTES = 3_500_000;
const ROW_CHARACTERS = 400_000;
const MAX_ENTRIES = 500;
const MAX_AGE_MS = 60 * 24 * 3600 * 1000;
const SAVE_DELAY_MS = 100;

/** Rises when answers gain fields. An older entry is given their defaults; a newer one is dropped. */
const CACHE_VERSION = 2;

type Entry = [key: QueryKey, updatedAt: number, data: unknown, version?: number];

function readEntry(text: string): Entry | undefined {
  try {
    const [key, updatedAt, data, version = 1] = JSON.parse(text) as Entry;
    const isWhole = Array.isArray(key) && typeof updatedAt === 'number' && data !== undefined;
    if (!isWhole || version > CACHE_VERSION) return undefined;
    return [key, updatedAt, version < CACHE_VERSION ? withAddedFields(key[1], data) : data];
  } catch {
    // The app was closed between two rows of this entry.
    return undefined;
  }
}

interface Saved {
  updatedAt: number;
  data: unknown;
  rows: string[];
  bytes: number;
}

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

function rowsOf(name: string, text: string): [string, string][] {
  const parts = text.match(new RegExp(`[^]{1,${ROW_CHARACTERS}}`, 'gu')) ?? [];
  return parts.map((part, index) => [`${name}/${index}`, part]);
}

/** The fleet is what a yard works from with no signal, so it is the last to go. */
const rank = ({ queryKey, state }: Query): number =>
  state.dataUpdatedAt * (queryKey[1] === 'fleet' ? 2 : 1);

/** Mirrors one account's queries to storage, each in rows of its own, so that a save is small. */
export class StoredCache {
  private readonly prefix: string;
  private readonly saved = new Map<string, Saved>();
  private saving = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: () => void;

  constructor(
    private readonly client: QueryClient,
    private readonly userId: string,
  ) {
    this.prefix = `${CACHE_PREFIX}1/${userId}/`;
  }

  /** Loads the account's entries, drops any other account's, and saves changes from then on. */
  async open(): Promise<void> {
    const keys = await keysUnder(CACHE_PREFIX);
    const rows = new Map(
      await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(this.prefix))),
    );
    for (const key of rows.keys()) {
      if (key.endsWith('/0')) this.restore(key.slice(0, -2), rows);
    }
    const kept = new Set([...this.saved.values()].flatMap((saved) => saved.rows));
    await AsyncStorage.multiRemove(keys.filter((key) => !kept.has(key)));
    this.unsubscribe = this.client.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') {
        this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
      }
    });
  }

  /** Never rejects: a cache that could not be saved is only fetched again. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.unsubscribe) this.saving = this.saving.then(() => this.save()).catch(() => {});
    return this.saving;
  }

  async close(): Promise<void> {
    const saving = this.flush();
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    await saving;
  }

  private restore(name: string, stored: Map<string, string | null>): void {
    const rows: string[] = [];
    while (stored.has(`${name}/${rows.length}`)) rows.push(`${name}/${rows.length}`);
    const text = rows.map((row) => stored.get(row)).join('');
    const entry = readEntry(text);
    if (!entry) return;
    const [key, updatedAt, data] = entry;
    if (Date.now() - updatedAt > MAX_AGE_MS) return;
    this.client.setQueryData(key, data, { updatedAt });
    this.saved.set(name, { updatedAt, data, rows, bytes: bytesOf(text + name) });
  }

  private async save(): Promise<void> {
    const cache = this.client.getQueryCache();
    const queries = cache
      .findAll({ queryKey: [this.userId] })
      .filter(({ state }) => state.data !== undefined)
      .sort((a, b) => rank(b) - rank(a));
    const next = new Map<string, Saved>();
    const changed: [string, string][] = [];
    let room = CACHE_BYTES;
    for (const query of queries) {
      const name = this.prefix + query.queryHash;
      const { saved, rows } = this.prepare(name, query);
      if (saved.bytes <= room && next.size < MAX_ENTRIES) {
        room -= saved.bytes;
        next.set(name, saved);
        changed.push(...rows);
      } else if (query.getObserversCount() === 0) {
        cache.remove(query);
      }
    }
    const kept = new Set([...next.values()].flatMap(({ rows }) => rows));
    const dropped = [...this.saved.values()]
      .flatMap(({ rows }) => rows)
      .filter((row) => !kept.has(row));
    if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
    if (changed.length > 0) await AsyncStorage.multiSet(changed);
    this.saved.clear();
    next.forEach((saved, name) => this.saved.set(name, saved));
  }

  private prepare(name: string, query: Query): { saved: Saved; rows: [string, string][] } {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const before = this.saved.get(name);
    if (before && before.data === data && before.updatedAt === updatedAt) {
      return { saved: before, rows: [] };
    }
    const text = JSON.stringify([query.queryKey, updatedAt, data, CACHE_VERSION] satisfies Entry);
    const rows = rowsOf(name, text);
    const bytes = bytesOf(text + name);
    return { saved: { updatedAt, data, rows: rows.map(([row]) => row), bytes }, rows };
  }
}
