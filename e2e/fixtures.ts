import { test as base, expect } from '@playwright/test';

import { serve } from '../scripts/serve';
import { Learner, MORNING } from './learner';

export const test = base.extend({
  site: [
    async ({ playwright: _ }, provide) => {
      const { url, server } = await serve('dist');
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** A fresh install. Any request beyond the app's origin, or any uncaught error, fails the test. */
  learner: async ({ context, page, site }, provide) => {
    const faults = [];
    await context.route(
      (url) => url.origin !== site,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    context.on('weberror', (error) => faults.push(error.error().message));
    await page.clock.install({ time: MORNING });
    await provide(new Learner(page, site));
    expect(faults).toEqual([]);
  },
});

export { expect };
