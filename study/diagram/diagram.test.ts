import * as fc from 'fast-check';

import { describeFigure } from './describe';
import { layOut } from './layout';
import { parseDiagram } from './parse';

test.each([
  ['8(3)', 'expected "," but found )'],
  ['8(3, 4', 'expected ")" but found the end'],
  ['8:blue', 'expected one of :red :black :end :subtree'],
  ['A[_, B]', 'expected a label but found _'],
  ['8 9', 'expected the end but found 9'],
  ['"open', 'expected a label'],
])('%s is refused with its cause', (source, cause) => {
  expect(() => parseDiagram(source)).toThrow(cause);
});

test('a picture is spoken with its sides, colours, notes and highlights', () => {
  expect(
    parseDiagram('# Before\n8:black(_, *9:red{h=0})\n# After\n1|2[0, "a b":end]').map(
      describeFigure,
    ),
  ).toEqual([
    'Tree diagram, Before. The root is 8 (black). Below 8: no left child and right child 9 (red, h=0, highlighted).',
    'Tree diagram, After. The root is the node with keys 1 and 2. Below the node with keys 1 and 2: children 0; a b (end of a word).',
  ]);
});

test('in any tree, nodes never overlap and binary children lean to their own side', () => {
  const label = fc.constantFrom('1', '42', '10|20|30', 'root', '7{h=12}');
  const { node } = fc.letrec((tie) => {
    const slot = fc.oneof(fc.constant('_'), tie('node'));
    const children = fc.oneof(
      { maxDepth: 4 },
      fc.constant(''),
      fc.tuple(slot, slot).map((pair) => `(${pair})`),
      fc.array(tie('node'), { minLength: 1, maxLength: 3 }).map((list) => `[${list}]`),
    );
    return { node: fc.tuple(label, children).map((parts) => parts.join('')) };
  });
  const holds = (source) => {
    const { nodes } = layOut(parseDiagram(source)[0].root);
    const overlaps = (a, b) =>
      a !== b && a.y === b.y && Math.abs(a.x - b.x) < (a.width + b.width) / 2;
    expect(nodes.some((a) => nodes.some((b) => overlaps(a, b)))).toBe(false);
    for (const child of nodes.filter(({ parent }) => parent?.node.binary)) {
      const side = child.parent.node.children.indexOf(child.node) === 0 ? -1 : 1;
      expect(side * (child.x - child.parent.x)).toBeGreaterThan(15);
    }
  };
  fc.assert(fc.property(node, holds), { seed: 1, numRuns: 300 });
});

test('a perfect tree of 15 two-digit keys fits a 360 pt screen unscaled', () => {
  const perfect = (height) =>
    height ? `10(${perfect(height - 1)}, ${perfect(height - 1)})` : '10';
  expect(layOut(parseDiagram(perfect(3))[0].root).width).toBeLessThanOrEqual(304);
});
