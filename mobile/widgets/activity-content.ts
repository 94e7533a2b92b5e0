import { plural, t } from '@lingui/core/macro'

import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'
import { formatNumber } from '@/mobile/text/locale-format'

type ActivityPhase = {
  headline: string
  /** Shown large where there is no countdown. */
  figure: string
  detail: string
  /** The range, in epoch milliseconds, of a timer that the system updates by itself. */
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
  headline: t`Workout ended`,
  figure: formatNumber(totalReps),
  detail: plural(totalReps, { one: '# rep saved', other: '# reps saved' }),
})

export const buildActivityContent = (state: LiveActivityState): ActivityContent => {
  const { title, setNumber, setCount, totalReps, rest, expiresAt } = state
  const repsSoFar = plural(totalReps, { one: '# rep so far', other: '# reps so far' })
  const content = { title, setNumber, setCount, compactSet: `${formatNumber(setNumber)}/${formatNumber(setCount)}` }

  if (rest === null) {
    return {
      ...content,
      current: { headline: t`Set ${setNumber} of ${setCount}`, figure: formatNumber(totalReps), detail: repsSoFar },
      stale: describeExpiredWorkout(totalReps),
      staleAt: expiresAt,
    }
  }
  const detail = [t`Next: set ${setNumber} of ${setCount}`, repsSoFar].join(' · ')
  return {
    ...content,
    current: {
      headline: t({ message: 'Rest', context: 'noun' }),
      figure: formatNumber(totalReps),
      detail,
      // SwiftUI draws no timer for a reversed range, which a clock that was set back can produce.
      countdown: { startedAt: Math.min(rest.startedAt, rest.endsAt), endsAt: rest.endsAt },
    },
    stale: {
      headline: t`Rest is over`,
      figure: t({ message: 'GO', comment: 'The rest is over. At most 4 characters.' }),
      detail,
    },
    staleAt: rest.endsAt,
  }
}
