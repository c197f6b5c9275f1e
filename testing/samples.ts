import { catalog } from '@/services/catalog';
import { cardAfter } from '@/study/answer';
import { newCard } from '@/study/card';
import { buildDeck } from '@/study/deck';
import { momentAt } from '@/study/localDay';

export const RULE = { zone: 'Europe/London', startHour: 4 };

export const at = (iso, rule = RULE) => momentAt(Date.parse(iso), rule);

/** The card of a question after each [time, grade, mode] in turn. */
export function answered(questionId, ...steps) {
  return steps.reduce(
    (cardBefore, [iso, grade, mode = 'review']) =>
      cardAfter({
        cardBefore,
        grade,
        mode,
        correct: grade > 1,
        atMs: Date.parse(iso),
        day: at(iso).day.key,
        targetRetention: 0.9,
      }),
    newCard(questionId),
  );
}

export const deckWith = (...cards) =>
  buildDeck(catalog, (id) => cards.find(({ questionId }) => questionId === id));

export const idsIn = (topic?, subtopic?) =>
  catalog.entries
    .filter(
      (entry) => (!topic || entry.topic === topic) && (!subtopic || entry.subtopic === subtopic),
    )
    .map(({ id }) => id);

/** The local day by the wall clock, from Intl alone. */
export function wallClockDay(zone) {
  const wall = new Intl.DateTimeFormat('sv-SE', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (ms, startHour) => {
    const [date, time] = wall.format(ms).split(' ');
    return parseInt(time, 10) >= startHour
      ? date
      : new Date(Date.parse(date) - 1).toISOString().slice(0, 10);
  };
}

export const ZONES = [
  'UTC',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
