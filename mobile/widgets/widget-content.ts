import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import { getReadyTime } from '@/mobile/domain/plan/cooldown'
import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import type { WidgetEntry } from '@/mobile/domain/widget/widget-entries'
import { formatNumber, formatShortWeekday, formatTime, formatWeekday } from '@/mobile/text/locale-format'

type StatusContent = { title: string; headline: string; detail: string; isDone: boolean; label: string }

/** The text of a widget on either platform. It holds no null, because iOS stores it in `UserDefaults`. */
export type WidgetContent = {
  url: string
  status: Omit<StatusContent, 'label'>
  streak: { figure: string; caption: string }
  week: { title: string; headline: string; detail: string; completedSessions: boolean[] }
  accessibilityLabels: Record<WidgetSize, string>
}

export type WidgetSize = 'small' | 'medium'

const describeEmptyState = (): StatusContent => ({
  title: 'UPFOLD',
  headline: t({ message: '200 SIT-UPS', comment: 'Widget headline. At most 11 characters.' }),
  detail: t({ message: 'Tap to start', comment: 'Widget caption. At most 20 characters.' }),
  isDone: false,
  label: t`Open the app to start your way to 200 sit-ups`,
})

const describeCooldown = (isDone: boolean, cooldownEndsAt: number): StatusContent => {
  const readyTime = getReadyTime(cooldownEndsAt)
  const weekday = formatWeekday(readyTime)
  const time = formatTime(readyTime)
  return {
    title: t`TODAY`,
    headline: isDone
      ? t({ message: 'DONE', comment: 'Widget headline. At most 9 characters.' })
      : t({ message: 'REST DAY', comment: 'Widget headline. At most 9 characters.' }),
    detail: t({
      message: `Next ${{ weekday: formatShortWeekday(readyTime) }} ${time}`,
      comment: 'Widget caption: when the next workout opens. One word of at most 5 characters.',
    }),
    isDone,
    label: isDone
      ? t`Today is done. Next workout ${weekday} at ${time}`
      : t`Rest day. Next workout ${weekday} at ${time}`,
  }
}

const describeStatus = ({ status, cooldownEndsAt, startsAt }: WidgetEntry): StatusContent =>
  match(status)
    .with('done', 'restDay', () => describeCooldown(status === 'done', cooldownEndsAt ?? startsAt))
    .with('ready', () => ({
      title: t`TODAY`,
      headline: t({ message: 'READY', comment: 'Widget headline. At most 9 characters.' }),
      detail: t({ message: 'Time for sit-ups', comment: 'Widget caption. At most 20 characters.' }),
      isDone: false,
      label: t`Your workout is ready`,
    }))
    .with('proRequired', () => ({
      title: t`TODAY`,
      headline: t({ message: 'PAUSED', comment: 'Widget headline. At most 9 characters.' }),
      detail: t({ message: 'Continue with Pro', comment: 'Widget caption. At most 20 characters.' }),
      isDone: false,
      label: t`The plan continues with Pro`,
    }))
    .with('planComplete', () => ({
      title: t`TODAY`,
      headline: '200!',
      detail: t`Plan complete`,
      isDone: true,
      label: t`Plan complete`,
    }))
    .with('testRequired', describeEmptyState)
    .exhaustive()

/** A null `entry` gives the empty state. */
export const buildWidgetContent = (entry: WidgetEntry | null): WidgetContent => {
  const { label, ...status } = entry ? describeStatus(entry) : describeEmptyState()
  const { streakWeeks, weekReps, weekSessionCount } = entry ?? { streakWeeks: 0, weekReps: 0, weekSessionCount: 0 }
  const reps = plural(weekReps, { one: '# rep', other: '# reps' })
  const sessions =
    weekSessionCount > SESSIONS_PER_STREAK_WEEK
      ? plural(weekSessionCount, { one: '# session', other: '# sessions' })
      : t`${weekSessionCount} of ${plural({ targetCount: SESSIONS_PER_STREAK_WEEK }, { one: '# session', other: '# sessions' })}`
  const streakLabel = plural(streakWeeks, { one: 'Streak, # week.', other: 'Streak, # weeks.' })
  const weekLabel = t`This week, ${reps}, ${sessions}.`
  const smallLabel = ['Upfold', label, streakLabel].join('. ')

  return {
    url: 'upfold://today',
    status,
    streak: {
      figure: formatNumber(streakWeeks),
      caption: t({
        message: plural(streakWeeks, { one: 'week streak', other: 'week streak' }),
        comment: 'Widget caption after the number of weeks. At most 13 characters.',
      }),
    },
    week: {
      title: t`THIS WEEK`,
      headline: t({
        message: plural(weekReps, { one: '# REP', other: '# REPS' }),
        comment: 'Widget headline. A word of at most 4 characters.',
      }),
      detail: sessions,
      completedSessions: Array.from({ length: SESSIONS_PER_STREAK_WEEK }, (_, index) => index < weekSessionCount),
    },
    accessibilityLabels: { small: smallLabel, medium: `${smallLabel} ${weekLabel}` },
  }
}
