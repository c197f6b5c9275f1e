import { evaluate, type Passage } from './passage';
import type { Tree } from './trees';

interface Call<Args, Result> {
  args: Args;
  result: Result;
}

/** The name of the error that `action` throws, if any. */
export function errorOf(action: () => unknown): string | null {
  try {
    action();
    return null;
  } catch (error) {
    return (error as Error).name;
  }
}

/** Evaluates `expression` with `name` rebound, so that recursive calls go through `wrap` too. */
export function runWrapped<Callable, Result = Callable>(
  passage: Passage,
  name: string,
  wrap: (original: Callable) => Callable,
  expression: string = name,
  scope: Record<string, unknown> = {},
): Result {
  return passage.run<Result>(`${name} = wrap(${name}), ${expression}`, { ...scope, wrap });
}

/** Every call that running `name` on `firstArgs` makes, in the order they return. */
export function callsOf<Args extends unknown[], Result>(
  passage: Passage,
  name: string,
  firstArgs: Args,
  scope: Record<string, unknown> = {},
): Call<Args, Result>[] {
  const calls: Call<Args, Result>[] = [];
  const record =
    (original: (...args: Args) => Result) =>
    (...args: Args): Result => {
      const result = original(...args);
      calls.push({ args, result });
      return result;
    };
  runWrapped(passage, name, record, name, scope)(...firstArgs);
  return calls;
}

/** Runs `call` on a passage's recursive function, and lists the key of each node it is given. */
export function keysEntered(
  passage: Passage,
  call: string,
  scope: Record<string, unknown>,
): number[] {
  type Walk = (current: Tree, ...rest: unknown[]) => unknown;
  const entered: number[] = [];
  const watch =
    (walk: Walk): Walk =>
    (current: Tree, ...rest: unknown[]): unknown => {
      if (current) entered.push(current.val);
      return walk(current, ...rest);
    };
  runWrapped(passage, call.split('(')[0], watch, call, scope);
  return entered;
}

/** A console for the code under proof, and the arguments of each `log` call made on it. */
export function printing<Item>(): { lines: Item[][]; console: { log: (...line: Item[]) => void } } {
  const lines: Item[][] = [];
  return { lines, console: { log: (...line) => lines.push(line) } };
}

/** What `code` prints as it runs and then evaluates `call`. A bare script needs no call. */
export function printedBy<Value = string>(
  code: string,
  scope: Record<string, unknown>,
  call: string = 'null',
): Value[] {
  const { lines, console } = printing<Value>();
  evaluate(code, call, { ...scope, console, print: console.log });
  return lines.map(([value]) => value);
}

/** A copy of `start` as `call` leaves it. The code knows the array as `a`. */
export function arrayAfter(
  code: string,
  call: string,
  start: readonly number[],
  scope: Record<string, unknown>,
): number[] {
  const a = [...start];
  evaluate(code, call, { ...scope, a });
  return a;
}

/** A live view of `items`, and the index of each slot read through it. */
export function watchReads<Item>(items: Item[]): { watched: Item[]; reads: number[] } {
  const reads: number[] = [];
  const watched = new Proxy(items, {
    get: (target: Item[], key: string | symbol): unknown => {
      if (typeof key === 'string' && /^\d+$/.test(key)) reads.push(Number(key));
      return Reflect.get(target, key);
    },
  });
  return { watched, reads };
}
