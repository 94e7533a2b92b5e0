import type { Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import type { ColorToken } from '@/mobile/theme/palettes'

type SessionStatus = { label: string; color: ColorToken }

export const getSessionStatus = ({
  status,
  kind,
  passed,
}: Pick<Session, 'status' | 'kind' | 'passed'>): SessionStatus => {
  if (status === 'inProgress') return { label: 'Under way', color: 'accentText' }
  if (status === 'abandoned') return { label: 'Abandoned', color: 'textMuted' }
  if (!getKindRules({ kind }).isPlanWorkout) return { label: 'Completed', color: 'success' }
  return passed ? { label: 'Passed', color: 'success' } : { label: 'Not passed', color: 'accentText' }
}
