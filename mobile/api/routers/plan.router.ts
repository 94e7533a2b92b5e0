import { z } from 'zod/v3'

import { appendChoice } from '@/mobile/db/choice.dao'
import { listPassedDays } from '@/mobile/db/plan-history.dao'
import { updateSession } from '@/mobile/db/session.dao'
import { AppError } from '@/mobile/domain/app-error'
import { EFFORTS } from '@/mobile/domain/plan/fitted-sets'
import { listTimelineDays } from '@/mobile/domain/plan/timeline'
import { decideAnswer } from '@/mobile/domain/recommendation/offer'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'
import { idSchema } from '@/mobile/domain/schemas'

import { createRouter, transactionProcedure } from '../trpc'
import { commitActiveSessionCommand } from '../use-cases/commit-session-command'
import { loadPlan, loadSession } from '../use-cases/loaders'

export const planRouter = createRouter({
  getPlan: transactionProcedure.query(async ({ ctx: { work } }) => {
    const plan = await loadPlan(work)
    return { plan, days: listTimelineDays(plan, await listPassedDays(work.transaction)) }
  }),

  answerOffer: transactionProcedure
    .input(z.object({ offerKey: z.string(), choiceType: z.enum(['move', 'fit', 'maintain', 'keep']) }))
    .mutation(async ({ ctx: { work }, input }) => {
      if (await commitActiveSessionCommand(work, { type: 'checkDeadlines' })) {
        throw new AppError('sessionInProgress', 'an offer cannot be answered during a session')
      }
      const plan = await loadPlan(work)
      const offer = recommendOffer(plan, work.now)
      if (offer?.key !== input.offerKey) {
        if (plan.answeredOfferKeys.includes(input.offerKey)) return
        throw new AppError('offerExpired', 'offerKey is not the current offer')
      }
      const answer = offer.choices.find(({ type }) => type === input.choiceType)
      if (!answer || answer.type === 'test') {
        throw new AppError('invalidInput', `choiceType "${input.choiceType}" is not offered`)
      }
      await appendChoice(work.transaction, decideAnswer(offer, answer), work.now)
    }),

  /** A session in progress keeps its sets. */
  setFittedSets: transactionProcedure
    .input(z.object({ isFitted: z.boolean() }))
    .mutation(async ({ ctx: { work }, input: { isFitted } }) => {
      if ((await loadPlan(work)).isFitted === isFitted) return
      await appendChoice(work.transaction, { type: 'fit', isFitted }, work.now)
    }),

  rateEffort: transactionProcedure
    .input(z.object({ sessionId: idSchema, effort: z.enum(EFFORTS) }))
    .mutation(async ({ ctx: { work }, input: { sessionId, effort } }) => {
      const session = await loadSession(work, sessionId)
      if (!session.passed || session.sizing !== 'fitted') {
        throw new AppError('invalidInput', 'sessionId is not a passed session with fitted sets')
      }
      await updateSession(work.transaction, session, { ...session, effort })
    }),

  resetPlan: transactionProcedure.mutation(async ({ ctx: { work } }) => {
    await commitActiveSessionCommand(work, { type: 'quit' })
    await appendChoice(work.transaction, { type: 'reset' }, work.now)
  }),
})
