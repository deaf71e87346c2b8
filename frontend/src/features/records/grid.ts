/** Items in rows of a fixed length. The last row is padded, so that its tiles are as wide as the others. */
export function inRows<Item>(items: Item[], columns: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_row, row) =>
    Array.from({ length: columns }, (_cell, column) => items[row * columns + column]),
  );
}
