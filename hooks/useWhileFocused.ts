import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const ignoreChanges = () => (): void => undefined;

/** A store's state for a tab. A covered tab sits out each answer, and catches up when shown. */
export function useWhileFocused<State>({ subscribe, getState }: StoreApi<State>): State {
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, getState);
}
