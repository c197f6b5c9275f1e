import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Gives the browser's back button a history. Every address is the root page and opens on Today. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state)?.name}`,
};
