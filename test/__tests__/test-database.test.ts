import { drizzle } from 'drizzle-orm/expo-sqlite/driver'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { createTestDatabase, type TestDatabase } from '../test-database'

const notes = sqliteTable('notes', { body: text().notNull() })

async function openNotes(database: TestDatabase): Promise<ReturnType<typeof drizzle>> {
  const client = await database.open()
  client.execSync('CREATE TABLE IF NOT EXISTS notes (body TEXT NOT NULL)')
  return drizzle(client)
}

test('a new connection reads the committed rows', async () => {
  const database = createTestDatabase()
  const first = await openNotes(database)
  first.insert(notes).values({ body: 'saved' }).run()

  const second = await openNotes(database)

  expect(second.select().from(notes).all()).toEqual([{ body: 'saved' }])
  expect(database.writeStatements).toHaveLength(1)
})

test('failWrite rolls back the transaction that contains the failed write', async () => {
  const database = createTestDatabase()
  const orm = await openNotes(database)
  database.failWrite(2)

  expect(() =>
    orm.transaction((transaction) => {
      transaction.insert(notes).values({ body: 'first' }).run()
      transaction.insert(notes).values({ body: 'second' }).run()
    }),
  ).toThrow()

  expect(database.query('SELECT * FROM notes')).toEqual([])
})

test('exported bytes open as a separate database', async () => {
  const database = createTestDatabase()
  const orm = await openNotes(database)
  orm.insert(notes).values({ body: 'saved' }).run()

  const copy = await openNotes(createTestDatabase(database.exportBytes()))

  expect(copy.select().from(notes).all()).toEqual([{ body: 'saved' }])
})

test('open rejects while isOpenFailing is set', async () => {
  const database = createTestDatabase()
  database.isOpenFailing = true

  await expect(database.open()).rejects.toThrow('SQLITE_CANTOPEN')
})
