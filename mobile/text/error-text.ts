import { t } from '@lingui/core/macro'

import { findAppError, getErrorCode, type ErrorCode } from '@/mobile/domain/app-error'
import { MAX_BACKUP_MEGABYTES } from '@/mobile/domain/backup/backup-format'

import { describeBackupFault } from './backup-fault-text'

const getErrorMessages = (): Record<ErrorCode, string> => ({
  invalidInput: t`Upfold can’t use that value. Nothing was changed.`,
  testRequired: t`Take the first test before you start the plan.`,
  testNotDue: t`That test isn’t due now. You can retake the test from Settings.`,
  cooldownActive: t`Your next workout opens 24 hours after the last one you passed.`,
  planComplete: t`You have finished the plan. Start maintenance from Today to keep training.`,
  proRequired: t`You have used your free workouts. The plan continues with Pro.`,
  sessionInProgress: t`You have a session under way. Finish or quit it first.`,
  sessionNotFound: t`That session is no longer in your history.`,
  sessionEmpty: t`A finished workout needs at least one rep. To remove it, delete it from History.`,
  futureDate: t`That date is after today. Choose another, or check your phone’s date.`,
  historyFull: t`With this file, your history would be too large for a backup. Remove its oldest rows and try again.`,
  offerExpired: t`That suggestion no longer applies. Your plan is unchanged.`,
  billingUnreachable: t`The store can’t be reached. Check your connection and try again.`,
  purchaseInProgress: t`Another purchase is still under way. Wait for it to finish.`,
  healthDenied: t`Upfold isn’t allowed to add workouts. Allow it in your health settings, then try again.`,
  healthUnavailable: t`This phone’s health app isn’t available. Install or update it, then try again.`,
  notificationsDenied: t`Notifications are off for Upfold. Allow them in your phone’s settings.`,
  fileUnreadable: t`That file couldn’t be read. Save it to your phone and try again.`,
  shareFailed: t`The file couldn’t be shared. Check that your phone has free space and try again.`,
  backupTooLarge: t`That file is larger than ${{ megabytes: MAX_BACKUP_MEGABYTES }} MB, the most that Upfold can restore.`,
  backupEmpty: t`That file is empty. Choose another one.`,
  backupTruncated: t`That backup is cut off or damaged. Try another copy of it.`,
  backupForeign: t`That file isn’t an Upfold backup. Look for one whose name starts with “upfold-backup”.`,
  backupNewer: t`That backup comes from a newer version of Upfold. Update the app, then restore it.`,
  backupInconsistent: t`That backup is damaged or was edited. Try another copy of it.`,
  exportTooLarge: t`Your history is too large for a backup of ${{ megabytes: MAX_BACKUP_MEGABYTES }} MB. Export it as CSV instead.`,
  copyUnreadable: t`That copy is damaged. You can restore a backup file instead.`,
  databaseNewer: t`Your training data was saved by a newer version of Upfold. Update the app to open it.`,
  databaseCorrupt: t`The file that holds your training data is damaged.`,
  storageFull: t`Your phone’s storage is full. Free some space, then try again.`,
  storageFailed: t`Upfold couldn’t use your phone’s storage. Try again, or restart your phone.`,
  unexpected: t`Something went wrong. Please try again.`,
})

export const describeError = (error: unknown): string => {
  const message = getErrorMessages()[getErrorCode(error)]
  const backupFault = findAppError(error)?.backupFault
  return backupFault ? `${message} ${describeBackupFault(backupFault)}` : message
}
