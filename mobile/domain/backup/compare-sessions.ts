import { getSetReps, getTotalReps, type Session } from '../session/session'

export type RestoreOutcome = 'kept' | 'changed' | 'lost'

/** What a restore does to `local`. `restored` is the backup's session with the same id, if it has one. */
export const getRestoreOutcome = (local: Session, restored: Session | undefined): RestoreOutcome => {
  if (!restored) return 'lost'
  if (local.status === 'inProgress') return getTotalReps(restored) < getTotalReps(local) ? 'changed' : 'kept'
  if (restored.status !== local.status && restored.status !== 'completed') return 'lost'
  const hasSameContent =
    restored.localDate === local.localDate && getSetReps(restored).join() === getSetReps(local).join()
  return hasSameContent ? 'kept' : 'changed'
}
