import { type Card, newCard } from './card';
import type { Catalog, CatalogEntry } from './question';

/** One card for each question, in the bank's order. */
export type Deck = readonly Card[];

export function buildDeck({ entries }: Catalog, stored: (id: string) => Card | null): Deck {
  return entries.map(({ id }) => stored(id) ?? newCard(id));
}

export function cardsWhere(
  deck: Deck,
  { entries }: Catalog,
  test: (entry: CatalogEntry) => boolean,
): Card[] {
  return deck.filter((_, position) => test(entries[position]));
}

export function idsOf(cards: readonly { questionId: string }[]): string[] {
  return cards.map(({ questionId }) => questionId);
}

/** Ascending by each rank in turn. Ties keep their order. */
export function rankedBy<Item>(items: readonly Item[], ranks: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, ranks: ranks(item) }))
    .sort((a, b) => a.ranks.map((rank, index) => rank - b.ranks[index]).find(Boolean) ?? 0)
    .map(({ item }) => item);
}
