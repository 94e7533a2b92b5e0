import { DEFAULT_SETTINGS } from '../settings/settings'
import type { Backup } from './backup-format'
import type { BackupV1 } from './backup-v1'

/** Converts a well-formed version 1 backup. The result has yet to pass `findBackupConflict`. */
export const upgradeBackupV1 = (backup: BackupV1): Backup => ({
  ...backup,
  version: 2,
  sessions: backup.sessions.map(session => ({ ...session, rewoundFromTime: null, importId: null })),
  settings: { ...DEFAULT_SETTINGS, ...backup.settings },
})
