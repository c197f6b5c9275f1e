export const MARKS = ['red', 'black', 'end', 'subtree'] as const;
export type Mark = (typeof MARKS)[number];

export interface DiagramNode {
  /** One label, or the several keys of a many-way node. */
  keys: string[];
  note: string | null;
  mark: Mark | null;
  highlighted: boolean;
  /** Binary children are a left and a right slot; otherwise they are a plain list. */
  binary: boolean;
  children: (DiagramNode | null)[];
}

export interface Figure {
  caption: string | null;
  root: DiagramNode;
}

const TOKEN = /"[^"]*"|\{[^}]*\}|:\w+|[^\s()[\]{},|:*"]+|\S/g;
const BARE_LABEL = /^[^()[\]{},|:*"]/;

function parseTree(source: string): DiagramNode {
  const tokens: string[] = source.match(TOKEN) ?? [];
  let position = 0;

  const peek = (): string => tokens[position] ?? '';
  const fail = (expected: string): never => {
    throw new Error(
      `expected ${expected} but found ${peek() || 'the end'} in tree ${source.trim()}`,
    );
  };
  const accept = (token: string): boolean => {
    if (peek() !== token) return false;
    position += 1;
    return true;
  };
  const expect = (token: string): void => {
    if (!accept(token)) fail(`"${token}"`);
  };
  const readLabel = (): string => {
    if (/^".*"$/.test(peek())) return tokens[position++].slice(1, -1);
    return BARE_LABEL.test(peek()) && peek() !== '_' ? tokens[position++] : fail('a label');
  };
  const readList = <Item>(readItem: () => Item, separator: string): Item[] => {
    const items = [readItem()];
    while (accept(separator)) items.push(readItem());
    return items;
  };
  const readSlot = (): DiagramNode | null => (accept('_') ? null : readNode());

  function readNode(): DiagramNode {
    const highlighted = accept('*');
    const keys = readList(readLabel, '|');
    const mark = peek().startsWith(':')
      ? (MARKS.find((name) => accept(`:${name}`)) ?? fail(`one of :${MARKS.join(' :')}`))
      : null;
    const note = /^\{.+\}$/.test(peek()) ? tokens[position++].slice(1, -1) : null;
    const node: DiagramNode = { keys, note, mark, highlighted, binary: false, children: [] };
    if (accept('(')) {
      const left = readSlot();
      expect(',');
      node.children = [left, readSlot()];
      node.binary = true;
      expect(')');
    } else if (accept('[')) {
      node.children = readList(readNode, ',');
      expect(']');
    }
    return node;
  }

  const root = readNode();
  if (peek()) fail('the end');
  return root;
}

/** Reads a `tree` fence: one tree, or several, each under a `# caption` line. */
export function parseDiagram(source: string): Figure[] {
  return source
    .trim()
    .split(/^(?=# )/m)
    .map((part) => {
      const caption = /^# (.*)/.exec(part);
      return {
        caption: caption ? caption[1].trim() : null,
        root: parseTree(part.slice(caption?.[0].length ?? 0)),
      };
    });
}

export function childrenOf(node: DiagramNode): DiagramNode[] {
  return node.children.filter((child) => child !== null);
}

/** Every node, parents before their children. */
export function nodesOf(root: DiagramNode): DiagramNode[] {
  return [root, ...childrenOf(root).flatMap(nodesOf)];
}
