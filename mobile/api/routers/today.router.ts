import { listForecastSessions } from '@/mobile/db/forecast.dao'
import { getAllTimeTotals, listDayTotals } from '@/mobile/db/statistics.dao'
import { getAvailability } from '@/mobile/domain/plan/availability'
import { getCooldown } from '@/mobile/domain/plan/cooldown'
import { estimateMinutes } from '@/mobile/domain/plan/plan'
import { getAssignedSets } from '@/mobile/domain/plan/plan-state'
import { computeForecast } from '@/mobile/domain/progress/forecast'
import { getLevel } from '@/mobile/domain/progress/level'
import { getCalendarPeriod } from '@/mobile/domain/progress/periods'
import { getStreakDeadline } from '@/mobile/domain/progress/streak-deadline'
import { listWeekDays } from '@/mobile/domain/progress/week-days'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'

import { createRouter, transactionProcedure } from '../trpc'
import { loadProfile, loadResumableSession, loadWeekProgress } from '../use-cases/loaders'
import { loadStartConditions } from '../use-cases/start-conditions'

export const todayRouter = createRouter({
  getOverview: transactionProcedure.query(async ({ ctx: { work } }) => {
    const { now } = work
    const profile = await loadProfile(work)
    const activeSession = await loadResumableSession(work)
    const weekProgress = await loadWeekProgress(work)
    const { totalReps, bestSetReps } = await getAllTimeTotals(work.transaction)
    const { plan, ...conditions } = await loadStartConditions(work, profile)
    const dayTotals = await listDayTotals(work.transaction, getCalendarPeriod('week', 0, now))
    const cooldown = getCooldown(conditions.cooldownEndsAt, now)
    const sets = getAssignedSets(plan)
    return {
      ...weekProgress,
      weekDays: listWeekDays({ ...conditions, dayTotals, trainingWeekdays: profile.settings.reminderWeekdays }, now),
      computedAt: now,
      plan,
      sets,
      estimatedMinutes: estimateMinutes(sets, profile.settings.restSeconds),
      availability: getAvailability(conditions, now),
      cooldown,
      activeSession,
      offer: activeSession ? null : recommendOffer(plan, now),
      access: conditions.access,
      level: getLevel(totalReps),
      bestSetReps,
      forecast: computeForecast(await listForecastSessions(work.transaction), bestSetReps),
      streakDeadline: conditions.blocker
        ? null
        : getStreakDeadline({ ...weekProgress, cooldownEndsAt: cooldown?.endsAt ?? null, now }),
    }
  }),
})
