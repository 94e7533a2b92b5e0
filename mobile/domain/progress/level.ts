const MAX_LEVEL = 20
const REPS_PER_LEVEL_UNIT = 50

export type LevelProgress = {
  level: number
  /** Null at the highest level. */
  repsToNextLevel: number | null
  /** Progress through the level, from 0 to 1. */
  fraction: number
}

export const getLevel = (totalReps: number): number =>
  Math.min(MAX_LEVEL, Math.floor(Math.sqrt(totalReps / REPS_PER_LEVEL_UNIT)) + 1)

const getLevelThreshold = (level: number): number => REPS_PER_LEVEL_UNIT * (level - 1) ** 2

export const getLevelProgress = (totalReps: number): LevelProgress => {
  const level = getLevel(totalReps)
  if (level === MAX_LEVEL) return { level, repsToNextLevel: null, fraction: 1 }
  const [lowerReps, upperReps] = [getLevelThreshold(level), getLevelThreshold(level + 1)]
  return { level, repsToNextLevel: upperReps - totalReps, fraction: (totalReps - lowerReps) / (upperReps - lowerReps) }
}
