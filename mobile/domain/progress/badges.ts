import { z } from 'zod/v3'

import { GOAL_REPS } from '../plan/plan'
import { idSchema, timeSchema } from '../schemas'

export type BadgeMetrics = { planSessionCount: number; totalReps: number; bestSetReps: number; streakWeeks: number }

/** A badge is earned when its metric reaches its threshold. The order is the display order. */
export const BADGE_RULES = [
  { code: 'firstSession', metric: 'planSessionCount', threshold: 1 },
  { code: 'total100', metric: 'totalReps', threshold: 100 },
  { code: 'total1000', metric: 'totalReps', threshold: 1000 },
  { code: 'streak4', metric: 'streakWeeks', threshold: 4 },
  { code: 'bestSet50', metric: 'bestSetReps', threshold: 50 },
  { code: 'bestSet100', metric: 'bestSetReps', threshold: 100 },
  { code: 'bestSet150', metric: 'bestSetReps', threshold: 150 },
  { code: 'goal200', metric: 'bestSetReps', threshold: GOAL_REPS },
] as const satisfies { code: string; metric: keyof BadgeMetrics; threshold: number }[]

export type BadgeCode = (typeof BADGE_RULES)[number]['code']

export const badgeAwardSchema = z.object({
  badgeCode: z.custom<BadgeCode>(value => BADGE_RULES.some(({ code }) => code === value)),
  earnedAt: timeSchema,
  /** Null once the session is deleted; the badge stays. */
  sessionId: idSchema.nullable(),
})

export type BadgeAward = z.infer<typeof badgeAwardSchema>

export const listQualifiedBadges = (metrics: BadgeMetrics): BadgeCode[] =>
  BADGE_RULES.filter(({ metric, threshold }) => metrics[metric] >= threshold).map(({ code }) => code)

/** The badges that a corrected count newly qualifies for, and those that rested on the earlier count. */
export const diffBadges = (before: BadgeMetrics, after: BadgeMetrics): { gained: BadgeCode[]; lost: BadgeCode[] } => {
  const [codesBefore, codesAfter] = [listQualifiedBadges(before), listQualifiedBadges(after)]
  return {
    gained: codesAfter.filter(code => !codesBefore.includes(code)),
    lost: codesBefore.filter(code => !codesAfter.includes(code)),
  }
}
