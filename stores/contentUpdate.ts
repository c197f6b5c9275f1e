import type { ProgressStore } from '@/services/storage/progressStore';
import { type Catalog, entryOf, idsOfEntries } from '@/study/question';

/** A question that can no longer be shown must not count against a running exam. */
function dropRemovedFromExam(store: ProgressStore, catalog: Catalog): void {
  const attempt = store.getRunningExam()?.attempt;
  if (!attempt) return;
  const questionIds = attempt.questionIds.filter((id) => entryOf(catalog, id));
  if (questionIds.length === 0) store.deleteAttempt(attempt.id);
  else if (questionIds.length < attempt.questionIds.length)
    store.saveAttempt({ ...attempt, questionIds });
}

/** New questions need nothing stored: one without a card is new. */
export function applyContentUpdate(store: ProgressStore, catalog: Catalog): void {
  dropRemovedFromExam(store, catalog);
  const settings = store.getSettings();
  if (catalog.contentVersion <= settings.contentVersion) return;
  store.keepCards(idsOfEntries(catalog.entries));
  store.putSettings({ ...settings, contentVersion: catalog.contentVersion });
}
