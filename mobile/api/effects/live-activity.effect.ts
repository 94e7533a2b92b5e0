import { getExpiryTime, getTotalReps } from '@/mobile/domain/session/session'
import { formatSessionTitle } from '@/mobile/text/session-text'

import type { ApiRuntime } from '../unit-of-work'
import { loadResumableSession } from '../use-cases/loaders'

export const syncLiveActivity = async ({ services, runUnitOfWork }: ApiRuntime): Promise<void> => {
  const session = await runUnitOfWork(loadResumableSession)
  if (!session) return services.liveActivity.endActivity()
  await services.liveActivity.showActivity({
    title: formatSessionTitle(session),
    setNumber: session.currentSetIndex + 1,
    setCount: session.sets.length,
    totalReps: getTotalReps(session),
    rest: session.rest,
    expiresAt: getExpiryTime(session, services.clock.getTime()),
  })
}
