import { sum } from '@/content/kit';
import { childrenOf, type DiagramNode } from '@/study/diagram/parse';

/** The node that code in a trie question works on. */
export interface TrieNode {
  end: boolean;
  children: Record<string, TrieNode>;
}

export function newNode(): TrieNode {
  return { end: false, children: {} };
}

export function trieOf(words: readonly string[]): TrieNode {
  const root = newNode();
  for (const word of words) {
    let node = root;
    for (const letter of word) {
      node.children[letter] ??= newNode();
      node = node.children[letter];
    }
    node.end = true;
  }
  return root;
}

/** A fresh trie from a drawing, in which each node shows the label of the link that leads to it. */
export function toTrie(drawn: DiagramNode): TrieNode {
  return {
    end: drawn.mark === 'end',
    children: Object.fromEntries(childrenOf(drawn).map((child) => [child.keys[0], toTrie(child)])),
  };
}

/** The stored words, in alphabetical order. */
export function wordsIn({ end, children }: TrieNode): string[] {
  const longer = Object.entries(children).flatMap(([label, child]) =>
    wordsIn(child).map((rest) => label + rest),
  );
  return (end ? ['', ...longer] : longer).sort();
}

/** Counts the root too. */
export function countNodes({ children }: TrieNode): number {
  return 1 + sum(Object.values(children).map(countNodes));
}
