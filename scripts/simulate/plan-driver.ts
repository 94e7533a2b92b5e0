import { createHistoryBuilder, type HistoryBuilder } from '@/dev/scenarios/history-builder'
import { getAccess } from '@/mobile/domain/entitlement/entitlement'
import { findPlanBlocker } from '@/mobile/domain/plan/availability'
import { resolveSessionKind, type SessionRequest } from '@/mobile/domain/plan/eligibility'
import type { Effort } from '@/mobile/domain/plan/fitted-sets'
import { computeForecast, type Forecast } from '@/mobile/domain/progress/forecast'
import { decideAnswer, type Offer, type OfferAnswer } from '@/mobile/domain/recommendation/offer'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'
import { getBestSetReps, type Session } from '@/mobile/domain/session/session'

export type PlanDriver = Pick<HistoryBuilder, 'getPlan' | 'addChoice' | 'createBackup'> & {
  /** Throws when the domain rejects `request`, for example during the cooldown. */
  runSession: (request: SessionRequest, setReps: number[], now: number, effort?: Effort) => Session
  getForecast: () => Forecast
  getOffer: (now: number) => Offer | null
  answerOffer: (offer: Offer, answer: OfferAnswer, now: number) => void
}

/** Faster than UUIDs, which only a backup needs. */
const createIdCounter = (): (() => string) => {
  let idCount = 0
  return () => String((idCount += 1))
}

/** Runs the domain as the API does, with the history in memory and without the free limit. */
export const createPlanDriver = (generateId = createIdCounter()): PlanDriver => {
  const { getPlan, addChoice, addSession, createBackup } = createHistoryBuilder(generateId)
  const sessions: Session[] = []

  return {
    getPlan,
    addChoice,
    createBackup,
    runSession: (request, setReps, now, effort) => {
      const plan = getPlan(now)
      const conditions = {
        blocker: findPlanBlocker(plan, getAccess(null, 0, now)),
        cooldownEndsAt: plan.cooldownEndsAt,
      }
      const kind = resolveSessionKind(request, { plan, conditions, now })
      const session = addSession({ kind, startedAt: now, getSetReps: () => setReps, effort })
      if (session.status === 'completed') sessions.push(session)
      return session
    },
    getForecast: () => computeForecast(sessions, Math.max(...sessions.map(getBestSetReps))),
    getOffer: now => recommendOffer(getPlan(now), now),
    answerOffer: (offer, answer, now) => addChoice(decideAnswer(offer, answer), now),
  }
}
