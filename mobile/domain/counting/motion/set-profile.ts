import type { TiltCycle } from './cycle-detector'

/** A set's own range and tempo. */
export type SetProfile = Pick<
  TiltCycle,
  'amplitudeDegrees' | 'durationMs' | 'riseMs' | 'restDirection' | 'rotationAxis' | 'endedAtMs'
> & {
  repCount: number
  /** The time between the ends of the latest two reps; Infinity after the first. */
  periodMs: number
}

/** Range and duration follow the latest reps. The rise is the mean of all, so that tired reps stay slower than it. */
export const addRepToProfile = (profile: SetProfile | null, rep: TiltCycle): SetProfile => {
  const { amplitudeDegrees, durationMs, riseMs } = profile ?? rep
  const repCount = (profile?.repCount ?? 0) + 1
  return {
    amplitudeDegrees: (amplitudeDegrees + rep.amplitudeDegrees) / 2,
    durationMs: (durationMs + rep.durationMs) / 2,
    riseMs: riseMs + (rep.riseMs - riseMs) / repCount,
    restDirection: rep.restDirection,
    rotationAxis: rep.rotationAxis,
    endedAtMs: rep.endedAtMs,
    periodMs: profile ? rep.endedAtMs - profile.endedAtMs : Infinity,
    repCount,
  }
}
