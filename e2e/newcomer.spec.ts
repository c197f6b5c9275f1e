import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { serve } from '../scripts/serve';
import { expect, test } from './fixtures';
import { Learner, times } from './learner';

const COPIES = {
  'a fresh clone': (folder) => `git clone --quiet ${pathToFileURL('.')} ${folder}/package`,
  'an unpacked npm archive': (folder) =>
    `npm pack --silent --pack-destination ${folder} && tar -xzf ${folder}/*.tgz -C ${folder}`,
};

async function freePort() {
  const { url, server } = await serve('e2e');
  await once(server.close(), 'close');
  return new URL(url).port;
}

for (const [copy, command] of Object.entries(COPIES)) {
  test(`in ${copy}, npm start alone serves a review`, async ({ page }) => {
    test.setTimeout(20 * 60_000);
    const folder = mkdtempSync(path.join(tmpdir(), 'trees-newcomer-'));
    execSync(command(folder));
    const port = await freePort();
    const app = spawn('npm', ['start', '--', '--localhost', '--port', port], {
      cwd: path.join(folder, 'package'),
      env: { ...process.env, BROWSER: 'none' },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    try {
      await new Promise((resolve, reject) => {
        app.stdout.on('data', (output) => String(output).includes('Waiting on') && resolve());
        app.on('exit', (code) => reject(new Error(`npm start ended with code ${code}`)));
      });
      const learner = new Learner(page, `http://localhost:${port}`);
      // The development server bundles on the first request.
      page.setDefaultTimeout(5 * 60_000);
      await learner.open();
      await learner.tap('Start review');
      await learner.answer(times(10, true));
      await expect(learner.text('10 of 10 right')).toBeVisible();
    } finally {
      if (app.exitCode === null) process.kill(-app.pid);
      rmSync(folder, { recursive: true, maxRetries: 5 });
    }
  });
}
