import { findAppError } from '../app-error'

/** Whether replacing the database can end `error`. After a full disk or a downgrade, the data itself is sound. */
export const isRecoverableError = (error: unknown): boolean => {
  const code = findAppError(error)?.code
  return code !== 'storageFull' && code !== 'databaseNewer'
}
