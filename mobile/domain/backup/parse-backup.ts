import { z } from 'zod/v3'

import { AppError } from '../app-error'
import { getElementAt } from '../arrays'
import { findBackupConflict } from './backup-consistency'
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup-format'
import { backupV1Schema } from './backup-v1'
import { upgradeBackupV1 } from './upgrade-backup'

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) })

/** Captures the first key of a JSON object with its quotes, or as much of it as there is. */
const FIRST_KEY_PATTERN = /^\{\s*("[^"]*"?|$)/

const ELEMENT_NAMES: Record<string, string> = { sessions: 'session', sets: 'set', badges: 'badge' }

/** `['sessions', 2, 'sets', 0, 'actualReps']` becomes "session 3, set 1, actual reps". */
const describePath = (path: readonly PropertyKey[]): string =>
  path
    .flatMap((segment, index) => {
      if (typeof segment !== 'string') return []
      const words = segment.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
      const elementIndex = path[index + 1]
      return typeof elementIndex === 'number' ? `${ELEMENT_NAMES[segment] ?? words} ${elementIndex + 1}` : words
    })
    .join(', ')

/** An editor can reorder the keys, so a cut may have removed `format`. */
const isBackupFragment = (text: string): boolean => {
  if (text.includes(`"${BACKUP_FORMAT}"`)) return true
  const firstKey = FIRST_KEY_PATTERN.exec(text)?.[1]
  return firstKey !== undefined && Object.keys(backupSchema.shape).some(key => `"${key}"`.startsWith(firstKey))
}

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    // The SyntaxError is dropped because its message quotes the file.
    throw new AppError(isBackupFragment(text) ? 'backupTruncated' : 'backupForeign', 'backup text is not valid JSON')
  }
}

/** Throws an `AppError` that names the cause when `fileText` is not a whole, consistent backup. */
export const parseBackup = (fileText: string): Backup => {
  // `trim` also removes a byte order mark.
  const text = fileText.trim()
  if (text === '') throw new AppError('backupEmpty', 'backup text is empty')
  const json = parseJson(text)
  const header = headerSchema.safeParse(json)
  if (!header.success) throw new AppError('backupForeign', `format is not "${BACKUP_FORMAT}"`)
  if (header.data.version > BACKUP_VERSION) {
    throw new AppError('backupNewer', `version ${header.data.version} is above ${BACKUP_VERSION}`)
  }
  const result = (header.data.version === 1 ? backupV1Schema.transform(upgradeBackupV1) : backupSchema).safeParse(json)
  if (!result.success) {
    const userDetail = `A value is missing or impossible: ${describePath(getElementAt(result.error.issues, 0).path)}.`
    throw new AppError('backupInconsistent', 'backup does not match its schema', { userDetail })
  }
  const userDetail = findBackupConflict(result.data)
  if (userDetail) throw new AppError('backupInconsistent', 'backup contradicts itself', { userDetail })
  return result.data
}
