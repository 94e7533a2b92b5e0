import { AppError } from '../app-error'
import { MAX_BACKUP_BYTES, type Backup } from './backup-format'
import { findRecordSpans } from './split-json'

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g
/** A UTF-16 code unit takes at most three bytes of UTF-8. */
const MAX_EXTRA_BYTES = 2

/** The file text of a valid `backup`. Throws `exportTooLarge` when the reader would refuse it for its size. */
export const formatBackup = (backup: Backup): string => {
  const text = JSON.stringify(backup)
  try {
    const maxSizeBytes = text.length + (text.match(NON_ASCII_PATTERN)?.length ?? 0) * MAX_EXTRA_BYTES
    if (maxSizeBytes > MAX_BACKUP_BYTES) throw new RangeError(`${maxSizeBytes} bytes are above ${MAX_BACKUP_BYTES}`)
    findRecordSpans(text)
  } catch (cause) {
    throw new AppError('exportTooLarge', 'backup exceeds a limit of the reader', { cause })
  }
  return text
}
