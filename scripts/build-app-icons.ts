import { chromium } from '@playwright/test';

import { palettes } from '@/constants/theme';

import { browserOptions } from './browser';

const SIDE = 1024;
const { lead, leadBar, onLead } = palettes.light;

/** Nodes as [x, y, parent], around the centre. */
const NODES = [
  [30, -180, 0],
  [-90, 0, 0],
  [150, 0, 0],
  [-180, 180, 1],
  [0, 180, 1],
];

function picture(scale: number, background: string): string {
  const edges = NODES.map(([x, y, parent]) => `M${x} ${y}L${NODES[parent][0]} ${NODES[parent][1]}`);
  const discs = NODES.map(
    ([x, y], index) => `<circle cx="${x}" cy="${y}" r="58" fill="${index ? leadBar : onLead}"/>`,
  );
  return `<body style="margin:0;background:${background}">
    <svg viewBox="-512 -512 1024 1024" style="display:block"><g transform="scale(${scale}) translate(15 0)">
      <path d="${edges.join('')}" stroke="${leadBar}" stroke-width="22"/>${discs.join('')}
    </g></svg></body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  await page.setContent(picture(1.4, lead));
  await page.screenshot({ path: 'assets/images/icon.png' });
  // Small enough for the safe circle of Android's adaptive icon and splash.
  await page.setContent(picture(0.95, 'none'));
  await page.screenshot({ path: 'assets/images/mark.png', omitBackground: true });
  await browser.close();
}

void main();
