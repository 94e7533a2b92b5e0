import { findDueQuestion, type SummaryQuestion } from '@/mobile/domain/session/summary-question'
import { useFlag } from '@/mobile/ui/data/use-flag'
import type { SessionReport } from '@/mobile/ui/data/use-session-report'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { useToday } from '@/mobile/ui/data/use-today'

/** Null until `report` and the earlier answers have loaded, so that no question is replaced as it appears. */
export const useDueQuestion = (report: SessionReport | undefined): SummaryQuestion | null => {
  const { plan } = useToday()
  const { remindersEnabled } = useSettings()
  const isScheduleAnswered = useFlag('scheduleOfferAnswered').isSet
  const isHealthAnswered = useFlag('healthOfferAnswered').isSet
  if (!report || isScheduleAnswered === undefined || isHealthAnswered === undefined) return null
  const { session, badgeCodes } = report
  return findDueQuestion(session, {
    plan,
    isFirstWorkout: badgeCodes.includes('firstSession'),
    isScheduleAnswered: isScheduleAnswered || remindersEnabled,
    isHealthAnswered: isHealthAnswered || session.health.state !== 'off',
  })
}
