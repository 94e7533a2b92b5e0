import { tapSets } from '../app-driver'
import { defineState, enter, passCards, press, tap, type ScreenState, type Step } from './state-steps'

/** Counts one rep in each set and then corrects it, which is faster than a tap for every rep. */
const finishWorkout = (setReps: number[]): Step[] => [
  page =>
    tapSets(
      page,
      setReps.map(() => 1)
    ),
  ...setReps.flatMap((reps, index) => [press(new RegExp(`^Set ${index + 1}, `)), enter(reps)]),
]

export const SUMMARY_STATES: Record<string, ScreenState> = {
  summary: defineState('last-set', 'When will you train?', tap(3), press('Finish set')),
  'summary-health': defineState('last-set', 'Turn on sync', press('Finish set'), press('No reminder')),
  'summary-milestone': defineState(
    'week-3',
    'Milestone reached',
    press('Start'),
    ...finishWorkout([19, 22, 16, 16, 75])
  ),
  'summary-extra-set': defineState(
    'test-4',
    'your old record',
    press('Extra set'),
    press('Start extra set'),
    tap(5),
    press('Finish set')
  ),
  'summary-first-offer': defineState('fresh', 'Build up to it', passCards(3), press('Type my result'), enter(4)),
  'summary-failed': defineState('last-set', 'Not passed', press('Undo'), press('Finish set')),
}
