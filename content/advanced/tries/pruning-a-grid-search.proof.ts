import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';

interface Cell {
  row: number;
  column: number;
  letter: string;
}

/** What each path from the top-left cell spells, abandoning those that `mayEnter` refuses. */
function pathsIn(grid: string[][], mayEnter: (spelled: string) => boolean): string[] {
  const cells = grid.flatMap((letters, row) =>
    letters.map((letter, column): Cell => ({ row, column, letter })),
  );
  const explore = (cell: Cell, before: readonly Cell[]): string[] => {
    const path = [...before, cell];
    const spelled = path.map(({ letter }) => letter).join('');
    if (before.includes(cell) || !mayEnter(spelled)) return [];
    const neighbours = cells.filter(
      ({ row, column }) => Math.abs(row - cell.row) + Math.abs(column - cell.column) === 1,
    );
    return [spelled, ...neighbours.flatMap((next) => explore(next, path))];
  };
  return explore(cells[0], []).sort();
}

export const proof: Proof = ({ stem, explanation }) => {
  const grid = stem.run<string[][]>('grid');
  const words = wordsIn(toTrie(stem.drawn[0]));
  const entered = pathsIn(grid, (spelled) => words.some((word) => word.startsWith(spelled)));

  assert.equal(explanation.number(/That is (\d+) paths/), entered.length);
  assert.equal(explanation.number(/would enter (\d+)/), pathsIn(grid, () => true).length);
  return wordsAre(...entered);
};
