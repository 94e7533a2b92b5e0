import { describe, expect, it, vi } from 'vitest'

import { createSitUpSegments } from '@/dev/synthetic-motion'

import { HANDS_FREE_MODES, startWorkout, TARGET_REPS } from './workout-harness'

describe.each(HANDS_FREE_MODES)('%s mode', countMode => {
  it.each(['plan', 'initialTest', 'extraSet'] as const)(
    'prompts with the count at 15 s and ends the set at 30 s, for the request %s',
    async request => {
      const workout = await startWorkout({ request, countMode })
      await workout.performReps(7)
      await workout.waitMs(13_500)
      expect(workout.sounds).not.toContain('warning')
      await workout.waitMs(1700)
      expect(workout.speech.at(-1)).toMatch(/^You’re at 7\./)
      await workout.waitMs(13_300)
      expect(workout.getSession()).toMatchObject({ status: 'inProgress', rest: null })
      await workout.waitMs(1800)
      expect(workout.speech.at(-1)).toContain('7 reps.')
      expect((await workout.getStoredReps())[0]).toBe(7)
    }
  )

  it('restarts the auto-finish timeout on a rep', async () => {
    const workout = await startWorkout({ countMode })
    await workout.performReps(3)
    await workout.waitMs(25_000)
    await workout.performReps(1)
    await workout.waitMs(25_000)
    expect([workout.getRepCount(), workout.getSession().rest]).toEqual([4, null])
  })

  it('pauses after three prompts with no rep, releases its sensor and timers, and resumes', async () => {
    const workout = await startWorkout({ countMode })
    workout.speech.length = 0
    for (let promptCount = 1; promptCount <= 4; promptCount += 1) {
      await workout.waitMs(15_200)
      expect(workout.speech).toHaveLength(promptCount)
    }
    expect(workout.speech.at(-1)).toMatch(/^Pausing/)
    await workout.waitMs(10_000)
    expect([workout.isSensorActive(), vi.getTimerCount()]).toEqual([false, 0])

    workout.sendEvent({ type: countMode === 'motion' ? 'TouchUnlocked' : 'CounterTouched' })
    await workout.waitForSilence()
    await workout.performReps(1)
    expect(workout.getRepCount()).toBe(1)
  })

  it('says the count of a resumed max set, and ends it with no further rep', async () => {
    const workout = await startWorkout({ countMode, setReps: TARGET_REPS })
    expect(workout.speech[0]).toContain('You’re at 14.')
    await workout.waitMs(10_500)
    expect(workout.getExitReason()).toBe('completed')
  })

  it('keeps a set that is reopened at its target open until the next rep', async () => {
    const workout = await startWorkout({ countMode, setReps: [11] })
    await workout.performReps(1)
    await workout.waitMs(2000)
    workout.sendEvent({ type: 'TouchUnlocked' })
    workout.sendEvent({ type: 'DialogOpened', dialog: { type: 'changeSet', setIndex: 0 } })
    workout.sendEvent({ type: 'ReopenPressed' })
    await workout.waitMs(12_000)
    await workout.performReps(1)
    await workout.waitMs(1000)
    expect(await workout.getStoredReps()).toEqual([13, 0, 0, 0, 0])
  })

  it('holds no sensor, timer, wake lock or audio once the screen closes', async () => {
    const workout = await startWorkout({ countMode })
    await workout.performReps(1)
    workout.closeScreen()
    await workout.waitMs(10_000)
    expect([workout.isSensorActive(), vi.getTimerCount(), workout.status.heldResourceCount]).toEqual([false, 0, 0])
  })
})

describe('a max set during a source fault or a dialog', () => {
  it('speaks the problem after 10 s with no body, and the count when tracking resumes', async () => {
    const workout = await startWorkout({ countMode: 'camera', setReps: TARGET_REPS })
    workout.setBodyVisible(false)
    await workout.waitMs(10_200)
    expect(workout.speech.at(-1)).toMatch(/^The camera can’t see you\./)
    await workout.waitMs(20_000)
    workout.setBodyVisible(true)
    await workout.waitMs(3000)
    expect(workout.speech.at(-1)).toBe('You’re in view. You’re at 14.')
  })

  it.each([
    ['tooDark', 'Turn on a light.'],
    ['tooClose', 'Move the phone further away.'],
    ['tooFar', 'Move the phone closer.'],
    ['otherPerson', 'Keep other people out of the picture.'],
    ['lowFrameRate', 'Go a little slower.'],
    ['endOnView', 'Move the phone to your side.'],
    ['movementNotCounted', 'Lie all the way back, then sit up higher.'],
  ] as const)('says the advice for the camera hint %s at once', async (cameraHint, expectedAdvice) => {
    const workout = await startWorkout({ countMode: 'camera', setReps: TARGET_REPS })
    workout.sendEvent({ type: 'SourceReported', status: { cameraHint } })
    expect(workout.getState().problem).toBe(cameraHint)
    expect([workout.sounds.at(-1), workout.speech.at(-1)]).toEqual(['warning', expect.stringContaining(expectedAdvice)])
  })

  it('pauses instead of ending while the recognizer is not listening', async () => {
    const workout = await startWorkout({ countMode: 'voice', setReps: TARGET_REPS })
    workout.recognizer.setListening(false)
    await workout.waitMs(60_000)
    expect(workout.speech.filter(text => text.startsWith('The microphone isn’t listening.'))).toHaveLength(3)
    expect(workout.getState()).toMatchObject({ isPaused: true, session: { status: 'inProgress' } })
  })

  it('stays open while numbers are rejected, and says the count', async () => {
    const workout = await startWorkout({ countMode: 'voice', setReps: TARGET_REPS })
    await workout.sayPhrases('ninety', 'thirty', 'seventy', 'thirty', 'ninety', 'seventy')
    expect(workout.getSession().status).toBe('inProgress')
    expect(workout.speech.at(-1)).toBe('You’re at 14.')
  })

  it('stays open while movement is rejected, and speaks the problem', async () => {
    const workout = await startWorkout({ countMode: 'motion', setReps: TARGET_REPS })
    await workout.performReps(3)
    const halfReps = [25, 34, 25, 34, 25, 34].flatMap(amplitudeDegrees =>
      createSitUpSegments(1, { amplitudeDegrees, movementMs: 600, bottomPauseMs: 1800 })
    )
    await workout.movePhone(halfReps)
    expect([workout.getRepCount(), workout.getSession().status]).toEqual([17, 'inProgress'])
    expect(workout.speech.at(-1)).toMatch(/^Those aren’t counting\./)
  })

  it('does not end while a dialog is open', async () => {
    const workout = await startWorkout({ countMode: 'voice', setReps: TARGET_REPS })
    workout.sendEvent({ type: 'BackPressed' })
    await workout.waitMs(40_000)
    expect(workout.getSession().status).toBe('inProgress')
  })
})
