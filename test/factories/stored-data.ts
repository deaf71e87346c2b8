/** The rows of each of the product's tables, by its name. */
export function storedTables(server) {
  const sqlite = server.runtime.db.$client;
  const names = sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all()
    .filter((name) => !/^(sqlite_|__drizzle)/.test(name));
  return Object.fromEntries(names.map((name) => [name, sqlite.prepare(`SELECT * FROM "${name}"`).all()]));
}

/** Each `table.column` in which any of the texts is stored. */
export function columnsHolding(server, texts) {
  const columns = Object.entries(storedTables(server)).flatMap(([table, rows]) =>
    rows
      .flatMap((row) => Object.entries(row))
      .filter(([, value]) => texts.some((text) => String(value).includes(text)))
      .map(([column]) => `${table}.${column}`),
  );
  return [...new Set(columns)].sort();
}
