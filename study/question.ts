import { seededRandom, shuffled } from './random';

export const TOPICS = ['fundamentals', 'practical', 'pitfalls', 'advanced'] as const;
export type Topic = (typeof TOPICS)[number];

export const SUBTOPICS = [
  'basics',
  'traversal',
  'recursion',
  'bst',
  'balancing',
  'heaps',
  'tries',
  'indexes',
] as const;
export type Subtopic = (typeof SUBTOPICS)[number];

/** What scheduling and scoring need to know of a question, without its text. */
export interface CatalogEntry {
  id: string;
  topic: Topic;
  subtopic: Subtopic;
  correctIndex: number;
}

export interface Question extends CatalogEntry {
  stem: string;
  options: string[];
  explanation: string;
  difficulty: 1 | 2 | 3;
}

export interface Catalog {
  contentVersion: number;
  /** In teaching order. */
  entries: readonly CatalogEntry[];
}

export function entryOf({ entries }: Catalog, id: string): CatalogEntry | undefined {
  return entries.find((entry) => entry.id === id);
}

export function idsOfEntries(entries: readonly CatalogEntry[]): string[] {
  return entries.map(({ id }) => id);
}

/** The bank's option indexes in the order shown. An exam's seed is its start, so its order holds. */
export function optionOrder({ id, options }: Question, seed: string): number[] {
  return shuffled([...options.keys()], seededRandom(`${seed} ${id}`));
}
