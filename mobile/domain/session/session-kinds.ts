export const TEST_KINDS = ['initialTest', 'weekEndTest', 'retest'] as const
export const SESSION_KINDS = ['day', 'maintenance', ...TEST_KINDS, 'extraSet', 'added', 'imported'] as const
export const SESSION_TYPES = ['plan', 'test', 'extra', 'logged'] as const

export type TestKind = (typeof TEST_KINDS)[number]
export type SessionKind = (typeof SESSION_KINDS)[number]

type KindRules = {
  /** Stored with the session, so that SQL can select the kinds that share their rules. */
  type: (typeof SESSION_TYPES)[number]
  /** `assigned`: the plan's targets. `open`: one set with no target. `entered`: any number of sets, never counted live. */
  setFormat: 'assigned' | 'open' | 'entered'
  /** It is passed or failed, starts the cooldown, counts for the streak and uses a free workout. */
  isPlanWorkout: boolean
  /** It is one of the 24 days of a column, and a pass moves on to the next. */
  isPlanDay: boolean
  /** Its result can lower the plan and bring an offer, and 0 is a valid result. */
  isTest: boolean
  /** `place` sets the column. `adjust` moves one column, or fitted sets a few reps. `refit` has no such limit. */
  testEffect: 'place' | 'adjust' | 'refit' | null
  /** Its sets count for the best set, the best-set badges and the goal. */
  countsForBestSet: boolean
  syncsToHealth: boolean
  /** The `session_type` cell of the CSV export. */
  csvType: string
}

const PLAN_RULES = {
  type: 'plan',
  setFormat: 'assigned',
  isPlanWorkout: true,
  isPlanDay: false,
  isTest: false,
  testEffect: null,
  countsForBestSet: true,
  syncsToHealth: true,
} as const

const TEST_RULES = { ...PLAN_RULES, type: 'test', setFormat: 'open', isPlanWorkout: false, isTest: true } as const

const LOGGED_RULES = {
  type: 'logged',
  setFormat: 'entered',
  isPlanWorkout: false,
  isPlanDay: false,
  isTest: false,
  testEffect: null,
  countsForBestSet: false,
  syncsToHealth: false,
} as const

const RULES_BY_KIND: Record<SessionKind, KindRules> = {
  day: { ...PLAN_RULES, isPlanDay: true, csvType: 'plan' },
  maintenance: { ...PLAN_RULES, csvType: 'maintenance' },
  initialTest: { ...TEST_RULES, testEffect: 'place', csvType: 'test' },
  weekEndTest: { ...TEST_RULES, testEffect: 'adjust', csvType: 'test' },
  retest: { ...TEST_RULES, testEffect: 'refit', csvType: 'test' },
  extraSet: { ...TEST_RULES, type: 'extra', isTest: false, csvType: 'extra' },
  added: { ...LOGGED_RULES, csvType: 'added' },
  imported: { ...LOGGED_RULES, csvType: 'imported' },
}

/** What a session of this `kind` is, and what it counts for. Every kind counts for totals, charts and the level. */
export const getKindRules = ({ kind }: { kind: SessionKind }): KindRules => RULES_BY_KIND[kind]
