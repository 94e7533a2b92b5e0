import type { ErrorCode } from '@/mobile/domain/app-error'
import { getErrorCode } from '@/mobile/ui/data/error-text'

import { runAfterFrame } from './run-after-frame'

const RETRY_DELAY_MS = 2000

/** Refusals that no retry can change. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['sessionNotFound', 'invalidInput']

export type CommandOutbox = {
  enqueueWrite: (write: () => Promise<unknown>) => void
  /** Sends the queue now instead of after the retry delay. */
  flushWrites: () => Promise<void>
  discardWrites: () => void
}

type OutboxListener = { onError: (error: unknown) => void; onDrained: () => void }

/** Sends writes in order, after the frame that shows their result, and retries a failed one until it succeeds. */
export const createCommandOutbox = ({ onError, onDrained }: OutboxListener): CommandOutbox => {
  const writes: (() => Promise<unknown>)[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let isFlushing = false

  const flushWrites = async (): Promise<void> => {
    clearTimeout(timer)
    timer = undefined
    if (isFlushing) return
    isFlushing = true
    try {
      for (let write = writes[0]; write; write = writes[0]) {
        await write().catch(error => {
          if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error
        })
        writes.shift()
      }
      onDrained()
    } catch (error) {
      onError(error)
      timer ??= setTimeout(flushWrites, RETRY_DELAY_MS)
    } finally {
      isFlushing = false
    }
  }

  return {
    flushWrites,
    enqueueWrite: write => {
      writes.push(write)
      // While a retry is scheduled, it sends this write too.
      if (timer === undefined) runAfterFrame(flushWrites)
    },
    discardWrites: () => {
      clearTimeout(timer)
      writes.length = 0
    },
  }
}
