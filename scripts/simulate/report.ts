import { computeMetrics } from './metrics'
import { SIMULATED_WEEK_COUNT, TEST_RANGES, type Trainee } from './population'
import type { Outcome } from './simulate-trainee'

type Group = { label: string; includesTrainee: (trainee: Trainee) => boolean }
type Row = Record<string, number | string>

const GAIN_PERCENT_RANGES = [
  [5, 8],
  [8, 12],
  [12, 15],
] as const

const GROUPS: Group[] = [
  { label: 'all', includesTrainee: () => true },
  ...TEST_RANGES.map<Group>(([min, max]) => ({
    label: `test ${min}-${max}`,
    includesTrainee: ({ initialTestReps }) => initialTestReps >= min && initialTestReps <= max,
  })),
  ...GAIN_PERCENT_RANGES.map<Group>(([min, max]) => ({
    label: `gain ${min}-${max}%`,
    includesTrainee: ({ weeklyGain }) => weeklyGain * 100 >= min && weeklyGain * 100 < max,
  })),
]

const toPercent = (fraction: number): number => Number((fraction * 100).toFixed(1))

const createRow = (outcomes: readonly Outcome[]): Row => {
  const metrics = computeMetrics(outcomes)
  return {
    trainees: outcomes.length,
    'failed %': toPercent(metrics.failedSessionRate),
    'p95 run': metrics.p95FailureRunLength,
    blocked: metrics.blockedTraineeCount,
    'max infeasible run': metrics.maxInfeasibleRunLength,
    'reached 200 %': toPercent(metrics.goalRate),
    'median weeks': Number.isFinite(metrics.medianWeeksToGoal) ? metrics.medianWeeksToGoal : `>${SIMULATED_WEEK_COUNT}`,
    'exertion %': toPercent(metrics.meanPeakExertion),
    'tests/session': Number(metrics.testsPerSession.toFixed(2)),
    'plan offers/session': Number(metrics.planOffersPerSession.toFixed(3)),
    'forecast %': toPercent(metrics.forecastRate),
    'error %': toPercent(metrics.forecastMedianError),
    'coverage %': toPercent(metrics.forecastCoverage),
  }
}

/** One row per group and run, in the format of `console.table`. */
export const createReportTable = (outcomesByRun: Record<string, Outcome[]>): Record<string, Row> =>
  Object.fromEntries(
    GROUPS.flatMap(({ label, includesTrainee }) =>
      Object.entries(outcomesByRun).map(([runName, outcomes]) => [
        `${label}, ${runName}`,
        createRow(outcomes.filter(({ trainee }) => includesTrainee(trainee))),
      ])
    )
  )
