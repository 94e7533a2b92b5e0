import { tapSets } from '../app-driver'
import { clickButton, defineState, passCards, tapCounter, typeReps, type ScreenState, type Step } from './state-steps'

/** Counts one rep in each set and then corrects it, which is faster than a tap for every rep. */
const finishWorkout = (setReps: number[]): Step[] => [
  page =>
    tapSets(
      page,
      setReps.map(() => 1)
    ),
  ...setReps.flatMap((reps, index) => [clickButton(new RegExp(`^Set ${index + 1}, `)), typeReps(reps)]),
]

export const SUMMARY_STATES: Record<string, ScreenState> = {
  summary: defineState('last-set', 'When will you train?', tapCounter(3), clickButton('Finish set')),
  'summary-health': defineState('last-set', 'Turn on sync', clickButton('Finish set'), clickButton('No reminder')),
  'summary-milestone': defineState(
    'week-3',
    'Milestone reached',
    clickButton('Start'),
    ...finishWorkout([19, 22, 16, 16, 75])
  ),
  'summary-extra-set': defineState(
    'test-4',
    'your old record',
    clickButton('Extra set'),
    clickButton('Start extra set'),
    tapCounter(5),
    clickButton('Finish set')
  ),
  'summary-first-offer': defineState(
    'fresh',
    'Build up to it',
    passCards(3),
    clickButton('Type my result'),
    typeReps(4)
  ),
  'summary-failed': defineState('last-set', 'Not passed', clickButton('Undo'), clickButton('Finish set')),
}
