import type { ReactElement } from 'react'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { findNextMilestone } from '@/mobile/domain/progress/milestones'
import { Stack } from '@/mobile/ui/ds/layout'
import { RichParagraph } from '@/mobile/ui/ds/typography'

import { MilestoneTrack } from './milestone-track'

const describeDistance = (remainingReps: number, milestoneReps: number, isFirst: boolean): string => {
  if (milestoneReps === GOAL_REPS) return `**${remainingReps} more** to your goal of ${GOAL_REPS}.`
  return isFirst
    ? `Your first milestone is **${milestoneReps} in a row**.`
    : `**${remainingReps} more** to your next milestone, ${milestoneReps}.`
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
