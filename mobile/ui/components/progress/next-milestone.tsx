import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { findNextMilestone } from '@/mobile/domain/progress/milestones'
import { Stack } from '@/mobile/ui/ds/layout'
import { RichParagraph } from '@/mobile/ui/ds/typography'

import { MilestoneTrack } from './milestone-track'

const describeDistance = (remainingReps: number, milestoneReps: number, isFirst: boolean): string => {
  if (milestoneReps === GOAL_REPS)
    return plural(remainingReps, {
      one: `**# more** to your goal of ${GOAL_REPS}.`,
      other: `**# more** to your goal of ${GOAL_REPS}.`,
    })
  return isFirst
    ? t`Your first milestone is **${milestoneReps} in a row**.`
    : plural(remainingReps, {
        one: `**# more** to your next milestone, ${milestoneReps}.`,
        other: `**# more** to your next milestone, ${milestoneReps}.`,
      })
}

type NextMilestoneProps = { bestSetReps: number; isFirst?: boolean }

/** The distance from the best set to the next milestone, above the track of all milestones. */
export const NextMilestone = ({ bestSetReps, isFirst = false }: NextMilestoneProps): ReactElement => {
  const milestoneReps = findNextMilestone(bestSetReps)
  return (
    <Stack gap="sm">
      {milestoneReps !== null && (
        <RichParagraph text={describeDistance(milestoneReps - bestSetReps, milestoneReps, isFirst)} />
      )}
      <MilestoneTrack bestSetReps={bestSetReps} />
    </Stack>
  )
}
