import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range, withoutCommas } from '@/content/kit';
import { type TrieNode, trieOf } from '@/content/reference/trie';

export const proof: Proof = ({ stem }) => {
  const has = stem.run<(root: TrieNode, word: string) => boolean>('has');
  const word = stem.match(/contain “(\w+)”/);
  const sizes = numbersIn(withoutCommas(stem.match(/One trie holds (.+?)\./)));

  const linksFollowed = (size: number): number => {
    // The other words branch off at every point of the searched path.
    const others = range(1, size - 1).map(
      (index) => word.slice(0, index % (word.length + 1)) + index.toString(26),
    );
    let links = 0;
    const watched = (node: TrieNode): TrieNode => ({
      end: node.end,
      children: new Proxy(node.children, {
        get: (children, letter: string) => {
          links += 1;
          return watched(children[letter]);
        },
      }),
    });
    assert(has(watched(trieOf([word, ...others])), word));
    return links;
  };
  return numbersAre(...sizes.map(linksFollowed));
};
