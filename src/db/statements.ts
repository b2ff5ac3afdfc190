import {
  getTableColumns,
  type InferInsertModel,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Database } from './database'

export type RowWriter<Table extends SQLiteTable> = (row: InferInsertModel<Table>) => void

/**
 * Prepares an insert of one row of `table`, which updates the row with the same `key` if given.
 * A prepared statement skips drizzle's query building, which costs more than the write itself.
 * Each row needs a value for every column; other properties are ignored.
 */
export function prepareRowWriter<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  key?: SQLiteColumn,
): RowWriter<Table> {
  const values: Record<string, Placeholder> = {}
  const updates: Record<string, SQL> = {}
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    values[name] = sql.placeholder(name)
    if (column !== key) updates[name] = sql`excluded.${sql.identifier(toSnakeCase(name))}`
  }
  const insert = database.insert(table).values(values as SQLiteInsertValue<Table>)
  const statement = (
    key ? insert.onConflictDoUpdate({ target: key, set: updates }) : insert
  ).prepare()
  return (row) => {
    statement.run(row)
  }
}
