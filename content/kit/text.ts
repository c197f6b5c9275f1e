const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

export function numbersIn(text: string): number[] {
  const found = text.replace(/−/g, '-').match(/-?\d+(?:\.\d+)?/g);
  return (found ?? []).map(Number);
}

/** For text such as `1,024`, which `numbersIn` would read as two numbers. */
export function withoutCommas(text: string): string {
  return text.replace(/,/g, '');
}

/** Reads `12`, `1,024` or `two`. */
export function toNumber(text: string): number {
  const value = NUMBER_WORDS.includes(text)
    ? NUMBER_WORDS.indexOf(text)
    : Number(withoutCommas(text));
  if (Number.isNaN(value)) throw new Error(`"${text}" is not a number`);
  return value;
}

/** The capitals that stand alone, as the labels of nodes do. */
export function lettersIn(text: string): string[] {
  return text.match(/\b[A-Z]\b/g) ?? [];
}

/** The words in “curly quotes”. */
export function quotedWordsIn(text: string): string[] {
  return text.match(/\w+(?=”)/g) ?? [];
}

/** Throws when nothing changes, since a proof would then go on to test the unedited code. */
export function edited(code: string, target: string | RegExp, replacement: string): string {
  const result = code.replace(target, replacement);
  if (result === code) throw new Error(`replacing ${target} leaves the code as it was`);
  return result;
}
