import * as v from 'valibot'
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, backupSchema } from './backup-schema'
import { findBrokenReference } from './references'

/** A path can contain a key from the file, which has no length limit. */
const MAX_FIELD_PATH_LENGTH = 80

export type ParseRefusal =
  | { ok: false; reason: 'empty' | 'notUtf8' | 'truncated' | 'foreign' | 'newerVersion' }
  | { ok: false; reason: 'invalidField'; field: string }

export type ParseResult = { ok: true; backup: Backup } | ParseRefusal

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) })
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) })

/** Decodes and validates a backup file. A refusal names the first problem found. */
export function parseBackup(bytes: Uint8Array): ParseResult {
  let text: string
  try {
    // The decoder drops a byte-order mark. With `stream`, a file that ends inside a character
    // decodes, and is then refused as truncated JSON.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true })
  } catch {
    return { ok: false, reason: 'notUtf8' }
  }

  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    return { ok: false, reason: getSyntaxErrorReason(text.trim()) }
  }
  return validateBackup(json)
}

function getSyntaxErrorReason(text: string): 'empty' | 'notUtf8' | 'truncated' | 'foreign' {
  if (text === '') return 'empty'
  // UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
  if (text.slice(0, 2).includes('\0')) return 'notUtf8'
  return text.startsWith('{') ? 'truncated' : 'foreign'
}

function validateBackup(json: unknown): ParseResult {
  if (!v.is(formatSchema, json)) return { ok: false, reason: 'foreign' }
  if (v.is(newerVersionSchema, json)) return { ok: false, reason: 'newerVersion' }

  const result = v.safeParse(backupSchema, json, { abortEarly: true })
  if (!result.success) return refuseField(v.getDotPath(result.issues[0]) ?? '')
  const brokenField = findBrokenReference(result.output)
  return brokenField === null ? { ok: true, backup: result.output } : refuseField(brokenField)
}

function refuseField(path: string): ParseRefusal {
  return { ok: false, reason: 'invalidField', field: path.slice(0, MAX_FIELD_PATH_LENGTH) }
}
