import { match } from 'ts-pattern'

import { GOAL_REPS, type Position } from '@/mobile/domain/plan/plan'
import { getCurrentSet, isOnLastSet, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'

import { formatCount } from './locale-format'

export const formatPlanDay = ({ week, day }: Omit<Position, 'column'>): string => `Week ${week} · Day ${day}`

export const formatSessionTitle = (session: Pick<Session, 'kind' | 'week' | 'day'>): string =>
  match(session.kind)
    .with('day', () => formatPlanDay(session))
    .with('maintenance', () => 'Maintenance')
    .with('initialTest', () => 'First test')
    .with('weekEndTest', () => 'End-of-week test')
    .with('retest', () => 'Retest')
    .with('extraSet', () => 'Extra set')
    .with('added', () => 'Added workout')
    .with('imported', () => 'Imported workout')
    .exhaustive()

/** "Set 2 of 5: 14 reps". */
export const describeCurrentSet = (session: Session): string => {
  if (getKindRules(session).setFormat === 'open') return 'As many as you can'
  const { targetReps } = getCurrentSet(session)
  if (targetReps >= GOAL_REPS) return `One set: ${formatCount(targetReps, 'rep')}`
  if (session.sets.length === 1) return `One set: as many as you can, at least ${targetReps}`
  return isOnLastSet(session)
    ? `Last set: as many as you can, at least ${targetReps}`
    : `Set ${session.currentSetIndex + 1} of ${session.sets.length}: ${formatCount(targetReps, 'rep')}`
}
