import { MAX_BACKUP_BYTES } from '../backup/backup-format'

export type HistorySize = { sessionCount: number; setCount: number }

/** Upper bounds of their JSON in a backup. */
const SESSION_BYTES = 600
const SET_BYTES = 130

/** The rest is left for training after the import: about five years of daily sessions. */
const MAX_IMPORTED_SHARE = 0.95

export const estimateBackupBytes = ({ sessionCount, setCount }: HistorySize): number =>
  sessionCount * SESSION_BYTES + setCount * SET_BYTES

/** An import must leave a history whose backup can still be restored. */
export const fitsInBackup = (size: HistorySize): boolean =>
  estimateBackupBytes(size) <= MAX_IMPORTED_SHARE * MAX_BACKUP_BYTES
