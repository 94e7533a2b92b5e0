import { z } from 'zod/v3'

import { COUNT_MODES, MAX_REPS_PER_SET } from './counting/rep-counter'

/** The bound keeps every local date at four digits. */
const MAX_TIME = Date.UTC(9999, 0)

export const integerSchema = z.number().int().safe()
/** Epoch milliseconds. */
export const timeSchema = integerSchema.min(0).max(MAX_TIME)
export const idSchema = z.string().uuid()
export const repCountSchema = integerSchema.min(0).max(MAX_REPS_PER_SET)
export const countModeSchema = z.enum(COUNT_MODES)
