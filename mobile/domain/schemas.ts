import { z } from 'zod/v3'

import { COUNT_MODES, MAX_REPS_PER_SET } from './counting/rep-counter'

/** The bound keeps every local date at four digits. */
const MAX_TIME = Date.UTC(9999, 0)
/** Leaves room for any number of later records below `Number.MAX_SAFE_INTEGER`. */
const MAX_SEQUENCE = 2 ** 48

export const integerSchema = z.number().int().safe()
/** Epoch milliseconds. */
export const timeSchema = integerSchema.min(0).max(MAX_TIME)
export const localDateSchema = z.string().date()
/** The creation order of sessions and choices. */
export const sequenceSchema = integerSchema.min(1).max(MAX_SEQUENCE)
export const idSchema = z.string().uuid()
export const repsSchema = integerSchema.min(0).max(MAX_REPS_PER_SET)
export const countModeSchema = z.enum(COUNT_MODES)
