import type { z } from 'zod/v3'

import { healthSyncSchema } from '../health/health-sync'
import { sequenceSchema } from '../schemas'
import { sessionSchema } from './session'

/** A session with its creation order and the state of its health sample, which no session command changes. */
export const storedSessionSchema = sessionSchema.extend({ sequence: sequenceSchema, health: healthSyncSchema })

export type StoredSession = z.infer<typeof storedSessionSchema>

export type NewSession = Omit<StoredSession, 'sequence'> & { sequence?: number }
