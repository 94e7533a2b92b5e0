import {
  defineState,
  enterReps,
  openSettings,
  passIntroCards,
  pressButton,
  selectOption,
  tapReps,
  tapSets,
  type ScreenState,
  type Step,
} from './state-steps'

/** Counts one rep in each set and then corrects it, which is faster than a tap for every rep. */
const finishWorkout = (setReps: number[]): Step[] => [
  tapSets(setReps.map(() => 1)),
  ...setReps.flatMap((reps, index) => [pressButton(new RegExp(`^Set ${index + 1}, `)), enterReps(reps)]),
]

export const SUMMARY_STATES: Record<string, ScreenState> = {
  summary: defineState('last-set', 'When will you train?', tapReps(3), pressButton('Finish set')),
  'summary-health': defineState('last-set', 'Turn on sync', pressButton('Finish set'), pressButton('No reminder')),
  'summary-milestone': defineState(
    'week-3',
    'Milestone reached',
    pressButton('Start'),
    ...finishWorkout([19, 22, 16, 16, 75])
  ),
  'summary-extra-set': defineState(
    'test-4',
    'your old record',
    pressButton('Extra set'),
    pressButton('Start extra set'),
    tapReps(5),
    pressButton('Finish set')
  ),
  'summary-first-offer': defineState(
    'fresh',
    'Build up to it',
    passIntroCards(3),
    pressButton('Type my result'),
    enterReps(4)
  ),
  'summary-failed': defineState('last-set', 'Not passed', pressButton('Undo'), pressButton('Finish set')),
  'summary-other-column': defineState(
    'ready',
    'Other sets fit',
    openSettings,
    pressButton('Retake test'),
    pressButton('Type my result'),
    enterReps(20)
  ),
  'summary-effort': defineState(
    'fitted-last-set',
    'How did that feel?',
    pressButton('Finish set'),
    pressButton('No reminder'),
    selectOption('Too easy')
  ),
}
