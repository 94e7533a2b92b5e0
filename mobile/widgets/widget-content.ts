import { match } from 'ts-pattern'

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

const INVITATION: StatusContent = {
  title: 'UPFOLD',
  headline: '200 SIT-UPS',
  detail: 'Tap to start',
  isDone: false,
  label: 'Open the app to start your way to 200 sit-ups',
}

const describeStatus = ({ status, lockEndsAt }: WidgetEntry): StatusContent => {
  const { headline, summary, detail } = match(status)
    .with('done', () => ({ headline: 'DONE', summary: 'Today is done', detail: 'Good work' }))
    .with('restDay', () => ({ headline: 'REST DAY', summary: 'Rest day', detail: 'Time to recover' }))
    .with('ready', () => ({ headline: 'READY', summary: 'Your session is ready', detail: 'Time for sit-ups' }))
    .exhaustive()
  const content = { title: 'TODAY', headline, isDone: status === 'done' }
  if (lockEndsAt === null) return { ...content, detail, label: summary }
  return {
    ...content,
    detail: `Next ${formatShortWeekday(lockEndsAt)} ${formatTime(lockEndsAt)}`,
    label: `${summary}. Next session ${formatWeekday(lockEndsAt)} at ${formatTime(lockEndsAt)}`,
  }
}

/** A null `entry` gives the invitation to start. */
export const buildWidgetContent = (entry: WidgetEntry | null): WidgetContent => {
  const { label, ...status } = entry ? describeStatus(entry) : INVITATION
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
