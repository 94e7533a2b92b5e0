import { plural } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { findNextMilestone, MILESTONE_REPS } from '@/mobile/domain/progress/milestones'
import { SPACING } from '@/mobile/theme/tokens'
import { FillBar } from '@/mobile/ui/ds/surfaces'
import { Overline } from '@/mobile/ui/ds/typography'

/** One segment for each milestone, so that a beginner's gains are as visible as the later ones. */
export const MilestoneTrack = ({ bestSetReps }: { bestSetReps: number }): ReactElement => {
  const nextMilestone = findNextMilestone(bestSetReps)
  const reachedCount = MILESTONE_REPS.filter(reps => reps <= bestSetReps).length
  return (
    <View
      accessible
      role="img"
      aria-label={plural(
        { milestoneCount: MILESTONE_REPS.length },
        { one: `${reachedCount} of # milestone reached`, other: `${reachedCount} of # milestones reached` }
      )}
      style={styles.track}
    >
      {MILESTONE_REPS.map((reps, index) => {
        const startReps = MILESTONE_REPS[index - 1] ?? 0
        const pendingColor = reps === nextMilestone ? 'text' : 'textMuted'
        return (
          <View key={reps} style={styles.segment}>
            <FillBar
              fraction={Math.max(0, bestSetReps - startReps) / (reps - startReps)}
              initialFraction={0}
              height={10}
            />
            <Overline color={index < reachedCount ? 'accentText' : pendingColor} style={styles.label}>
              {reps}
            </Overline>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  segment: { flexGrow: 1, minWidth: '10%', alignItems: 'flex-end', gap: 2 },
  label: { letterSpacing: 0 },
})
