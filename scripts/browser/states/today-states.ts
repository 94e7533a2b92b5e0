import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { advanceClock, defineState, pressButton, selectOption, type ScreenState } from './state-steps'

export const TODAY_STATES: Record<string, ScreenState> = {
  'today-ready': defineState('week-3', 'Week 3 · Day 2'),
  'today-camera': defineState('ready', 'two metres', pressButton(/^Counting mode/), selectOption('Camera')),
  'today-resume': defineState('resume', 'set 3, rep 7'),
  'today-resting': defineState(
    'resume',
    'Under way',
    pressButton('Resume'),
    pressButton('Finish set'),
    // The live activity follows the database, so it shows when the rest is stored.
    page => page.waitForFunction(() => window.upfoldDev.services.liveActivity.getActivity()?.rest),
    page => page.goto('/')
  ),
  'today-gain': defineState('beginner-week-12', 'since your first test'),
  'today-pro': defineState('beginner-with-pro', 'since your first test'),
  'today-lost-streak': defineState('week-3', 'Your longest streak', advanceClock(5 * millisecondsInDay)),
  'today-trial-used': defineState('trial-used', 'always free'),
  'today-done': defineState('done', 'next session tomorrow'),
  'today-rest-day': defineState('rest-day', 'Rest day'),
  'today-retest': defineState('two-failures', 'Time for a retest?'),
  'today-lighter-sets': defineState('three-failures', 'Make this day fit you'),
  'today-week-ended': defineState('week-ended', 'Week 1 done'),
  'today-ahead': defineState('test-120', 'ahead of the plan'),
  'today-last-day': defineState('last-day', 'More to build'),
  'today-absence': defineState('long-absence', 'Welcome back'),
  'today-streak-deadline': defineState('week-3', 'Just enough time', advanceClock(40 * millisecondsInHour)),
  'today-complete': defineState('plan-complete', 'Plan complete'),
  'today-maintenance': defineState('plan-complete', 'Today’s sets', pressButton('Start maintenance')),
  'today-after-break': defineState('beginner-week-12', 'lighter after the break', advanceClock(12 * millisecondsInDay)),
  'extra-set-dialog': defineState('rest-day', 'Start extra set', pressButton('Extra set')),
  'extra-set-during-workout': defineState('resume', 'End it and start', pressButton('Extra set')),
}
