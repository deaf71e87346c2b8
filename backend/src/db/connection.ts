import path from 'node:path';
import Database from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export type Db = BetterSQLite3Database & { $client: Database.Database };

/** Opens a database file, or `:memory:`, and brings it up to this release's schema. */
export function openDatabase(file: string): Db {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  // WAL would otherwise drop to NORMAL, where a power cut can undo an acknowledged write.
  sqlite.pragma('synchronous = FULL');
  // Deleted text is overwritten rather than left in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  // A long transaction would otherwise copy each page that it changes to a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  const db = drizzle(sqlite);

  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  sqlite.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: path.join(__dirname, 'migrations') });
  sqlite.pragma('foreign_keys = ON');
  return db;
}
