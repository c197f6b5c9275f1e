const tabs = new BroadcastChannel('trees');

/** Tabs share storage but not memory, so the newest claim stops every other tab from writing. */
export function claimStorage(onLost: () => void): void {
  tabs.onmessage = onLost;
  tabs.postMessage('claim');
}
