import { createContext, useContext } from 'react';

export const OffstageContext = createContext(false);

/** True inside content that is built ahead of time and not yet shown. */
export function useIsOffstage(): boolean {
  return useContext(OffstageContext);
}
