import { fencesOf, linesOf, range, readPassage } from '@/content/kit';
import { type Edge, edgesOf } from '@/study/diagram/edges';
import { layOut, type PlacedNode } from '@/study/diagram/layout';
import { nodesOf, parseDiagram } from '@/study/diagram/parse';
import { parseInline, parseMarkdown, plainText, type Span } from '@/study/markdown';
import type { Question } from '@/study/question';

const MOST_COLUMNS = 40;
const MOST_CODE_LINES = 18;
const MOST_NODES = 15;
/** A 360 pt screen has 304 pt for a picture, and labels stay readable when shrunk by a tenth. */
const WIDEST_FIGURE = 335;
const EDGE_SAMPLES = 50;
/** Nodes are rounded, so an edge may clip this much of their frame. */
const CORNER = 2;
const EXPLANATION_WORDS = { fewest: 45, most: 165 };
const BY_POSITION = /\b(all|none|both) of the (above|below)\b|\boption [A-E1-5]\b/i;

function demand(holds: unknown, cause: string): void {
  if (!holds) throw new Error(cause);
}

function checkSpans(spans: readonly Span[]): void {
  const prose = plainText(spans.map((span) => (span.code ? { ...span, text: 'code' } : span)));
  demand(!/[`*]|^#|^\||^>| - /.test(prose), `raw Markdown would show in: ${plainText(spans)}`);
  demand(!BY_POSITION.test(prose), `options are shuffled, so name them by content: ${prose}`);
}

function checkCode(source: string): void {
  const lines = source.split('\n');
  demand(lines.length <= MOST_CODE_LINES, `code has over ${MOST_CODE_LINES} lines`);
  for (const line of lines) {
    demand(line.length <= MOST_COLUMNS, `code is over ${MOST_COLUMNS} columns wide: ${line}`);
  }
}

function passesBehind({ parent, child, from, to }: Edge, other: PlacedNode): boolean {
  if (other === parent || other === child) return false;
  return range(0, EDGE_SAMPLES).some((step) => {
    const along = (axis: 'x' | 'y'): number =>
      Math.abs(from[axis] + ((to[axis] - from[axis]) * step) / EDGE_SAMPLES - other[axis]);
    return along('x') < other.width / 2 - CORNER && along('y') < other.height / 2 - CORNER;
  });
}

function checkDiagram(source: string): void {
  for (const { root } of parseDiagram(source)) {
    const layout = layOut(root);
    const width = Math.round(layout.width);
    demand(nodesOf(root).length <= MOST_NODES, `a tree has over ${MOST_NODES} nodes`);
    demand(width <= WIDEST_FIGURE, `a tree is ${width} pt wide, over ${WIDEST_FIGURE}: ${source}`);
    for (const edge of edgesOf(layout)) {
      demand(
        !layout.nodes.some((other) => passesBehind(edge, other)),
        `the edge to ${edge.child.node.keys.join('|')} passes behind another node: ${source}`,
      );
    }
  }
}

function checkMarkdown(markdown: string): void {
  const blocks = parseMarkdown(markdown);
  demand(blocks.length > 0, 'the stem or the explanation is empty');
  for (const block of blocks) {
    if (block.kind === 'fence') demand(/^(js|tree)$/.test(block.language), 'a fence is js or tree');
  }
  const outsideCode = markdown.replace(/```[\s\S]*?```|`[^`]+`/g, '');
  demand(outsideCode.split('**').length % 2 === 1, 'a ** is never closed');
  linesOf(blocks).forEach(checkSpans);
  fencesOf(blocks, 'js').forEach(checkCode);
  fencesOf(blocks, 'tree').forEach(checkDiagram);
}

/** Throws the first way in which a question falls short of the bank's standard. */
export function checkStandard({ id, topic, subtopic, stem, options, explanation }: Question): void {
  const prefix = `${topic.slice(0, 3)}-${subtopic}-`;
  demand(new RegExp(`^${prefix}\\d+$`).test(id), `the id must be ${prefix} and a number`);
  demand(options.length >= 2 && options.length <= 5, `${options.length} options, not 2 to 5`);
  demand(new Set(options).size === options.length, 'two options are the same');
  options.map(parseInline).forEach(checkSpans);
  [stem, explanation].forEach(checkMarkdown);

  const { text, code } = readPassage(explanation);
  const words = text.split(/\s+/).filter((word) => /\w/.test(word)).length;
  const { fewest, most } = EXPLANATION_WORDS;
  demand(
    words >= fewest && words <= most,
    `the explanation has ${words} words, not ${fewest}–${most}`,
  );
  demand(/\nRemember: .+$/.test(text), 'the explanation must end with a **Remember:** line');
  demand(topic !== 'pitfalls' || code.length > 0, 'a pitfall must show the corrected code');
}
