import { getErrorCode } from '../app-error'

/** Whether replacing the database can resolve `error`. After a full disk or a downgrade, the data is intact. */
export const isRecoverableError = (error: unknown): boolean => {
  const code = getErrorCode(error)
  return code !== 'storageFull' && code !== 'databaseNewer'
}
