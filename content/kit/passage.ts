import { type DiagramNode, parseDiagram } from '@/study/diagram/parse';
import { type Block, parseMarkdown, plainText, type Span } from '@/study/markdown';

import { toNumber } from './text';
import { type GeneralNode, toBinary, toGeneral, type TreeNode } from './trees';

/** A stem or an explanation, taken apart as the app shows it. */
export interface Passage {
  /** The prose, without Markdown marks or fences. */
  text: string;
  /** Each piece of inline code, in order. */
  inline: string[];
  /** Each `js` fence, in order. */
  code: string[];
  /** Each drawn tree, in order, with its marks and notes. */
  drawn: DiagramNode[];
  /** The caption of each drawn tree, or '' if it has none. */
  captions: string[];
  /** A fresh copy of a drawn tree, as `{ val, left, right }`. */
  binary: <Value = number>(index?: number) => TreeNode<Value>;
  /** A fresh copy of a drawn tree, as `{ val, children }`. */
  general: <Value = string>(index?: number) => GeneralNode<Value>;
  /** The first group of `pattern` in the prose. */
  match: (pattern: RegExp) => string;
  /** The same group, read as a number. */
  number: (pattern: RegExp) => number;
  /** Runs the fences afresh, then gives the value of `expression`. */
  run: <Result>(expression: string, scope?: Record<string, unknown>) => Result;
}

export function evaluate<Result>(
  code: string,
  expression: string,
  scope: Record<string, unknown> = {},
): Result {
  const program = new Function(...Object.keys(scope), `{${code}\n;return (${expression});}`);
  return program(...Object.values(scope)) as Result;
}

export function linesOf(blocks: readonly Block[]): Span[][] {
  return blocks.flatMap((block) => {
    if (block.kind === 'fence') return [];
    return block.kind === 'list' ? block.items : [block.spans];
  });
}

export function fencesOf(blocks: readonly Block[], language: string): string[] {
  return blocks.flatMap((block) =>
    block.kind === 'fence' && block.language === language ? [block.source] : [],
  );
}

export function readPassage(markdown: string): Passage {
  const blocks = parseMarkdown(markdown);
  const lines = linesOf(blocks);
  const text = lines.map(plainText).join('\n');
  const code = fencesOf(blocks, 'js');
  const figures = fencesOf(blocks, 'tree').flatMap(parseDiagram);
  const drawn = figures.map(({ root }) => root);
  const match = (pattern: RegExp): string => {
    const found = pattern.exec(text)?.[1];
    if (found === undefined) throw new Error(`the text does not match ${pattern}`);
    return found;
  };
  return {
    text,
    code,
    drawn,
    captions: figures.map(({ caption }) => caption ?? ''),
    inline: lines.flat().flatMap((span) => (span.code ? [span.text] : [])),
    binary: (index = 0) => toBinary(drawn[index]),
    general: (index = 0) => toGeneral(drawn[index]),
    match,
    number: (pattern) => toNumber(match(pattern)),
    run: (expression, scope) => evaluate(code.join('\n'), expression, scope),
  };
}
