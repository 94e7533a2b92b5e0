import { findAppError, type ErrorCode } from '@/mobile/domain/app-error'
import { MAX_BACKUP_MEGABYTES } from '@/mobile/domain/backup/backup-format'

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalidInput: 'Upfold can’t use that value. Nothing was changed.',
  testRequired: 'Take the first test before you start the plan.',
  testNotDue: 'That test isn’t due now. You can retake the test from Settings.',
  planLocked: 'Your next workout opens 24 hours after the last one you passed.',
  planComplete: 'You have finished the plan. Start maintenance from Today to keep training.',
  proRequired: 'You have used your free workouts. The plan continues with Pro.',
  sessionInProgress: 'You have a session under way. Finish or quit it first.',
  sessionNotFound: 'That session is no longer in your history.',
  sessionEmpty: 'A finished workout needs at least one rep. To remove it, delete it from History.',
  futureDate: 'That date is after today. Choose another, or check your phone’s date.',
  historyFull: 'With this file, your history would be too large for a backup. Remove its oldest rows and try again.',
  offerExpired: 'That suggestion no longer applies. Your plan is unchanged.',
  storeUnreachable: 'The store can’t be reached. Check your connection and try again.',
  purchaseInProgress: 'Another purchase is still under way. Wait for it to finish.',
  healthDenied: 'Upfold isn’t allowed to add workouts. Allow it in your health settings, then try again.',
  healthUnavailable: 'This phone’s health app isn’t available. Install or update it, then try again.',
  notificationsDenied: 'Notifications are off for Upfold. Allow them in your phone’s settings.',
  fileUnreadable: 'That file couldn’t be read. Save it to your phone and try again.',
  shareFailed: 'The file couldn’t be shared. Check that your phone has free space and try again.',
  backupTooLarge: `That file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that Upfold can restore.`,
  backupEmpty: 'That file is empty. Choose another one.',
  backupTruncated: 'That backup is cut off or damaged. Try another copy of it.',
  backupForeign: 'That file isn’t an Upfold backup. Look for one whose name starts with “upfold-backup”.',
  backupNewer: 'That backup comes from a newer version of Upfold. Update the app, then restore it.',
  backupInconsistent: 'That backup is damaged or was edited. Try another copy of it.',
  exportTooLarge: `Your history is too large for a backup of ${MAX_BACKUP_MEGABYTES} MB. Export it as CSV instead.`,
  copyUnreadable: 'That copy is damaged. You can restore a backup file instead.',
  databaseNewer: 'Your training data was saved by a newer version of Upfold. Update the app to open it.',
  databaseCorrupt: 'The file that holds your training data is damaged.',
  storageFull: 'Your phone’s storage is full. Free some space, then try again.',
  storageFailed: 'Upfold couldn’t use your phone’s storage. Try again, or restart your phone.',
  unexpected: 'Something went wrong. Please try again.',
}

export const getErrorCode = (error: unknown): ErrorCode => findAppError(error)?.code ?? 'unexpected'

export const describeError = (error: unknown): string =>
  [ERROR_MESSAGES[getErrorCode(error)], findAppError(error)?.userDetail].filter(Boolean).join(' ')
