import { match } from 'ts-pattern'

import { getUnlockTime } from '@/mobile/domain/plan/lock'
import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import type { WidgetEntry } from '@/mobile/domain/widget/widget-entries'
import { formatCount, formatNumber, formatShortWeekday, formatTime, formatWeekday } from '@/mobile/text/locale-format'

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

const EMPTY_STATE_CONTENT: StatusContent = {
  title: 'UPFOLD',
  headline: '200 SIT-UPS',
  detail: 'Tap to start',
  isDone: false,
  label: 'Open the app to start your way to 200 sit-ups',
}

const createTodayStatus = (headline: string, label: string, detail: string): StatusContent => ({
  title: 'TODAY',
  headline,
  detail,
  isDone: false,
  label,
})

const describeLock = (isDone: boolean, lockEndsAt: number): StatusContent => {
  const unlockTime = getUnlockTime(lockEndsAt)
  const [weekday, time] = [formatWeekday(unlockTime), formatTime(unlockTime)]
  const detail = `Next ${formatShortWeekday(unlockTime)} ${time}`
  return isDone
    ? { ...createTodayStatus('DONE', `Today is done. Next session ${weekday} at ${time}`, detail), isDone }
    : createTodayStatus('REST DAY', `Rest day. Next session ${weekday} at ${time}`, detail)
}

const describeStatus = ({ status, lockEndsAt, startsAt }: WidgetEntry): StatusContent =>
  match(status)
    .with('done', 'restDay', () => describeLock(status === 'done', lockEndsAt ?? startsAt))
    .with('ready', () => createTodayStatus('READY', 'Your session is ready', 'Time for sit-ups'))
    .with('proRequired', () => createTodayStatus('PAUSED', 'The plan continues with Pro', 'Continue with Pro'))
    .with('planComplete', () => ({ ...createTodayStatus('200!', 'Plan complete', 'Plan complete'), isDone: true }))
    .with('testRequired', () => EMPTY_STATE_CONTENT)
    .exhaustive()

/** A null `entry` gives the empty state. */
export const buildWidgetContent = (entry: WidgetEntry | null): WidgetContent => {
  const { label, ...status } = entry ? describeStatus(entry) : EMPTY_STATE_CONTENT
  const { streakWeeks, weekReps, weekSessionCount } = entry ?? { streakWeeks: 0, weekReps: 0, weekSessionCount: 0 }
  const reps = formatCount(weekReps, 'rep')
  const sessions =
    weekSessionCount > SESSIONS_PER_STREAK_WEEK
      ? formatCount(weekSessionCount, 'session')
      : `${formatNumber(weekSessionCount)} of ${formatCount(SESSIONS_PER_STREAK_WEEK, 'session')}`
  const smallLabel = `Upfold. ${label}. Streak, ${formatCount(streakWeeks, 'week')}.`

  return {
    url: 'upfold://today',
    status,
    streak: { figure: formatNumber(streakWeeks), caption: 'week streak' },
    week: {
      title: 'THIS WEEK',
      headline: reps.toUpperCase(),
      detail: sessions,
      completedSessions: Array.from({ length: SESSIONS_PER_STREAK_WEEK }, (_, index) => index < weekSessionCount),
    },
    accessibilityLabels: { small: smallLabel, medium: `${smallLabel} This week, ${reps}, ${sessions}.` },
  }
}
