import type { KeyValueStorage } from './keyValue';

const MB = 1024 * 1024;
export const ANDROID_LIMITS = { valueBytes: 2 * MB, totalBytes: 6 * MB };

/** The stand-in for tests. It writes key by key and refuses empty batches, as phones may. */
export class MemoryStorage implements KeyValueStorage {
  failReads = false;
  /** Writing throws once this many more keys are written or removed. */
  writesLeft = Infinity;
  limits = { valueBytes: Infinity, totalBytes: Infinity };
  writeCount = 0;
  bytesWritten = 0;
  bytesRead = 0;
  totalBytes = 0;
  readonly values = new Map<string, string>();

  constructor(contents: Iterable<[string, string]> = []) {
    for (const [key, value] of contents) this.place(key, value);
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failReads) throw new Error('Reading is set to fail');
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.failReads) throw new Error('Reading is set to fail');
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value && value.length > this.limits.valueBytes) throw new Error('Row too big to read');
      this.bytesRead += value?.length ?? 0;
      return [key, value];
    });
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    this.write(pairs);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.write(keys.map((key) => [key, null]));
  }

  private write(changes: [string, string | null][]): void {
    if (changes.length === 0) throw new Error('A batch cannot be empty');
    for (const [key, value] of changes) {
      if (this.writesLeft <= 0) throw new Error('Writing is set to fail');
      if (this.bytesAfter(key, value) > this.limits.totalBytes) throw new Error('Storage is full');
      this.writesLeft -= 1;
      this.writeCount += 1;
      this.bytesWritten += value?.length ?? 0;
      this.place(key, value);
    }
  }

  private bytesAfter(key: string, value: string | null): number {
    const sizeOf = (text?: string | null): number => (text == null ? 0 : key.length + text.length);
    return this.totalBytes - sizeOf(this.values.get(key)) + sizeOf(value);
  }

  private place(key: string, value: string | null): void {
    this.totalBytes = this.bytesAfter(key, value);
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }
}
