import { t } from '@lingui/core/macro'

import type { Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import type { ColorToken } from '@/mobile/theme/palettes'

type SessionStatus = { label: string; color: ColorToken }

export const getSessionStatus = ({
  status,
  kind,
  passed,
}: Pick<Session, 'status' | 'kind' | 'passed'>): SessionStatus => {
  if (status === 'inProgress') return { label: t`Under way`, color: 'accentText' }
  if (status === 'abandoned') return { label: t`Abandoned`, color: 'textMuted' }
  if (!getKindRules({ kind }).isPlanWorkout) return { label: t`Completed`, color: 'success' }
  if (!passed) return { label: t`Not passed`, color: 'accentText' }
  return { label: t({ message: 'Passed', context: 'session' }), color: 'success' }
}
