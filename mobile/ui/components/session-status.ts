import type { Session } from '@/mobile/domain/session/session'
import type { ColorToken } from '@/mobile/theme/palettes'

type SessionStatus = { label: string; color: ColorToken }

export const getSessionStatus = ({
  status,
  type,
  passed,
}: Pick<Session, 'status' | 'type' | 'passed'>): SessionStatus => {
  if (status === 'inProgress') return { label: 'Under way', color: 'accentText' }
  if (status === 'abandoned') return { label: 'Abandoned', color: 'textMuted' }
  if (type === 'test') return { label: 'Completed', color: 'success' }
  return passed ? { label: 'Passed', color: 'success' } : { label: 'Not passed', color: 'accentText' }
}
