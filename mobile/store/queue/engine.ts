import type { MeterAnswer } from '@rigyard/core';
import { isRefusal, toFailure, type ApiFailure } from '../../lib/server/failure';
import { handlerOf, isDeletion, uploadOf } from './handlers';
import { isClash, QUEUE_VERSION, type Draft, type PhotoRef, type QueueItem } from './items';
import * as rules from './rules';

/** All that the queue needs of the device and the server. */
export interface QueuePorts {
  load: () => Promise<QueueItem[]>;
  /** Items are stored one by one, so that two tabs never write over each other's. */
  put: (item: QueueItem) => Promise<void>;
  remove: (item: QueueItem) => Promise<void>;
  /** Throws an `ApiFailure`. */
  send: (item: QueueItem) => Promise<unknown>;
  newId: () => string;
  inOneTab: (work: () => Promise<void>) => Promise<void>;
  onChange: (items: QueueItem[]) => void | Promise<void>;
  /** Runs before `onChange` hears that the item has left, so that it never drops off the screen. */
  onSent: (item: QueueItem, answer: unknown) => void | Promise<void>;
  /** A run has ended, in which the server took or refused something. */
  onProgress: () => void;
}

/** An upload is answered with what it was added to, the new photo last. */
interface WithPhotos {
  photos: string[];
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
/** After this many server faults in a row an item steps aside, so that it cannot jam the rest. */
const MOST_FAULTS = 5;
/** Redrawing and storing a large fleet takes longer than sending an edit, so a backlog shares it. */
const REPORT_EVERY_MS = 500;

/** Whether a refusal only says that the server is already as the item would leave it. */
function isAlreadyDone(item: QueueItem, { code }: ApiFailure): boolean {
  // The key is this item's alone. It was taken before an upgrade or a new currency reworded it.
  if (code === 'key_reused') return true;
  return code === 'not_found' && ['deletes', 'removes'].includes(handlerOf(item).effect);
}

/** One account's unsent edits: stored first, then sent in order, each under its own key. */
export class EditQueue {
  private items: QueueItem[] = [];
  private readonly addresses = new Map<PhotoRef, string>();
  private changing: Promise<unknown> = Promise.resolve();
  private running = Promise.resolve();
  private nextRun?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly unreported: [item: QueueItem, answer: unknown][] = [];
  private reportTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private faults = 0;
  private rechecks: QueueItem[] = [];
  private isClosed = false;

  constructor(private readonly ports: QueuePorts) {}

  /** Reads the stored items, which another tab may have changed. */
  load(): Promise<void> {
    return this.change(async () => {
      this.items = (await this.ports.load()).sort(
        (a, b) => a.place - b.place || (a.id < b.id ? -1 : 1),
      );
    });
  }

  /** Resolves with the item's id once it is stored. An edit that corrects a refused one joins it. */
  add(draft: Draft): Promise<string> {
    return this.change(async () => {
      const [first, ...others] = rules.correctedBy(draft, this.items);
      if (first) {
        await this.fold(first, others, draft);
        return first.id;
      }
      const now = new Date();
      const id = this.ports.newId();
      const item: QueueItem = {
        ...draft,
        version: QUEUE_VERSION,
        id,
        key: id,
        place: Math.max(now.getTime(), (this.items.at(-1)?.place ?? 0) + 1),
        queuedAt: now.toISOString(),
      };
      await this.put(rules.withAddresses(item, this.addresses));
      return id;
    });
  }

  retry(id: string): Promise<void> {
    return this.changeRefused(id, (item) => this.put({ ...item, refusal: undefined }));
  }

  confirmMeter(id: string, answer: MeterAnswer = { confirmMeter: true }): Promise<void> {
    return this.changeRefused(id, async (item) => {
      if ('fields' in item) await this.rewrite({ ...item, ...answer });
    });
  }

  /** Settles a clash: the server's value stays in the fields named, and ours goes in the rest. */
  resolve(id: string, keepTheirs: readonly string[]): Promise<void> {
    return this.changeRefused(id, (item) => {
      const chosen = rules.resolved(item, keepTheirs);
      const isEmpty = 'fields' in chosen && Object.keys(chosen.fields).length === 0;
      return isEmpty ? this.drop([item]) : this.rewrite(chosen);
    });
  }

  discard(id: string): Promise<void> {
    return this.changeRefused(id, async (item) => {
      for (const later of rules.rebased(item, rules.blockedItems(this.items))) {
        await this.put({ ...later, key: this.ports.newId() });
      }
      await this.drop(rules.discardedWith(item, this.items));
    });
  }

  /** Takes back a deletion, once any attempt to send it has ended. False if that was too late. */
  async undo(id: string): Promise<boolean> {
    if (rules.nextToSend(this.items)?.id === id) await this.running;
    return this.change(async () => {
      const waiting = this.items.filter((item) => item.id === id && isDeletion(item));
      await this.drop(waiting);
      return waiting.length > 0;
    });
  }

  /** Sends each clash again as it is, which shows the other side as it now stands. */
  recheck(): Promise<void> {
    this.rechecks = this.items.filter(isClash);
    return this.flush();
  }

