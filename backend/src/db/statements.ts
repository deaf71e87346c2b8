import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './connection';

/** Prepares a statement on its first use with each database, and keeps it. */
export function prepared<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/** A prepared look-up of the rows whose column holds a value, in the order that they were made. */
export function selectAllBy<Table extends SQLiteTable>(
  table: Table,
  column: SQLiteColumn,
): (db: Db, value: string) => Table['$inferSelect'][] {
  const statement = prepared((db) =>
    db
      .select()
      .from(table)
      .where(eq(column, sql.placeholder('value')))
      .orderBy(sql`rowid`)
      .prepare(),
  );
  return (db, value) => statement(db).all({ value });
}

/** A prepared look-up by a unique column. */
export function selectOneBy<Table extends SQLiteTable>(
  table: Table,
  column: SQLiteColumn,
): (db: Db, value: string) => Table['$inferSelect'] | undefined {
  const selectAll = selectAllBy(table, column);
  return (db, value) => selectAll(db, value)[0];
}

/**
 * A prepared write of a whole row, which replaces the row of the same id. SQLite rewrites the indexes of every
 * column that is set, so the id, the family and any `fixed` columns keep what they were first given.
 */
export function upsertInto<Table extends SQLiteTable & { id: SQLiteColumn }>(
  table: Table,
  fixed: (keyof Table['$inferSelect'])[] = [],
): (db: Db, row: Table['$inferSelect']) => void {
  const columns = Object.entries(getTableColumns(table));
  const values = Object.fromEntries(columns.map(([key]) => [key, sql.placeholder(key)]));
  const set = Object.fromEntries(
    columns
      .filter(([key]) => !['id', 'familyId', ...fixed].includes(key))
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  const statement = prepared((db) =>
    db.insert<SQLiteTable>(table).values(values).onConflictDoUpdate({ target: table.id, set }).prepare(),
  );
  return (db, row) => {
    statement(db).run(row);
  };
}

/** A prepared deletion of one row. */
export function deleteFrom(table: SQLiteTable & { id: SQLiteColumn }): (db: Db, id: string) => void {
  const statement = prepared((db) =>
    db
      .delete(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare(),
  );
  return (db, id) => {
    statement(db).run({ id });
  };
}
