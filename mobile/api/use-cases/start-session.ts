import { saveProfile } from '@/mobile/db/profile.dao'
import { insertSessions } from '@/mobile/db/session.dao'
import { AppError } from '@/mobile/domain/app-error'
import { UNSYNCED_HEALTH } from '@/mobile/domain/health/health-sync'
import { resolveSessionKind, type SessionRequest } from '@/mobile/domain/plan/eligibility'
import { createSession } from '@/mobile/domain/session/session'

import type { UnitOfWork } from '../unit-of-work'
import { commitActiveSessionCommand } from './commit-session-command'
import { loadProfile } from './loaders'
import { loadStartConditions } from './start-conditions'

/** Resolves to the id of the new session, or of the matching one that is already in progress. */
export const startSession = async (
  work: UnitOfWork,
  request: SessionRequest,
  id = work.generateUuid()
): Promise<string> => {
  const { transaction, now, generateUuid } = work
  const activeSession = await commitActiveSessionCommand(work, { type: 'checkDeadlines' })
  if (activeSession) {
    if (request === activeSession.type || request === activeSession.kind) return activeSession.id
    throw new AppError('sessionInProgress', `request "${request}" conflicts with kind "${activeSession.kind}"`)
  }
  const profile = await loadProfile(work)
  const { plan, ...conditions } = await loadStartConditions(work, profile)
  const kind = resolveSessionKind(request, { plan, conditions, now })
  const session = createSession(plan, { kind, countMode: profile.settings.defaultCountMode, now, generateUuid })
  await saveProfile(transaction, profile)
  await insertSessions(transaction, [{ ...session, id, health: UNSYNCED_HEALTH }])
  return id
}
