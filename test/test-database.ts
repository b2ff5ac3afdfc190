import type { SQLiteDatabase } from 'expo-sqlite'
import initializeSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js'

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace)\b/i

const sqlJsPromise = initializeSqlJs()

/** An in-memory SQLite file behind the part of the expo-sqlite API that the app uses. */
export interface TestDatabase {
  /** Opens a new connection to the committed data, as a restart does, and closes the last one. */
  open(): Promise<SQLiteDatabase>
  /** While true, `open` rejects. */
  isOpenFailing: boolean
  /** Each INSERT, UPDATE, DELETE and REPLACE that has run. Set `length = 0` to reset it. */
  writeStatements: string[]
  /** Makes the `writeNumber`th write statement from now throw once. 1 is the next one. */
  failWrite(writeNumber?: number): void
  /** Runs `sql` on the open connection, with no counting and no injected failure. */
  query(sql: string): Record<string, SqlValue>[]
  /** Returns the database file. The open connection stays usable. */
  exportBytes(): Uint8Array
}

export function createTestDatabase(initialBytes?: Uint8Array): TestDatabase {
  let connection: Database | undefined
  /** sql.js frees every statement when it exports or closes the connection. */
  const statementsBySql = new Map<string, Statement>()
  let writesUntilFailure = Number.POSITIVE_INFINITY

  function getConnection(): Database {
    if (!connection) throw new Error('The test database has no connection: call open() first')
    return connection
  }

  function recordWrite(sql: string): void {
    writesUntilFailure -= 1
    if (writesUntilFailure === 0) throw new Error('SQLITE_FULL: database or disk is full')
    database.writeStatements.push(sql)
  }

  function createClient(target: Database): SQLiteDatabase {
    /** Reuses prepared statements, as the app does with expo-sqlite. */
    function bindStatement(sql: string, parameters: (SqlValue | undefined)[]): Statement {
      const statement = statementsBySql.get(sql) ?? target.prepare(sql)
      statementsBySql.set(sql, statement)
      // expo-sqlite binds undefined as NULL, while sql.js throws.
      statement.bind(parameters.map((value) => value ?? null))
      return statement
    }

    const client = {
      execSync: (sql: string) => void target.exec(sql),
      prepareSync: (sql: string) => ({
        executeSync(parameters: (SqlValue | undefined)[]) {
          if (WRITE_STATEMENT_PATTERN.test(sql)) recordWrite(sql)
          const rows = readRows(bindStatement(sql, parameters), (row) => row.getAsObject())
          return {
            changes: target.getRowsModified(),
            getAllSync: () => rows,
            getFirstSync: () => rows[0] ?? null,
          }
        },
        executeForRawResultSync: (parameters: SqlValue[]) => ({
          getAllSync: () => readRows(bindStatement(sql, parameters), (row) => row.get()),
        }),
      }),
    }
    return client as unknown as SQLiteDatabase
  }

  const database: TestDatabase = {
    isOpenFailing: false,
    writeStatements: [],

    async open(): Promise<SQLiteDatabase> {
      if (database.isOpenFailing) throw new Error('SQLITE_CANTOPEN: unable to open database file')
      const sqlJs = await sqlJsPromise
      const bytes = connection?.export() ?? initialBytes
      connection?.close()
      statementsBySql.clear()
      connection = new sqlJs.Database(bytes)
      return createClient(connection)
    },

    failWrite(writeNumber = 1): void {
      writesUntilFailure = writeNumber
    },

    query: (sql) => readRows(getConnection().prepare(sql), (row) => row.getAsObject()),

    exportBytes(): Uint8Array {
      // sql.js reopens the connection to export it, which resets its pragmas.
      const [pragma] = database.query('PRAGMA foreign_keys')
      const bytes = getConnection().export()
      statementsBySql.clear()
      getConnection().exec(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`)
      return bytes
    },
  }
  return database
}

function readRows<Row>(statement: Statement, readRow: (statement: Statement) => Row): Row[] {
  const rows: Row[] = []
  while (statement.step()) rows.push(readRow(statement))
  return rows
}
