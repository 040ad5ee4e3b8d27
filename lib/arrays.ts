/** Removes `value` from `values`, or appends it when it is absent. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
}

/** Appends `newItems`, and removes the items that have one of their ids. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItems: readonly Item[],
): Item[] {
  const newIds = new Set(newItems.map(({ id }) => id));
  return [...items.filter(({ id }) => !newIds.has(id)), ...newItems];
}

/** Whether the arrays hold the identical items in the same order. */
export function haveSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}
