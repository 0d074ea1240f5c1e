/**
 * Type guards for stored JSON. They are used instead of Joi because the note index holds 1,000
 * entries and a note up to 1,000 lines, and both are checked while the user waits.
 */
export type Guard<Value> = (value: unknown) => value is Value;

export const isString: Guard<string> = value => typeof value === 'string';
export const isNumber: Guard<number> = value => typeof value === 'number';
export const isBoolean: Guard<boolean> = value => typeof value === 'boolean';

export function createOptionalGuard<Value>(guard: Guard<Value>): Guard<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || guard(value);
}

export function createEnumGuard<Value extends string>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => options.includes(value as Value);
}

export function createUnionGuard<Value>(...guards: Array<Guard<Value>>): Guard<Value> {
  return (value): value is Value => guards.some(guard => guard(value));
}

export function createArrayGuard<Item>(guard: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(guard);
}

/** The compiler requires a guard for every property of `Value`. */
export function createObjectGuard<Value>(guards: {
  [Key in keyof Required<Value>]: Guard<Value[Key]>;
}): Guard<Value> {
  const entries = Object.entries<Guard<unknown>>(guards);
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    entries.every(([key, guard]) => guard((value as Record<string, unknown>)[key]));
}

/** The items of `value` that pass `guard`, so that one bad item loses only itself. */
export function filterValid<Item>(value: unknown, guard: Guard<Item>): Item[] {
  return Array.isArray(value) ? value.filter(guard) : [];
}
