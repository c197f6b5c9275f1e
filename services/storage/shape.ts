/** Checks that a parsed value has the type that the code will take it for. */
export type Shape<Value> = (value: unknown) => value is Value;

export const text: Shape<string> = (value) => typeof value === 'string';
export const flag: Shape<boolean> = (value) => typeof value === 'boolean';
export const real: Shape<number> = (value): value is number => Number.isFinite(value);

export function where<Value>(shape: Shape<Value>, test: (value: Value) => boolean): Shape<Value> {
  return (value): value is Value => shape(value) && test(value);
}

export const count = where(real, (value) => Number.isSafeInteger(value) && value >= 0);
export const instant = where(text, (value) => value.endsWith('Z') && real(Date.parse(value)));
export const dayKey = where(
  text,
  (value) => /^\d{4}-\d\d-\d\d$/.test(value) && real(Date.parse(value)),
);

export function oneOf<const Value>(allowed: readonly Value[]): Shape<Value> {
  return (value): value is Value => allowed.includes(value as Value);
}

export function orNull<Value>(shape: Shape<Value>): Shape<Value | null> {
  return (value) => value === null || shape(value);
}

export function listOf<Item>(shape: Shape<Item>): Shape<Item[]> {
  return (value) => Array.isArray(value) && value.every(shape);
}

type Shapes<Value> = { [Field in keyof Value]: Shape<Value[Field]> };

export function fields<Value>(shapes: Shapes<Value>): Shape<Value> {
  const names = Object.keys(shapes) as (keyof Value)[];
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    names.every((name) => shapes[name]((value as Value)[name]));
}

export function row<Items extends unknown[]>(...shapes: Shapes<Items>): Shape<Items> {
  return (value): value is Items =>
    Array.isArray(value) && shapes.every((shape, index) => shape(value[index]));
}

/** Null for text that is not JSON of this shape. */
export function decode<Value>(json: string, shape: Shape<Value>): Value | null {
  try {
    const value: unknown = JSON.parse(json);
    return shape(value) ? value : null;
  } catch {
    return null;
  }
}
