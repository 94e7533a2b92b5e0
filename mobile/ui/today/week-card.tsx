import type { ReactElement } from 'react'

import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import { formatCount, formatTime, formatWeekday } from '@/mobile/text/locale-format'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { Card, InfoBanner, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'

import { WeekStrip } from './week-strip'

const describeLostStreak = ({ longestStreakWeeks, weekSessionCount }: TodayOverview): string => {
  const weeksText = formatCount(longestStreakWeeks, 'week')
  return weekSessionCount > 0
    ? `Your longest streak is **${weeksText}**, and you’re on your way to the next.`
    : `Your longest streak is **${weeksText}**. Breaks happen, and every rep you did still counts.`
}

export const WeekCard = ({ today }: { today: TodayOverview }): ReactElement => {
  const { weekSessionCount, streakWeeks, streakDeadline } = today
  return (
    <Card>
      <StatisticGrid>
        <Statistic
          label="This week"
          value={
            weekSessionCount > SESSIONS_PER_STREAK_WEEK
              ? `${weekSessionCount} done`
              : `${weekSessionCount} of ${SESSIONS_PER_STREAK_WEEK}`
          }
          color={weekSessionCount >= SESSIONS_PER_STREAK_WEEK ? 'success' : 'text'}
        />
        <Statistic
          label="Streak"
          value={formatCount(streakWeeks, 'week')}
          color={streakWeeks > 0 ? 'accentText' : 'textMuted'}
        />
        <Statistic label="Level" value={String(today.level)} />
      </StatisticGrid>
      {streakWeeks === 0 && today.longestStreakWeeks > 0 && <RichParagraph text={describeLostStreak(today)} />}
      <WeekStrip days={today.weekDays} />
      {streakDeadline !== null && !today.activeSession && (
        <InfoBanner
          title="Just enough time this week"
          message={`Start your next workout by ${formatWeekday(streakDeadline)}, ${formatTime(streakDeadline)}, to fit all ${SESSIONS_PER_STREAK_WEEK} in for your streak.`}
        />
      )}
    </Card>
  )
}
