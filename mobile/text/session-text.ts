import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import { GOAL_REPS, type Position } from '@/mobile/domain/plan/plan'
import { getCurrentSet, isOnLastSet, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'

export const formatReps = (reps: number): string => plural(reps, { one: '# rep', other: '# reps' })

export const formatPlanDay = ({ week, day }: Omit<Position, 'column'>): string => t`Week ${week} · Day ${day}`

export const formatSessionTitle = (session: Pick<Session, 'kind' | 'week' | 'day'>): string =>
  match(session.kind)
    .with('day', () => formatPlanDay(session))
    .with('maintenance', () => t`Maintenance`)
    .with('initialTest', () => t`First test`)
    .with('weekEndTest', () => t`End-of-week test`)
    .with('retest', () => t`Retest`)
    .with('extraSet', () => t`Extra set`)
    .with('added', () => t`Added workout`)
    .with('imported', () => t`Imported workout`)
    .exhaustive()

/** "Set 2 of 5: 14 reps". */
export const describeCurrentSet = (session: Session): string => {
  if (getKindRules(session).setFormat === 'open') return t`As many as you can`
  const { targetReps } = getCurrentSet(session)
  if (targetReps >= GOAL_REPS) return t`One set: ${plural(targetReps, { one: '# rep', other: '# reps' })}`
  if (session.sets.length === 1) return t`One set: as many as you can, at least ${targetReps}`
  return isOnLastSet(session)
    ? t`Last set: as many as you can, at least ${targetReps}`
    : t`Set ${{ setNumber: session.currentSetIndex + 1 }} of ${{ setCount: session.sets.length }}: ${plural(targetReps, { one: '# rep', other: '# reps' })}`
}
