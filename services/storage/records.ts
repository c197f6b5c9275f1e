import type { KeyValueStorage } from './keyValue';
import { count, decode, type Shape } from './shape';
import { JOURNAL_KEY, journalShape, WriteQueue } from './writeQueue';

const NAMESPACE = 'trees:';
const FORMAT_NAME = 'format';
const FORMAT = 1;

export class NewerFormatError extends Error {}

/** Named JSON records in the app's namespace. Reads see changes that are not yet written. */
export class Records {
  private readonly keys = new Set<string>();
  readonly queue: WriteQueue;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly onSetAside: () => void,
  ) {
    this.queue = new WriteQueue(storage);
  }

  /** Opening only stages its repairs: nothing is written until the queue is flushed. */
  static async open(storage: KeyValueStorage, onSetAside: () => void): Promise<Records> {
    const records = new Records(storage, onSetAside);
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(NAMESPACE) && key !== JOURNAL_KEY) records.keys.add(key);
    }
    const [[, journalJson]] = await storage.multiGet([JOURNAL_KEY]);
    if (journalJson !== null) records.resume(journalJson);
    const format = await records.get(FORMAT_NAME, count);
    if (format === null) records.put(FORMAT_NAME, FORMAT);
    else if (format > FORMAT) throw new NewerFormatError();
    return records;
  }

  has(name: string): boolean {
    return this.keys.has(NAMESPACE + name);
  }

  /** What follows `prefix` in each name that starts with it. */
  namesAfter(prefix: string): string[] {
    const start = NAMESPACE + prefix;
    return [...this.keys]
      .filter((key) => key.startsWith(start))
      .map((key) => key.slice(start.length));
  }

  async get<Value>(name: string, shape: Shape<Value>): Promise<Value | null> {
    return (await this.getAll([name], shape))[0] ?? null;
  }

  /** In the order asked for. Missing records are left out, and unreadable ones are set aside. */
  async getAll<Value>(names: readonly string[], shape: Shape<Value>): Promise<Value[]> {
    const keys = names.map((name) => NAMESPACE + name).filter((key) => this.keys.has(key));
    const found = new Map(keys.map((key) => [key, this.queue.staged(key)]));
    const unstaged = keys.filter((key) => found.get(key) === undefined);
    if (unstaged.length > 0) {
      for (const [key, json] of await this.storage.multiGet(unstaged)) found.set(key, json);
    }
    return [...found].flatMap(([key, json]) => {
      const value = json == null ? null : decode(json, shape);
      if (value === null && this.keys.has(key)) {
        this.stage(key, null);
        if (json != null) this.setAside(key, json);
      }
      return value === null ? [] : [value];
    });
  }

  put(name: string, value: unknown): void {
    this.stage(NAMESPACE + name, JSON.stringify(value));
  }

  remove(name: string): void {
    if (this.has(name)) this.stage(NAMESPACE + name, null);
  }

  removeAll(): void {
    this.queue.stageWipe(this.keys);
    this.keys.clear();
    this.put(FORMAT_NAME, FORMAT);
  }

  private stage(key: string, json: string | null): void {
    this.queue.stage(key, json);
    if (json === null) this.keys.delete(key);
    else this.keys.add(key);
  }

  private resume(journalJson: string): void {
    const journal = decode(journalJson, journalShape);
    if (!journal) return this.setAside(JOURNAL_KEY, journalJson);
    if (journal.wipe) this.removeAll();
    for (const [key, json] of journal.changes) this.stage(key, json);
  }

  private setAside(key: string, json: string): void {
    const prefix = `aside:${key.slice(NAMESPACE.length)}:`;
    this.stage(NAMESPACE + prefix + this.namesAfter(prefix).length, json);
    this.onSetAside();
  }
}
