import { t } from '@lingui/core/macro'

import { describeCurrentSet } from '@/mobile/text/session-text'

import type { ApiRuntime } from '../unit-of-work'
import { loadResumableSession } from '../use-cases/loaders'

const REST_ALERT_ID = 'rest-end'

/** The alert is scheduled for every rest. The system shows it only when the app is not in the foreground. */
export const syncRestAlert = async ({ services: { clock, notifier }, runUnitOfWork }: ApiRuntime): Promise<void> => {
  const session = await runUnitOfWork(loadResumableSession)
  // An alert for a time in the past would fire at once.
  if (!session?.rest || session.rest.endsAt <= clock.getTime()) return notifier.cancel(REST_ALERT_ID)
  const text = { title: t`Rest is over`, body: `${describeCurrentSet(session)}.` }
  await notifier.schedule(session.rest.endsAt, text, { id: REST_ALERT_ID, channel: 'rest' })
}
