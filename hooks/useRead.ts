import { useEffect, useState } from 'react';

interface Read<Value> {
  /** The last value read, kept on screen while the next is on its way. */
  value: Value | null;
  failed: boolean;
  reread: () => void;
}

/** Reads history from storage, again whenever `read` or `version` changes. */
export function useRead<Value>(read: () => Promise<Value>, version: unknown): Read<Value> {
  const [result, setResult] = useState<Omit<Read<Value>, 'reread'>>({ value: null, failed: false });
  const [tries, setTries] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    read().then(
      (value) => isCurrent && setResult({ value, failed: false }),
      () => isCurrent && setResult({ value: null, failed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, version, tries]);
  return { ...result, reread: () => setTries((count) => count + 1) };
}
