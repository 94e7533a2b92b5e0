import type { ApiClient } from '@/mobile/api/open-api'

import { flushPendingWrites } from './runtime/command-outbox'
import type { WorkoutInput } from './workout-state'

/** Reads the session after the queued writes of an earlier workout screen, so that it resumes at the last counted rep. */
export const loadBriefing = async (
  client: ApiClient,
  sessionId: string
): Promise<Pick<WorkoutInput, 'session' | 'records'>> => {
  await flushPendingWrites(client)
  return client.workout.getBriefing.query({ sessionId })
}
