import { parseInline, parseMarkdown } from './markdown';

const span = (text, marks = {}) => ({ text, code: false, bold: false, ...marks });

test('marks inside code are text, and code may be bold', () => {
  expect(parseInline('a `2 ** h` **b `<i>`**')).toEqual([
    span('a '),
    span('2 ** h', { code: true }),
    span(' '),
    span('b ', { bold: true }),
    span('<i>', { bold: true, code: true }),
  ]);
});

test('blocks keep their order, and fences their blank lines and indents', () => {
  expect(
    parseMarkdown('one\ntwo\n\n```js\nif (a) {\n\n  - b\n```\n\n1. x\n   y\n2. z\n\n- w'),
  ).toEqual([
    { kind: 'paragraph', spans: [span('one two')] },
    { kind: 'fence', language: 'js', source: 'if (a) {\n\n  - b' },
    { kind: 'list', ordered: true, items: [[span('x y')], [span('z')]] },
    { kind: 'list', ordered: false, items: [[span('w')]] },
  ]);
});
