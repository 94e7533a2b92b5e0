import { z } from 'zod/v3'

import { listPassedPositions } from '@/mobile/db/session.dao'
import { AppError } from '@/mobile/domain/app-error'
import { decideAnswerEvents } from '@/mobile/domain/recommendation/offer'
import { recommendOffer } from '@/mobile/domain/recommendation/recommend-offer'

import { createRouter, transactionProcedure } from '../trpc'
import { commitPlanEvents } from '../use-cases/commit-plan-events'
import { commitActiveSessionCommand } from '../use-cases/commit-session-command'
import { loadProfile, loadRecommendationContext } from '../use-cases/loaders'

export const planRouter = createRouter({
  getPlan: transactionProcedure.query(async ({ ctx: { work } }) => ({
    plan: (await loadProfile(work)).plan,
    passedPositions: await listPassedPositions(work.transaction),
  })),

  answerOffer: transactionProcedure
    .input(z.object({ offerKey: z.string(), choiceType: z.enum(['move', 'maintain', 'keep']) }))
    .mutation(async ({ ctx: { work }, input }) => {
      if (await commitActiveSessionCommand(work, { type: 'checkDeadlines' })) {
        throw new AppError('sessionInProgress', 'an offer cannot be answered during a session')
      }
      const profile = await loadProfile(work)
      const offer = recommendOffer(await loadRecommendationContext(work, profile))
      if (offer?.key !== input.offerKey) {
        if (profile.plan.answeredOfferKeys.includes(input.offerKey)) return
        throw new AppError('offerExpired', 'offerKey is not the current offer')
      }
      const choice = offer.choices.find(({ type }) => type === input.choiceType)
      if (!choice) throw new AppError('invalidInput', `choiceType "${input.choiceType}" is not offered`)
      await commitPlanEvents(work, profile, decideAnswerEvents(offer, choice, work.generateUuid()))
    }),

  resetPlan: transactionProcedure.mutation(async ({ ctx: { work } }) => {
    await commitActiveSessionCommand(work, { type: 'quit' })
    const payload = { positionId: work.generateUuid() }
    await commitPlanEvents(work, await loadProfile(work), [{ type: 'PlanReset', payload }])
  }),
})
