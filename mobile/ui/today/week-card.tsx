import { plural, t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import { formatTime, formatWeekday } from '@/mobile/text/locale-format'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { Card, InfoBanner, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'

import { WeekStrip } from './week-strip'

const describeLostStreak = ({ longestStreakWeeks, weekSessionCount }: TodayOverview): string =>
  weekSessionCount > 0
    ? plural(longestStreakWeeks, {
        one: 'Your longest streak is **# week**, and you’re on your way to the next.',
        other: 'Your longest streak is **# weeks**, and you’re on your way to the next.',
      })
    : plural(longestStreakWeeks, {
        one: 'Your longest streak is **# week**. Breaks happen, and every rep you did still counts.',
        other: 'Your longest streak is **# weeks**. Breaks happen, and every rep you did still counts.',
      })

export const WeekCard = ({ today }: { today: TodayOverview }): ReactElement => {
  const { weekSessionCount, streakWeeks, streakDeadline } = today
  return (
    <Card>
      <StatisticGrid>
        <Statistic
          label={t`This week`}
          value={
            weekSessionCount > SESSIONS_PER_STREAK_WEEK
              ? plural(weekSessionCount, { one: '# done', other: '# done' })
              : t`${weekSessionCount} of ${SESSIONS_PER_STREAK_WEEK}`
          }
          color={weekSessionCount >= SESSIONS_PER_STREAK_WEEK ? 'success' : 'text'}
        />
        <Statistic
          label={t`Streak`}
          value={plural(streakWeeks, { one: '# week', other: '# weeks' })}
          color={streakWeeks > 0 ? 'accentText' : 'textMuted'}
        />
        <Statistic label={t`Level`} value={String(today.level)} />
      </StatisticGrid>
      {streakWeeks === 0 && today.longestStreakWeeks > 0 && <RichParagraph text={describeLostStreak(today)} />}
      <WeekStrip days={today.weekDays} />
      {streakDeadline !== null && !today.activeSession && (
        <InfoBanner
          title={t`Just enough time this week`}
          message={t`Start your next workout by ${{ weekday: formatWeekday(streakDeadline) }}, ${{ time: formatTime(streakDeadline) }}, to fit all ${SESSIONS_PER_STREAK_WEEK} in for your streak.`}
        />
      )}
    </Card>
  )
}
