import { useEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

interface Loaded<Module> {
  module: Module | null;
  failed: boolean;
}

interface Deferred<Module> {
  state: StoreApi<Loaded<Module>>;
  load: () => void;
}

/** Code kept out of the launch. Unlike `React.lazy`, it draws at once if already loaded. */
export function defer<Module>(importModule: () => Promise<Module>): Deferred<Module> {
  const state = createStore<Loaded<Module>>(() => ({ module: null, failed: false }));
  let loading: Promise<void> | null = null;
  const load = (): void => {
    loading ??= importModule().then(
      (module) => state.setState({ module, failed: false }),
      () => {
        loading = null;
        state.setState({ failed: true });
      },
    );
  };
  return { state, load };
}

export function useModule<Module>({ state, load }: Deferred<Module>): Loaded<Module> {
  useEffect(() => load(), [load]);
  return useStore(state);
}
