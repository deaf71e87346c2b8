/** A sorted copy, smallest key first. The phone's engine has no `toSorted`. */
export function sortBy<Item>(items: readonly Item[], keyOf: (item: Item) => string | number): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** The items under each key, in their order. The phone's engine has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Items in rows of a fixed length. The last row is padded, so that its tiles are as wide as the others. */
export function inRows<Item>(items: Item[], columns: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_row, row) =>
    Array.from({ length: columns }, (_cell, column) => items[row * columns + column]),
  );
}

/** Whether two lists without repeats hold the same items, in any order. */
export function haveSameItems<Item>(one: readonly Item[], other: readonly Item[]): boolean {
  return one.length === other.length && one.every((item) => other.includes(item));
}
