import type { KeyValueStorage } from './keyValue';
import { fields, flag, listOf, orNull, row, text } from './shape';

export const JOURNAL_KEY = 'trees:journal';

interface Journal {
  /** Every key that `changes` does not name is to go. This keeps a reset's journal small. */
  wipe: boolean;
  changes: [key: string, json: string | null][];
}

export const journalShape = fields<Journal>({
  wipe: flag,
  changes: listOf(row<Journal['changes'][number]>(text, orNull(text))),
});

/**
 * Holds changes until they are safely written. A batch is first stored whole under one key, so
 * that a launch can finish it wherever the app was killed.
 */
export class WriteQueue {
  /** Boxed, so that a change made during a write is told apart from the one being written. */
  private readonly pending = new Map<string, { json: string | null }>();
  private wipe: object | null = null;
  private tail: Promise<void> = Promise.resolve();
  private closed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  stage(key: string, json: string | null): void {
    this.pending.set(key, { json });
  }

  stageWipe(keys: Iterable<string>): void {
    this.wipe = {};
    for (const key of keys) this.stage(key, null);
  }

  /** Undefined if the key has no unwritten change. */
  staged(key: string): string | null | undefined {
    return this.pending.get(key)?.json;
  }

  /** Writes all that is staged. On failure it stays staged for the next flush. */
  flush(): Promise<void> {
    const write = (): Promise<void> => this.write();
    this.tail = this.tail.then(write, write);
    return this.tail;
  }

  close(): void {
    this.closed = true;
  }

  private async write(): Promise<void> {
    if (this.closed || this.pending.size === 0) return;
    const { wipe } = this;
    const batch = [...this.pending];
    const changes: Journal['changes'] = batch.map(([key, { json }]) => [key, json]);
    const puts = changes.filter((change): change is [string, string] => change[1] !== null);
    const removals = changes.flatMap(([key, json]) => (json === null ? [key] : []));
    const journal: Journal = { wipe: wipe !== null, changes: wipe ? puts : changes };

    await this.storage.multiSet([[JOURNAL_KEY, JSON.stringify(journal)]]);
    if (removals.length > 0) await this.storage.multiRemove(removals);
    if (puts.length > 0) await this.storage.multiSet(puts);
    await this.storage.multiRemove([JOURNAL_KEY]);

    if (this.wipe === wipe) this.wipe = null;
    for (const [key, change] of batch) {
      if (this.pending.get(key) === change) this.pending.delete(key);
    }
  }
}
