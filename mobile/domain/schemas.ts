import { z } from 'zod'

import { COUNT_MODES, MAX_REPS_PER_SET } from './counting/rep-counter'

/** The bound keeps every local date at four digits. */
const MAX_TIME = Date.UTC(9999, 0)

/** Epoch milliseconds. */
export const timeSchema = z.int().min(0).max(MAX_TIME)
export const idSchema = z.guid()
export const repCountSchema = z.int().min(0).max(MAX_REPS_PER_SET)
export const countModeSchema = z.enum(COUNT_MODES)
