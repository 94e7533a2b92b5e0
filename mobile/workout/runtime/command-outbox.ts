import type { ApiClient } from '@/mobile/api/open-api'
import { getErrorCode, type ErrorCode } from '@/mobile/domain/app-error'
import { getSetReps, type Session } from '@/mobile/domain/session/session'

import type { DeviceEvent, Write } from './messages'
import { runAfterFrame } from './run-after-frame'

const RETRY_DELAY_MS = 2000

const PERMANENT_ERROR_CODES: ErrorCode[] = ['sessionNotFound', 'invalidInput']

type CommandOutbox = {
  enqueueWrite: (write: Write) => void
  /** Sends the queue now instead of after the retry delay. */
  flushWrites: () => Promise<void>
  discardWrites: () => void
}

/** An outbox keeps retrying after its screen has unmounted, for example under the recovery screen. */
const pendingOutboxes = new Map<CommandOutbox, ApiClient>()

/** Resolves after one more attempt at every write of `client` that is still queued. */
export const flushPendingWrites = async (client: ApiClient): Promise<void> => {
  for (const [outbox, outboxClient] of [...pendingOutboxes]) {
    if (outboxClient === client) await outbox.flushWrites()
  }
}

const serializeResult = (session: Session): string =>
  [session.status, session.currentSetIndex, ...getSetReps(session)].join()

/**
 * Sends writes in order, after the frame that shows their result, and retries a failed one until it succeeds. A write
 * with a permanent error is skipped, and is reported as failed until later writes have brought the database up to date.
 */
export const createCommandOutbox = (client: ApiClient, sendEvent: (event: DeviceEvent) => void): CommandOutbox => {
  const writes: Write[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let isFlushing = false
  let latestFlush = Promise.resolve()
  let permanentError: unknown = null

  const sendWrite = async ({ command, occurredAt, expectedSession }: Write): Promise<void> => {
    const sessionId = expectedSession.id
    try {
      await (command.type === 'recordCount'
        ? client.workout.recordCount.mutate({ sessionId, occurredAt, ...command })
        : client.workout.sendCommand.mutate({ sessionId, occurredAt, command }))
      if (permanentError === null) return
      const storedSession = await client.workout.getSession.query({ sessionId })
      if (serializeResult(storedSession) === serializeResult(expectedSession)) permanentError = null
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error
      permanentError = error
    }
  }

  const sendQueuedWrites = async (): Promise<void> => {
    isFlushing = true
    try {
      for (let write = writes[0]; write; write = writes[0]) {
        await sendWrite(write)
        writes.shift()
      }
      pendingOutboxes.delete(outbox)
      if (permanentError === null) sendEvent({ type: 'WritesDrained' })
      else sendEvent({ type: 'WriteFailed', saveFailure: { error: permanentError, isRetrying: false } })
    } catch (error) {
      // `discardWrites` ran while this write was in flight.
      if (writes.length === 0) return
      sendEvent({ type: 'WriteFailed', saveFailure: { error, isRetrying: true } })
      timer ??= setTimeout(flushWrites, RETRY_DELAY_MS)
    } finally {
      isFlushing = false
    }
  }

  const flushWrites = (): Promise<void> => {
    clearTimeout(timer)
    timer = undefined
    if (!isFlushing) latestFlush = sendQueuedWrites()
    return latestFlush
  }

  const outbox: CommandOutbox = {
    flushWrites,
    enqueueWrite: write => {
      writes.push(write)
      pendingOutboxes.set(outbox, client)
      // While a retry is scheduled, it sends this write too.
      if (timer === undefined) runAfterFrame(flushWrites)
    },
    discardWrites: () => {
      clearTimeout(timer)
      writes.length = 0
      pendingOutboxes.delete(outbox)
    },
  }
  return outbox
}
