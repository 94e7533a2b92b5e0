import { getDayIndex, type Position } from './plan'
import { countFinishedDays, type PlanState } from './plan-state'

/** `skipped` lies behind the trainee without a pass in this column: they moved past it after a test. */
export type DayStatus = 'passed' | 'skipped' | 'current' | 'ahead'

export const getDayStatus = (position: Position, plan: PlanState, passedPositions: readonly Position[]): DayStatus => {
  const dayIndex = getDayIndex(position)
  const wasPassed = passedPositions.some(
    passed => passed.column === position.column && getDayIndex(passed) === dayIndex
  )
  if (position.column !== plan.column) return wasPassed ? 'passed' : 'ahead'
  const finishedCount = countFinishedDays(plan)
  if (dayIndex < finishedCount) return wasPassed ? 'passed' : 'skipped'
  return dayIndex === finishedCount ? 'current' : 'ahead'
}
