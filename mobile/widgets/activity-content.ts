import type { LiveActivityState } from '@/mobile/services/live-activity/live-activity'
import { formatCount, formatNumber } from '@/mobile/text/locale-format'

type ActivityPhase = {
  headline: string
  /** Shown large where there is no countdown. */
  figure: string
  detail: string
  /** Epoch milliseconds between which the system ticks. */
  countdown?: { startedAt: number; endsAt: number }
}

/** The text of the iOS live activity and of Android's ongoing notification. */
export type ActivityContent = {
  title: string
  setNumber: number
  setCount: number
  compactSet: string
  current: ActivityPhase
  /** Replaces `current` at `staleAt`, when the suspended app cannot send an update. */
  stale: ActivityPhase
  staleAt: number
}

export const describeExpiredWorkout = (totalReps: number): ActivityPhase => ({
  headline: 'Workout ended',
  figure: formatNumber(totalReps),
  detail: `${formatCount(totalReps, 'rep')} saved`,
})

export const buildActivityContent = (state: LiveActivityState): ActivityContent => {
  const { title, setNumber, setCount, totalReps, rest, expiresAt } = state
  const setPosition = `${formatNumber(setNumber)} of ${formatNumber(setCount)}`
  const repsSoFar = `${formatCount(totalReps, 'rep')} so far`
  const content = { title, setNumber, setCount, compactSet: `${formatNumber(setNumber)}/${formatNumber(setCount)}` }

  if (rest === null) {
    return {
      ...content,
      current: { headline: `Set ${setPosition}`, figure: formatNumber(totalReps), detail: repsSoFar },
      stale: describeExpiredWorkout(totalReps),
      staleAt: expiresAt,
    }
  }
  const detail = `Next: set ${setPosition} · ${repsSoFar}`
  return {
    ...content,
    current: {
      headline: 'Rest',
      figure: formatNumber(totalReps),
      detail,
      // SwiftUI draws no timer for a reversed range, which a clock that was set back can produce.
      countdown: { startedAt: Math.min(rest.startedAt, rest.endsAt), endsAt: rest.endsAt },
    },
    stale: { headline: 'Rest is over', figure: 'GO', detail },
    staleAt: rest.endsAt,
  }
}
