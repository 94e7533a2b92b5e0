import type { BackupFault } from './backup/backup-fault'

export type ErrorCode =
  | 'invalidInput'
  | 'testRequired'
  | 'testNotDue'
  | 'cooldownActive'
  | 'planComplete'
  | 'proRequired'
  | 'sessionInProgress'
  | 'sessionNotFound'
  | 'sessionEmpty'
  | 'futureDate'
  | 'historyFull'
  | 'offerExpired'
  | 'billingUnreachable'
  | 'purchaseInProgress'
  | 'healthDenied'
  | 'healthUnavailable'
  | 'notificationsDenied'
  | 'fileUnreadable'
  | 'shareFailed'
  | 'backupTooLarge'
  | 'backupEmpty'
  | 'backupTruncated'
  | 'backupForeign'
  | 'backupNewer'
  | 'backupInconsistent'
  | 'exportTooLarge'
  | 'copyUnreadable'
  | 'databaseNewer'
  | 'databaseCorrupt'
  | 'storageFull'
  | 'storageFailed'
  | 'unexpected'

/** A failure whose cause the UI can name. */
export class AppError extends Error {
  override readonly name = 'AppError'
  readonly code: ErrorCode
  readonly backupFault: BackupFault | undefined

  constructor(
    code: ErrorCode,
    message: string,
    { cause, backupFault }: { cause?: unknown; backupFault?: BackupFault } = {}
  ) {
    super(message, { cause })
    this.code = code
    this.backupFault = backupFault
  }
}

/** The first `AppError` in the `cause` chain of `error`. */
export const findAppError = (error: unknown): AppError | null => {
  if (error instanceof AppError) return error
  return error instanceof Error ? findAppError(error.cause) : null
}

export const getErrorCode = (error: unknown): ErrorCode => findAppError(error)?.code ?? 'unexpected'

/** A rejection handler that wraps the failure of a device service. */
export const rethrowAs =
  (code: ErrorCode) =>
  (cause: unknown): never => {
    throw new AppError(code, `service call failed with "${code}"`, { cause })
  }
