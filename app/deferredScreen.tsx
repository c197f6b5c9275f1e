import type { ComponentType, ReactElement } from 'react';

import { ReadFailure } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { defer, useModule } from '@/hooks/useModule';

type LaterScreens = typeof import('./laterScreens');

/** Every screen but Today, and the questions' text. Loaded as soon as Today has been drawn. */
export const laterScreens = defer(() => import('./laterScreens'));

export function deferredScreen(name: keyof LaterScreens): ComponentType<object> {
  return function DeferredScreen(props: object): ReactElement {
    const { module, failed } = useModule(laterScreens);
    const Loaded = module?.[name] as ComponentType<object> | undefined;
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen>{failed && <ReadFailure subject="this screen" onRetry={laterScreens.load} />}</Screen>
    );
  };
}