  /** Sends all that can be sent now. If something must wait, it tries again by itself, later. */
  flush(): Promise<void> {
    this.nextRun ??= this.running = this.running.then(async () => {
      this.nextRun = undefined;
      clearTimeout(this.timer);
      try {
        await this.ports.inOneTab(() => this.run());
        this.failures = 0;
      } catch {
        const wait = Math.min(FIRST_WAIT_MS * 2 ** this.failures++, LONGEST_WAIT_MS);
        if (!this.isClosed) this.timer = setTimeout(() => void this.flush(), wait);
      }
    });
    return this.nextRun;
  }

  /** Once this resolves, the queue touches storage no more. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.timer);
    await this.changing;
    if (this.unreported.length > 0) await this.report();
  }

  private async run(): Promise<void> {
    let hasProgressed = false;
    try {
      await this.load();
      for (
        let item;
        !this.isClosed && (item = rules.nextToSend(this.items) ?? this.nextRecheck());
      ) {
        await this.deliver(item);
        this.failures = this.faults = 0;
        hasProgressed = true;
      }
    } finally {
      if (hasProgressed && !this.isClosed) this.ports.onProgress();
    }
  }

  private nextRecheck(): QueueItem | undefined {
    const asked = this.rechecks.shift();
    return asked && (this.items.find(({ key }) => key === asked.key) ?? this.nextRecheck());
  }

  private async deliver(item: QueueItem): Promise<void> {
    let answer: unknown;
    try {
      answer = await this.ports.send(item);
    } catch (error) {
      const failure = toFailure(error);
      if (!isAlreadyDone(item, failure)) return this.refuse(item, failure);
    }
    await this.change(
      async () => {
        const upload = uploadOf(item);
        if (upload && answer) await this.nameByAddress(upload, answer as WithPhotos);
        this.unreported.push([item, answer]);
        const needless = this.items.filter(
          (other) => isDeletion(item) && other.id !== item.id && rules.isPartOf(other, item),
        );
        await this.drop([item, ...needless]);
      },
      () => 'fields' in item && rules.nextToSend(this.items) !== undefined,
    );
  }

  private async refuse(item: QueueItem, failure: ApiFailure): Promise<void> {
    const isPoison = failure.code === 'internal' && ++this.faults >= MOST_FAULTS;
    if (!isRefusal(failure) && !isPoison) throw failure;
    const { code, message, fields, details } = failure;
    await this.change(async () => {
      if (!this.items.some(({ key }) => key === item.key)) return;
      const refused = { ...item, refusal: { code, message, fields, details } };
      await this.put(refused);
      // The person is asked once, about the last value that they gave.
      const [first, ...later] = rules.clashChain(refused, this.items);
      if (first && later.length > 0) await this.fold(first, later);
    });
  }

  private async fold(first: QueueItem, later: QueueItem[], ...drafts: Draft[]): Promise<void> {
    await this.rewrite([...later, ...drafts].reduce<QueueItem>(rules.folded, first));
    await this.drop(later);
  }

  private async nameByAddress(photo: PhotoRef, { photos }: WithPhotos): Promise<void> {
    this.addresses.set(photo, photos.at(-1) ?? photo);
    for (const item of this.items) {
      const renamed = rules.withAddresses(item, this.addresses);
      if (renamed !== item) await this.put(renamed);
    }
  }

  /** Changes take turns, so that each sees the items as the last one left them. */
  private change<Result>(
    work: () => Promise<Result>,
    canReportLater?: () => boolean,
  ): Promise<Result> {
    const result = this.changing.then(async () => {
      if (this.isClosed) throw new Error('The queue is closed');
      try {
        return await work();
      } finally {
        if (canReportLater?.()) this.reportLater();
        else await this.report();
      }
    });
    this.changing = result.catch(() => {});
    return result;
  }

  private async report(): Promise<void> {
    clearTimeout(this.reportTimer);
    this.reportTimer = undefined;
    for (const sent of this.unreported.splice(0)) await this.ports.onSent(...sent);
    await this.ports.onChange(this.items);
  }

  private reportLater(): void {
    const reportInTurn = (): unknown => this.isClosed || this.change(async () => {});
    this.reportTimer ??= setTimeout(reportInTurn, REPORT_EVERY_MS);
  }

  /** Only a refused item may be altered: the server may already have taken any other. */
  private changeRefused(id: string, work: (item: QueueItem) => Promise<void>): Promise<void> {
    return this.change(async () => {
      const item = this.items.find((other) => other.id === id);
      if (item?.refusal) await work(item);
    });
  }

  private rewrite(item: QueueItem): Promise<void> {
    return this.put({ ...item, key: this.ports.newId(), refusal: undefined });
  }

  private async put(item: QueueItem): Promise<void> {
    await this.ports.put(item);
    this.items = this.items.some(({ id }) => id === item.id)
      ? this.items.map((other) => (other.id === item.id ? item : other))
      : [...this.items, item];
  }

  /** Last first, so that an interruption leaves no item without the one that it depends on. */
  private async drop(items: readonly QueueItem[]): Promise<void> {
    for (const item of [...items].reverse()) {
      await this.ports.remove(item);
      this.items = this.items.filter(({ id }) => id !== item.id);
    }
  }
}
