import { getTableColumns, type InferInsertModel, type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Database } from './database'

export type RowsWriter<Table extends SQLiteTable> = (
  rows: readonly InferInsertModel<Table>[],
) => void

/**
 * Prepares an insert into `table`, which updates the rows with the same `key` if that is given.
 * The rows travel as one JSON parameter, so any number of them costs one call into SQLite.
 * A missing property is NULL, and a property without a column is ignored.
 */
export function prepareRowsWriter<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  key?: SQLiteColumn,
): RowsWriter<Table> {
  const values: SQL[] = []
  const updates: Record<string, SQL> = {}
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    values.push(sql.raw(`value ->> '$.${name}'`))
    if (column !== key) updates[name] = sql`excluded.${sql.identifier(toSnakeCase(name))}`
  }
  // Without the WHERE clause, SQLite would read ON CONFLICT as part of a join.
  const insert = database
    .insert(table)
    .select(
      sql`select ${sql.join(values, sql`, `)} from jsonb_each(${sql.placeholder('rows')}) where true`,
    )
  const statement = (
    key ? insert.onConflictDoUpdate({ target: key, set: updates }) : insert
  ).prepare()
  return (rows) => {
    if (rows.length > 0) statement.run({ rows: JSON.stringify(rows) })
  }
}
