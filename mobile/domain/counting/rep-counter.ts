export const MAX_REPS_PER_SET = 300

export const clampReps = (repCount: number): number => Math.min(MAX_REPS_PER_SET, Math.max(0, repCount))

export const COUNT_MODES = ['tap', 'voice', 'camera', 'motion'] as const
export type CountMode = (typeof COUNT_MODES)[number]

export type HandsFreeMode = Exclude<CountMode, 'tap'>

/** A streaming counter: constant memory, no I/O, and no clock other than the timestamps of its inputs. */
export type RepCounter<Input> = {
  /** Consumes the next input and returns the count, from 0 to `MAX_REPS_PER_SET`. */
  processInput: (input: Input) => number
  /** Continues from `repCount` after an undo or a tap. Inputs already consumed are never counted again. */
  setRepCount: (repCount: number) => void
}
