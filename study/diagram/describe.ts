import { childrenOf, type DiagramNode, type Figure, type Mark, nodesOf } from './parse';

export const MARK_NAMES: Record<Mark, string> = {
  red: 'red',
  black: 'black',
  end: 'end of a word',
  subtree: 'whole subtree',
};

function nameOf({ keys }: DiagramNode): string {
  if (keys.length > 1) return `the node with keys ${keys.join(' and ')}`;
  return keys[0] || 'an unlabelled node';
}

function introduce(node: DiagramNode): string {
  const details = [
    node.mark && MARK_NAMES[node.mark],
    node.note,
    node.highlighted && 'highlighted',
  ];
  const spoken = details.filter(Boolean).join(', ');
  return spoken ? `${nameOf(node)} (${spoken})` : nameOf(node);
}

function describeChildren(node: DiagramNode): string {
  if (node.binary) {
    const [left, right] = ['left', 'right'].map((side, slot) => {
      const child = node.children[slot];
      return child ? `${side} child ${introduce(child)}` : `no ${side} child`;
    });
    return `${left} and ${right}`;
  }
  const children = childrenOf(node).map(introduce);
  return `${children.length > 1 ? 'children' : 'one child,'} ${children.join('; ')}`;
}

/** The picture in words, complete enough to answer the question from. */
export function describeFigure({ caption, root }: Figure): string {
  const parents = nodesOf(root).filter((node) => childrenOf(node).length > 0);
  return [
    `Tree diagram${caption ? `, ${caption}` : ''}.`,
    `The root is ${introduce(root)}.`,
    ...parents.map((node) => `Below ${nameOf(node)}: ${describeChildren(node)}.`),
  ].join(' ');
}
