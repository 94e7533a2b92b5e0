import type { z } from 'zod/v3'

import { healthSyncSchema } from '../health/health-sync'
import { sessionSchema } from './session'

/** A session with the state of its health sample, which no session command changes. */
export const storedSessionSchema = sessionSchema.extend({ health: healthSyncSchema })

export type StoredSession = z.infer<typeof storedSessionSchema>
