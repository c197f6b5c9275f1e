import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** The system's Chromium, or the browser that CHROMIUM_PATH names, kept off the network. */
export function browserOptions(...args: string[]): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...args,
    ],
  };
}
