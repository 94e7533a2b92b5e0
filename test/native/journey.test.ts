import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { activity } from './modules/activity'
import { audioOutput } from './modules/audio'
import { crashlytics, linkFirebase } from './modules/firebase'
import { getHealthReps } from './modules/health'
import { notifications } from './modules/notifications'
import {
  collectDatabaseWrappers,
  findFilesContaining,
  getOpenConnectionCount,
  queryDatabase,
  zeroDatabaseHeader,
} from './modules/sqlite'
import { systemSurfaces } from './modules/widgets'
import {
  advanceTime,
  expectHeading,
  expectRepCount,
  expectText,
  mountApp,
  openTab,
  pressButton,
  startProcess,
  tapReps,
  unmountApp,
} from './support/app-driver'

const DAY_ONE_SETS = [12, 14, 10, 10, 14]

linkFirebase()
startProcess()

const consoleError = jest.spyOn(console, 'error')

const getLiveActivityCount = () =>
  (Platform.OS === 'ios' ? systemSurfaces.liveActivities : notifications.delivered).size

const getStoredReps = () =>
  queryDatabase('select total_reps from sessions order by started_at').map(row => row.total_reps)

// The tests are the steps of one journey. They share the process and its database, and each mounts the app again.
beforeEach(() => mountApp())

afterEach(async () => {
  await unmountApp()
  expect([...crashlytics.fatalErrors, ...crashlytics.nonFatalErrors].map(({ message }) => message)).toEqual([])
  expect(consoleError.mock.calls.splice(0)).toEqual([])
})

test('a new install that taps 25 reps in the test starts in column 2', async () => {
  expect(activity.isSplashVisible).toBe(false)
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) await pressButton('Next')
  await pressButton('Start test')
  await tapReps(25)
  await pressButton('Finish test')
  expectHeading('You start in column 2')
  await pressButton('Done')
  expectHeading('Week 1 · Day 1')
})

test('Week 1 Day 1 runs to its summary, and then releases every device resource', async () => {
  await pressButton('Start')
  for (const [setIndex, reps] of DAY_ONE_SETS.entries()) {
    if (setIndex > 0) {
      expect([...notifications.pending]).toContainEqual(expect.stringContaining('rest'))
      await pressButton('Skip')
    }
    expectHeading(`Set ${setIndex + 1} of 5`)
    await tapReps(reps)
    expectRepCount(reps)
    expect([activity.isScreenKeptOn, getLiveActivityCount()]).toEqual([true, 1])
    await pressButton('Finish set')
  }
  expectHeading('Passed')
  await pressButton('No reminder')
  await pressButton('Turn on sync')
  await advanceTime(10_000)

  expect(getStoredReps()).toEqual([25, 60])
  expect(getHealthReps()).toEqual([60])
  expect(systemSurfaces.widgetLabels.get('TodayWidget')).toContain('Today is done')
  expect(audioOutput.utterances).toContain('7')
  expect(audioOutput.playCount).toBeGreaterThan(0)
  expect(audioOutput.players.size).toBe(0)
  expect([activity.isScreenKeptOn, getLiveActivityCount(), notifications.pending.size]).toEqual([false, 0, 0])
})

test('every tab opens', async () => {
  for (const name of ['Plan', 'Progress', 'History', 'Settings', 'Today']) {
    await openTab(name)
    expectHeading(name)
  }
  expectText('Done — next session tomorrow')
})

test('a corrected session stays one workout in the health store', async () => {
  await openTab('History')
  await pressButton(/Week 1 · Day 1/)
  await pressButton(/^Set 5.*Correct$/)
  await pressButton('One rep more')
  await pressButton('Save')
  expect(getHealthReps()).toEqual([61])
})

test('a workout that is unmounted and mounted again still saves a rep, with the screen kept on', async () => {
  jest.setSystemTime(Date.now() + 25 * 3_600_000)
  await advanceTime(4000)
  await pressButton('Start')
  await tapReps(3)
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false)

  await unmountApp()
  await mountApp()
  expect(getOpenConnectionCount()).toBe(1)
  collectDatabaseWrappers()

  await pressButton('Resume')
  await tapReps(1)
  expectRepCount(4)
  expect(getStoredReps()).toEqual([25, 61, 4])
  expect(audioOutput.utterances.at(-1)).toBe('4')
  expect([activity.isScreenKeptOn, getLiveActivityCount()]).toEqual([true, 1])
})

test('a file with a zeroed header is set aside, and the automatic copy replaces it', async () => {
  const [{ id: sessionId }] = queryDatabase('select id from sessions order by started_at')
  zeroDatabaseHeader()
  await openTab('History')
  await pressButton('Use this copy')
  await pressButton('Restore')
  expectHeading('Week 1 · Day 2')
  expect(getStoredReps()).toEqual([25, 61])
  expect(findFilesContaining(sessionId)).toContainEqual(expect.stringMatching(/^upfold-damaged-\d+\.db$/))
  expect(getOpenConnectionCount()).toBe(1)
  expect(crashlytics.nonFatalErrors.splice(0)).not.toEqual([])
})

test('Delete all data leaves no session in any database file, and returns to onboarding', async () => {
  const [{ id: sessionId }] = queryDatabase('select id from sessions')
  expect(findFilesContaining(sessionId)).toContain('upfold.db')
  await openTab('Settings')
  await pressButton('Delete all data')
  await pressButton('Delete all data')
  expectText('Next')
  expect(findFilesContaining(sessionId)).toEqual([])
  expect([getOpenConnectionCount(), getLiveActivityCount()]).toEqual([1, 0])
})
