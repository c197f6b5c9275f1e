export interface Span {
  text: string;
  code: boolean;
  bold: boolean;
}

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'list'; ordered: boolean; items: Span[][] }
  | { kind: 'fence'; language: string; source: string };

const FENCE = /^```(\w*)\n([\s\S]*?)\n```$/m;
const LIST_MARKER = /^(?:-|\d+\.) +/m;
const INLINE_TOKEN = /(`[^`]+`|\*\*)/;

export function parseInline(source: string): Span[] {
  const spans: Span[] = [];
  let bold = false;
  source
    .replace(/\s*\n\s*/g, ' ')
    .trim()
    .split(INLINE_TOKEN)
    .forEach((piece, index) => {
      const isToken = index % 2 === 1;
      if (isToken && piece === '**') bold = !bold;
      else if (piece)
        spans.push({ text: isToken ? piece.slice(1, -1) : piece, code: isToken, bold });
    });
  return spans;
}

function parseProse(source: string): Block[] {
  return source
    .split(/\n\s*\n/)
    .map((chunk) => chunk.trim())
    .filter(Boolean)
    .map((chunk) =>
      chunk.search(LIST_MARKER) === 0
        ? {
            kind: 'list',
            ordered: !chunk.startsWith('-'),
            items: chunk.split(LIST_MARKER).slice(1).map(parseInline),
          }
        : { kind: 'paragraph', spans: parseInline(chunk) },
    );
}

/** Reads the bank's Markdown: paragraphs, flat lists, fences, bold and inline code. */
export function parseMarkdown(source: string): Block[] {
  const fence = FENCE.exec(source);
  if (!fence) return parseProse(source);
  return [
    ...parseProse(source.slice(0, fence.index)),
    { kind: 'fence', language: fence[1], source: fence[2] },
    ...parseMarkdown(source.slice(fence.index + fence[0].length)),
  ];
}

export function plainText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join('');
}
