import type { ReactElement } from 'react'

import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import { formatCount } from '@/mobile/text/locale-format'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { SegmentBar } from '@/mobile/ui/ds/surfaces'
import { Footnote } from '@/mobile/ui/ds/typography'

export const WeekProgress = ({ sessionCount, reps }: { sessionCount: number; reps: number }): ReactElement => (
  <Stack gap="sm">
    <SegmentBar segmentCount={SESSIONS_PER_STREAK_WEEK} filledCount={sessionCount} />
    <SpreadRow>
      <Footnote color="text">
        {sessionCount > SESSIONS_PER_STREAK_WEEK
          ? `${sessionCount} sessions this week`
          : `${sessionCount} of ${SESSIONS_PER_STREAK_WEEK} this week`}
      </Footnote>
      <Footnote>{formatCount(reps, 'rep')}</Footnote>
    </SpreadRow>
  </Stack>
)
