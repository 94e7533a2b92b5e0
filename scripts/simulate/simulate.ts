import { parseArgs } from 'node:util'

import { ACCEPTED_TARGETS, computeMetrics, listMissedTargets, SLOWING_TARGETS } from './metrics'
import { createPopulation, createSlowingPopulation, SIMULATED_WEEK_COUNT } from './population'
import { createReportTable } from './report'
import { simulateTrainee } from './simulate-trainee'

const parseSeed = (): number => {
  const { seed } = parseArgs({ options: { seed: { type: 'string', default: '1' } } }).values
  if (!/^\d{1,9}$/.test(seed)) throw new Error(`--seed must be an integer from 0 to 999999999, received "${seed}"`)
  return Number(seed)
}

const seed = parseSeed()
const trainees = createPopulation(seed)
const declined = trainees.map(trainee => simulateTrainee(trainee, 'declined'))
const accepted = trainees.map(trainee => simulateTrainee(trainee, 'accepted'))
const slowing = createSlowingPopulation(seed).map(trainee => simulateTrainee(trainee, 'accepted'))
const summary = {
  declined: computeMetrics(declined),
  accepted: computeMetrics(accepted),
  slowing: computeMetrics(slowing),
}
const missedTargets = [
  ...listMissedTargets(summary.accepted, ACCEPTED_TARGETS).map(message => `accepted.${message}`),
  ...listMissedTargets(summary.slowing, SLOWING_TARGETS).map(message => `slowing.${message}`),
]

console.log(`Seed ${seed}: ${trainees.length} model trainees, up to ${SIMULATED_WEEK_COUNT} weeks each.`)
console.log('This is a simulation, not evidence about people.')
console.table(createReportTable({ declined, accepted, slowing }))
for (const message of missedTargets) console.error(`Target missed: ${message}`)
console.log(JSON.stringify(summary))
process.exitCode = missedTargets.length > 0 ? 1 : 0
