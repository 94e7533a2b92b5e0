import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DAY_COUNT, DAYS_PER_WEEK } from '@/mobile/domain/plan/plan'
import { countFinishedDays, type PlanState } from '@/mobile/domain/plan/plan-state'
import { formatPlanSource, formatPlanTitle } from '@/mobile/text/plan-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { SPACING } from '@/mobile/theme/tokens'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Overline } from '@/mobile/ui/ds/typography'

/** The position in the round, with one square for each of its days. */
export const RoundHeader = ({ plan }: { plan: PlanState }): ReactElement => {
  const styles = useStyles()
  const finishedCount = countFinishedDays(plan)
  return (
    <Stack gap="sm">
      <SpreadRow>
        <Overline color="accentText">{formatPlanSource(plan)}</Overline>
        <Overline>{formatPlanTitle(plan)}</Overline>
      </SpreadRow>
      <View aria-hidden style={styles.squares}>
        {Array.from({ length: DAY_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.square,
              index > 0 && index % DAYS_PER_WEEK === 0 && styles.weekStart,
              index < finishedCount && styles.finishedSquare,
              index === finishedCount && styles.currentSquare,
            ]}
          />
        ))}
      </View>
    </Stack>
  )
}

const useStyles = createStyleHook(palette => ({
  squares: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  square: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: palette.track,
    backgroundColor: palette.track,
  },
  weekStart: { marginLeft: SPACING.xs },
  finishedSquare: { borderColor: palette.accentGraphic, backgroundColor: palette.accent },
  currentSquare: { borderColor: palette.accentGraphic, backgroundColor: palette.background },
}))
