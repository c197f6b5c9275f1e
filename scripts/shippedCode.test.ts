import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import icons from '@/assets/fonts/icons.json';

test.each([
  [
    'stores/sample.ts',
    {
      "import '@/app/App';": 'one way',
      "import '@/content/kit';": 'one way',
      "fetch('/');": 'no network',
      'new globalThis.WebSocket();': 'no network',
      '[1].toSorted();': 'Hermes',
      'new Map().keys().map(String);': 'Hermes',
      'new Intl.PluralRules();': 'Hermes',
    },
  ],
  [
    'study/sample.ts',
    { "import 'react';": 'pure', 'Date.now();': 'as arguments', 'Math.random();': 'as arguments' },
  ],
])('lint refuses what must not ship in %s', (file, faults) => {
  const input = Object.keys(faults).join('\n');
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input, encoding: 'utf8' },
  );
  expect(JSON.parse(stdout)[0].messages).toEqual(
    expect.arrayContaining(
      Object.values(faults).map((cause, index) =>
        expect.objectContaining({ line: index + 1, message: expect.stringContaining(cause) }),
      ),
    ),
  );
});

test('every icon in the font is used', () => {
  const source = ['app', 'components']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  expect(Object.keys(icons).filter((name) => !new RegExp(`['"]${name}['"]`).test(source))).toEqual(
    [],
  );
});
