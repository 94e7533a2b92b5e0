import { createHistoryBuilder } from '@/dev/scenarios/history-builder'
import { getAccess } from '@/mobile/domain/entitlement/entitlement'
import { findPlanBlocker } from '@/mobile/domain/plan/availability'
import { resolveSessionKind, type SessionRequest } from '@/mobile/domain/plan/eligibility'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { applyPlanEvents } from '@/mobile/domain/plan/plan.events'
import {
  decideAnswerEvents,
  RECENT_SESSION_COUNT,
  type Offer,
  type OfferChoice,
} from '@/mobile/domain/recommendation/offer'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'
import type { Session } from '@/mobile/domain/session/session'

export type PlanDriver = {
  getPlan: () => PlanState
  updatePlan: (changes: Partial<PlanState>) => void
  /** Throws when the domain refuses `request`, for example during the lock. */
  runSession: (request: SessionRequest, setReps: number[], now: number) => Session
  getOffer: (now: number) => Offer | null
  answerOffer: (offer: Offer, choice: OfferChoice) => void
}

/** Runs the domain as the API does, with the history in memory and without the free limit. */
export const createPlanDriver = (): PlanDriver => {
  let idCount = 0
  const generateId = (): string => String((idCount += 1))
  const { getPlan, updatePlan, addSession } = createHistoryBuilder(generateId)
  /** Newest first. */
  const completedSessions: Session[] = []
  const findLastPlanSession = (): Session | null => completedSessions.find(({ type }) => type === 'plan') ?? null

  return {
    getPlan,
    updatePlan,
    runSession: (request, setReps, now) => {
      const access = getAccess(null, 0, now)
      const kind = resolveSessionKind(request, {
        plan: getPlan(),
        conditions: { blocker: findPlanBlocker(getPlan(), access), lockEndsAt: getPlan().lockEndsAt },
        lastPlanSession: findLastPlanSession(),
        now,
      })
      const session = addSession({ kind, startedAt: now, getSetReps: () => setReps })
      if (session.status === 'completed') completedSessions.unshift(session)
      return session
    },
    getOffer: now => {
      const plan = getPlan()
      return recommendOffer({
        plan,
        recentSessions: completedSessions.slice(0, RECENT_SESSION_COUNT),
        lastPlanSession: findLastPlanSession(),
        failureCount: completedSessions.filter(
          ({ type, passed, positionId }) => type === 'plan' && !passed && positionId === plan.positionId
        ).length,
        now,
      })
    },
    answerOffer: (offer, choice) =>
      updatePlan(applyPlanEvents(getPlan(), decideAnswerEvents(offer, choice, generateId()))),
  }
}
