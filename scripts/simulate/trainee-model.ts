/** The physiology of a model trainee. It imports nothing from the domain, so it is independent of `getRequiredReps`. */
export type Physiology = {
  /** The relative gain in capacity from a week of three sessions at full stimulus. */
  weeklyGain: number
  /** The relative loss of capacity in a missed week. */
  weeklyLoss: number
  /** The share of short-term fatigue that remains after one rest. */
  fatigueRetention: number
  /** The share of each rep's fatigue that lasts for the whole session. */
  lastingFatigueShare: number
  /** The share of the reps available beyond the max set's minimum that the trainee does. */
  maxSetEffort: number
}

type Performance = {
  setReps: number[]
  /** The highest share of `capacity` that was depleted at the end of a set, from 0 to 1. */
  peakExertion: number
}

export const SESSIONS_PER_WEEK = 3

/** Below this `peakExertion`, the gain falls linearly to 0. */
const FULL_STIMULUS_EXERTION = 0.8
/** A relative gain on a capacity near 0 is near 0, so the gain applies to at least this many reps. */
const MIN_GAIN_BASE_REPS = 10

/** `capacity` is the number of reps that the trainee could do in one fresh set on that day. */
export const performSets = (physiology: Physiology, capacity: number, targets: readonly number[]): Performance => {
  const { fatigueRetention, lastingFatigueShare, maxSetEffort } = physiology
  let shortTermFatigue = 0
  let lastingFatigue = 0
  let peakExertion = 0
  const setReps = targets.map((targetReps, index) => {
    const fatigue = shortTermFatigue + lastingFatigue
    const availableReps = Math.max(0, Math.floor(capacity - fatigue))
    const effort = index === targets.length - 1 ? maxSetEffort : 0
    const isMissed = availableReps < targetReps
    const reps = isMissed ? availableReps : targetReps + Math.round(effort * (availableReps - targetReps))
    peakExertion = Math.max(peakExertion, isMissed ? 1 : (fatigue + reps) / capacity)
    lastingFatigue += reps * lastingFatigueShare
    shortTermFatigue = (shortTermFatigue + reps * (1 - lastingFatigueShare)) * fatigueRetention
    return reps
  })
  return { setReps, peakExertion }
}

export const getTrainedCapacity = ({ weeklyGain }: Physiology, capacity: number, peakExertion: number): number => {
  const sessionGain = (1 + weeklyGain) ** (1 / SESSIONS_PER_WEEK) - 1
  const stimulus = Math.min(1, peakExertion / FULL_STIMULUS_EXERTION)
  return capacity + Math.max(capacity, MIN_GAIN_BASE_REPS) * sessionGain * stimulus
}

export const getDetrainedCapacity = ({ weeklyLoss }: Physiology, capacity: number): number =>
  capacity * (1 - weeklyLoss)
