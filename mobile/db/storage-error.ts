import { AppError, type ErrorCode } from '@/mobile/domain/app-error'

// expo-sqlite reports SQLite's result only as text, and the browser's file errors by name.
const ERROR_PATTERNS: [ErrorCode, RegExp][] = [
  ['storageFull', /disk is full|quota/i],
  ['databaseInUse', /NoModificationAllowed|Access Handle|Invalid VFS state|database is locked/i],
  ['databaseCorrupt', /malformed|not a database/i],
]

export const throwStorageError = (cause: unknown): never => {
  const code = ERROR_PATTERNS.find(([, pattern]) => pattern.test(String(cause)))?.[0] ?? 'storageFailed'
  throw new AppError(code, `SQLite call failed with "${code}"`, { cause })
}
