import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'
import type { SQLiteDatabase } from 'expo-sqlite'
import bundledMigrations from './migrations/migrations'

export type Database = ExpoSQLiteDatabase
type Migrations = Parameters<typeof migrate>[1]

/** Migrates with foreign keys off, because rebuilding a table would otherwise cascade deletes. */
export async function openDatabase(
  client: SQLiteDatabase,
  migrations: Migrations = bundledMigrations,
): Promise<Database> {
  const database = drizzle(client, { casing: 'snake_case' })
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF')
  await migrate(database, migrations)
  client.execSync('PRAGMA foreign_keys = ON')
  return database
}
