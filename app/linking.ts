import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** The app has no deep links. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;
