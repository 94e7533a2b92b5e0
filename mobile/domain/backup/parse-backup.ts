import { z } from 'zod/v3'

import { AppError } from '../app-error'
import { getElementAt } from '../arrays'
import { findBackupConflict } from './backup-consistency'
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup-format'
import { backupV1Schema } from './backup-v1'
import { splitJson, type SplitJson } from './split-json'
import { upgradeBackupV1 } from './upgrade-backup'

/** Captures the first key of a JSON object with its quotes, or as much of it as there is. */
const FIRST_KEY_PATTERN = /^\{\s*("[^"]*"?|$)/
const FIRST_KEY_SEARCH_LENGTH = 1000

/** An editor can reorder the keys, so truncation may have removed `format`. */
const isBackupFragment = (text: string): boolean => {
  if (text.includes(`"${BACKUP_FORMAT}"`)) return true
  const firstKey = FIRST_KEY_PATTERN.exec(text.slice(0, FIRST_KEY_SEARCH_LENGTH))?.[1]
  const keys = Object.keys({ ...backupV1Schema.shape, ...backupSchema.shape })
  return firstKey !== undefined && keys.some(key => `"${key}"`.startsWith(firstKey))
}

/** Validates one record at a time and stops at the first invalid one. zod itself would collect every issue of a file. */
const parseRecords = <Schema extends z.AnyZodObject>(
  schema: Schema,
  { root, resolveValue }: SplitJson
): z.infer<Schema> => {
  const parseValue = (valueSchema: z.ZodTypeAny, value: unknown, path: PropertyKey[]): unknown => {
    const result = valueSchema.safeParse(resolveValue(value))
    if (result.success) return result.data
    const issuePath = [...path, ...getElementAt(result.error.issues, 0).path]
    const backupFault = { type: 'invalidValue', path: issuePath } as const
    throw new AppError('backupInconsistent', 'backup does not match its schema', { backupFault })
  }
  const entries = Object.entries<z.ZodTypeAny>(schema.shape).map(([key, fieldSchema]) => {
    const value = root[key]
    return fieldSchema instanceof z.ZodArray && Array.isArray(value)
      ? [key, value.map((element, index) => parseValue(fieldSchema.element, element, [key, index]))]
      : [key, parseValue(fieldSchema, value, [key])]
  })
  return Object.fromEntries(entries)
}

const parseAnyVersion = (text: string): Backup => {
  if (!text.startsWith('{')) throw new SyntaxError('text is not a JSON object')
  const json = splitJson(text)
  const { format, version } = json.root
  if (format !== BACKUP_FORMAT) throw new AppError('backupForeign', `format is not "${BACKUP_FORMAT}"`)
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new AppError('backupNewer', `version ${version} is above ${BACKUP_VERSION}`)
  }
  return version === 1 ? upgradeBackupV1(parseRecords(backupV1Schema, json)) : parseRecords(backupSchema, json)
}

/** Throws an `AppError` that names the cause when `fileText` is not a whole, consistent backup. */
export const parseBackup = (fileText: string): Backup => {
  // `trim` also removes a byte order mark.
  const text = fileText.trim()
  if (text === '') throw new AppError('backupEmpty', 'backup text is empty')
  try {
    const backup = parseAnyVersion(text)
    const backupFault = findBackupConflict(backup)
    if (!backupFault) return backup
    const message = `backup fails a consistency check: ${JSON.stringify(backupFault)}`
    throw new AppError('backupInconsistent', message, { backupFault })
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof RangeError)) throw error
    // The error is dropped because a SyntaxError's message quotes the file.
    throw new AppError(isBackupFragment(text) ? 'backupTruncated' : 'backupForeign', 'backup text cannot be parsed')
  }
}
