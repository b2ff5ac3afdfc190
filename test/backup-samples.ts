import { readFileSync } from 'node:fs'
import path from 'node:path'

export function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)))
}

export const SAMPLE_BYTES = readFixture('backup-v1.json')
export const SAMPLE_TEXT = Buffer.from(SAMPLE_BYTES).toString()
/** The `exportedAt` of the sample, and the game time of `database-v1.sqlite`. */
export const SAMPLE_TIME = Date.UTC(2027, 3, 14, 21)

export function encodeText(text: string, encoding: BufferEncoding = 'utf8'): Uint8Array {
  return new Uint8Array(Buffer.from(text, encoding))
}

/** The sample backup with `value` at the dot path `fieldPath`. `undefined` removes the field. */
export function editSample(fieldPath: string, value: unknown): Uint8Array {
  const json = JSON.parse(SAMPLE_TEXT)
  const keys = fieldPath.split('.')
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], json)
  parent[keys[keys.length - 1] as string] = value
  return encodeText(JSON.stringify(json))
}
