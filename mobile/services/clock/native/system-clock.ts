import type { Clock } from '../clock'

export const systemClock: Clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() }
