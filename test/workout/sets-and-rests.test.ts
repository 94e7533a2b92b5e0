import { describe, expect, it, vi } from 'vitest'

import { selectIsTouchLocked } from '@/mobile/workout/workout-state'

import { HANDS_FREE_MODES, startWorkout } from './workout-harness'

it('counts taps at 0, 300 and 600 ms as 2, and undoes down to 0', async () => {
  const workout = await startWorkout()
  for (let index = 0; index < 3; index += 1) {
    workout.touchCounter()
    await workout.waitMs(300)
  }
  expect(await workout.getStoredReps()).toEqual([2, 0, 0, 0, 0])
  for (let index = 0; index < 3; index += 1) workout.pressUndo()
  expect(workout.getRepCount()).toBe(0)
})

it('announces the set, and speaks each rep', async () => {
  const workout = await startWorkout()
  await workout.performReps(2)
  await workout.waitMs(100)
  expect(workout.speech).toEqual(['Set 1 of 5: 12 reps.', '1', '2'])
  expect(workout.duckedSpeech).toEqual(['Set 1 of 5: 12 reps.'])
  expect(workout.sounds).toEqual([])
})

it('plays the rep sound instead of speaking when speechEnabled is false', async () => {
  const workout = await startWorkout({ settings: { speechEnabled: false } })
  await workout.performReps(2)
  await workout.waitMs(100)
  expect(workout.speech).toEqual([])
  expect(workout.sounds).toEqual(['rep', 'rep'])
})

it('never ends a set by itself in tap mode', async () => {
  const workout = await startWorkout({ setReps: [11] })
  await workout.performReps(1)
  await workout.waitMs(120_000)
  expect(workout.getSession()).toMatchObject({ currentSetIndex: 0, rest: null })
  expect(workout.sounds).toEqual(['targetReached'])
})

it('counts a rest down and plays restEnded once at its end', async () => {
  const workout = await startWorkout({ setReps: [12] })
  workout.pressFinish()
  await workout.waitMs(60_100)
  expect(workout.speech.slice(1)).toEqual(['12 reps. Rest.', '10 seconds. Set 2 of 5: 14 reps.', '3', '2', '1', 'Go!'])
  expect(workout.sounds).toEqual(['restEnded'])
})

it('plays no sound for a rest that ended in the background', async () => {
  const workout = await startWorkout({ setReps: [12] })
  workout.pressFinish()
  workout.setForeground(false)
  await workout.waitMs(90_000)
  workout.setForeground(true)
  await workout.waitMs(1000)
  expect(workout.speech.at(-1)).toBe('Set 2 of 5: 14 reps.')
  expect(workout.sounds).toEqual([])
})

describe.each(HANDS_FREE_MODES)('%s mode', countMode => {
  it('ends a set at its target', async () => {
    const workout = await startWorkout({ countMode, setReps: [10] })
    await workout.performReps(2)
    await workout.waitMs(1000)
    expect(workout.getSession().rest).not.toBeNull()
    expect(await workout.getStoredReps()).toEqual([12, 0, 0, 0, 0])
  })

  it('warns in the max set, lets a rep cancel its end, and ends it after 10 s', async () => {
    const workout = await startWorkout({ countMode, setReps: [12, 14, 10, 10, 13] })
    await workout.performReps(1)
    await workout.waitMs(4500)
    await workout.performReps(1)
    expect(workout.sounds).toContain('warning')
    await workout.waitMs(8500)
    expect(workout.getSession().status).toBe('inProgress')
    await workout.waitMs(1800)
    expect(workout.getExitReason()).toBe('completed')
    expect(await workout.getStoredReps()).toEqual([12, 14, 10, 10, 15])
    expect(workout.isSensorActive()).toBe(false)
  })

  it('releases its sensor in the background', async () => {
    const workout = await startWorkout({ countMode })
    workout.setForeground(false)
    expect(workout.isSensorActive()).toBe(false)
    workout.setForeground(true)
    await workout.waitMs(5000)
    expect(workout.isSensorActive()).toBe(true)
  })

  it('continues from the count on screen after an undo', async () => {
    const workout = await startWorkout({ countMode })
    await workout.performReps(3)
    workout.pressUndo()
    workout.pressUndo()
    await workout.performReps(1)
    expect(workout.getRepCount()).toBe(2)
  })
})

