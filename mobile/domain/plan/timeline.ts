import { getColumnDays, getDayIndex, type Position } from './plan'
import { countFinishedDays, getAssignedSets, type PlanState } from './plan-state'

/** The newest pass of a week and day, in any column, with the targets that it had. */
export type PassedDay = Position & { round: number; sets: number[] }

/** `skipped` lies behind the trainee without a pass: a test moved them past it. */
export type DayStatus = 'passed' | 'skipped' | 'current' | 'upcoming'

/** `sets` is null for a fitted day that is not sized yet, or never was. */
export type TimelineDay = Position & { status: DayStatus; sets: readonly number[] | null }

/** The 24 days of the trainee's round. A passed day keeps the column and the sets with which it was passed. */
export const listTimelineDays = (plan: PlanState, passedDays: readonly PassedDay[]): TimelineDay[] => {
  const finishedCount = countFinishedDays(plan)
  return getColumnDays(plan.column).map(({ column, week, day, sets: tableSets }, dayIndex) => {
    const position = { column, week, day }
    if (dayIndex === finishedCount) return { ...position, status: 'current', sets: getAssignedSets(plan) }
    const sets = plan.isFitted ? null : tableSets
    if (dayIndex > finishedCount) return { ...position, status: 'upcoming', sets }
    const pass = passedDays.find(passedDay => passedDay.round === plan.round && getDayIndex(passedDay) === dayIndex)
    return pass
      ? { ...position, column: pass.column, status: 'passed', sets: pass.sets }
      : { ...position, status: 'skipped', sets }
  })
}