it('does not end a set on a partial result that is then revised', async () => {
  const workout = await startWorkout({ countMode: 'voice', setReps: [12, 14, 9] })
  workout.recognizer.emitTranscript('ten', false)
  await workout.waitMs(1500)
  workout.recognizer.emitTranscript('tennis is on tonight')
  await workout.waitMs(5000)
  expect(await workout.getStoredReps()).toEqual([12, 14, 9, 0, 0])
  workout.recognizer.emitTranscript('ten', false)
  await workout.waitMs(2100)
  expect(workout.getSession().currentSetIndex).toBe(3)
})

it('keeps the max set open while the trainee is out of view', async () => {
  const workout = await startWorkout({ countMode: 'camera', setReps: [12, 14, 10, 10, 13] })
  await workout.performReps(1)
  workout.setBodyVisible(false)
  await workout.waitMs(20_000)
  expect(workout.speech.at(-1)).toContain('The camera can’t see you.')
  expect(workout.getSession().status).toBe('inProgress')
})

it('falls back to tap and keeps the count when the source fails', async () => {
  const workout = await startWorkout({ countMode: 'voice', setReps: [5] })
  workout.recognizer.setFailure('microphoneInterrupted')
  expect(workout.getCountMode()).toBe('tap')
  await workout.performReps(1)
  expect(workout.getRepCount()).toBe(6)
  expect(workout.sounds).toContain('warning')
})

it.each([
  { intervalMs: 399, expectedCount: 1 },
  { intervalMs: 400, expectedCount: 2 },
])('counts two taps $intervalMs ms apart as $expectedCount', async ({ intervalMs, expectedCount }) => {
  const workout = await startWorkout()
  workout.touchCounter()
  await vi.advanceTimersByTimeAsync(intervalMs)
  workout.touchCounter()
  expect(workout.getRepCount()).toBe(expectedCount)
})

it('stops counting at 300', async () => {
  const workout = await startWorkout({ request: 'retest', setReps: [299] })
  await workout.performReps(2)
  expect(workout.getRepCount()).toBe(300)
})

it('keeps a mode chosen in a rest across a restart', async () => {
  const workout = await startWorkout({ setReps: [12] })
  workout.pressFinish()
  workout.sendEvent({ type: 'CountModeChosen', countMode: 'motion' })
  expect((await workout.restartApp()).getCountMode()).toBe('motion')
})

it('opens a dialog before the last set of a plan day ends at 0 reps, and closes it on a rep', async () => {
  const workout = await startWorkout({ countMode: 'camera', setReps: [12, 14, 10, 10, 0] })
  workout.pressFinish()
  expect(workout.getState().dialog).toEqual({ type: 'emptyFinish' })
  await workout.performReps(1)
  expect(workout.getState().dialog).toBeNull()
  workout.pressUndo()
  workout.pressFinish()
  expect(workout.getSession().status).toBe('inProgress')
  workout.pressFinish()
  expect(workout.getSession()).toMatchObject({ status: 'completed', passed: false })
})

describe('a touch in camera mode', () => {
  it.each([
    { name: 'the trainee is in view', isBodyVisible: true, delayMs: 1000 },
    { name: 'the hint appears', isBodyVisible: false, delayMs: 10_000 },
  ])('counts only once $name', async ({ isBodyVisible, delayMs }) => {
    const workout = await startWorkout({ countMode: 'camera', isBodyVisible: false })
    workout.touchCounter()
    expect(workout.getRepCount()).toBe(0)
    workout.setBodyVisible(isBodyVisible)
    await workout.waitMs(delayMs)
    workout.touchCounter()
    expect(workout.getRepCount()).toBe(1)
  })
})

describe('the touch lock', () => {
  it('ignores the counter and the back gesture, unlocks with a cue, and locks again after 6 s or a rep', async () => {
    const workout = await startWorkout({ countMode: 'motion' })
    workout.touchCounter()
    workout.sendEvent({ type: 'BackPressed' })
    expect([workout.getRepCount(), workout.getState().dialog]).toEqual([0, null])
    for (const restoreLock of [() => workout.waitMs(6100), () => workout.performReps(1)]) {
      workout.sendEvent({ type: 'TouchUnlocked' })
      expect([workout.sounds.at(-1), workout.haptics.at(-1)]).toEqual(['unlock', 'unlock'])
      expect(selectIsTouchLocked(workout.getState())).toBe(false)
      await restoreLock()
      expect(selectIsTouchLocked(workout.getState())).toBe(true)
    }
  })

  it('has no timeout for a screen reader', async () => {
    const workout = await startWorkout({ countMode: 'motion' })
    workout.status.isScreenReaderEnabled = true
    workout.sendEvent({ type: 'TouchUnlocked' })
    await workout.waitMs(20_000)
    expect(selectIsTouchLocked(workout.getState())).toBe(false)
  })
})
