import { expect, it, vi } from 'vitest'

import type { ApiClient } from '@/mobile/api/open-api'
import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { DEFAULT_SETTINGS } from '@/mobile/domain/settings/settings'
import { createCheckState, reduceCountingCheck, selectSuggestedMode } from '@/mobile/workout/reduce-counting-check'
import { createRuntime } from '@/mobile/workout/runtime/runtime'

import { createFakeDevices, installFakeTimers } from './fake-devices'
import { HANDS_FREE_MODES } from './workout-harness'

const startCheck = (mode: HandsFreeMode, failedModes: HandsFreeMode[] = [], settings = DEFAULT_SETTINGS) => {
  installFakeTimers()
  const devices = createFakeDevices(frame => runtime.processFrame(frame))
  const initialState = createCheckState({ mode, failedModes, settings })
  const runtime = createRuntime(reduceCountingCheck, initialState, {
    services: devices.services,
    client: {} as ApiClient,
  })
  runtime.sendEvent({ type: 'VisibilityChanged', visibility: 'foreground' })
  return { ...devices, getState: runtime.store.getState }
}

it.each(HANDS_FREE_MODES)('speaks the placement instruction in %s mode, and passes after three reps', async mode => {
  const check = startCheck(mode)
  await check.waitMs(8000)
  expect(check.speech[0]).toMatch(/phone/)
  expect(check.speech.at(-1)).toContain('Do three sit-ups')
  for (const repNumber of [1, 2, 3]) await check.performRep(mode, repNumber)
  await check.waitMs(2000)
  expect(check.speech.at(-1)).toBe('That works.')
  expect(check.getState()).toMatchObject({ outcome: 'passed', devices: { sourceMode: null } })
  expect(vi.getTimerCount()).toBe(0)
})

it('speaks the problem while no body is visible, then fails and suggests another mode', async () => {
  const check = startCheck('camera')
  check.status.isBodyVisible = false
  await check.waitMs(10_500)
  expect(check.speech.at(-1)).toMatch(/^The camera can’t see you\./)
  await check.waitMs(60_000)
  expect(check.speech.at(-1)).toBe('That didn’t work. Try the phone on your chest instead.')
  expect(check.getState()).toMatchObject({ outcome: 'failed', devices: { sourceMode: null } })
})

it('plays a sound for readiness and for each prompt when speechEnabled is false', async () => {
  const check = startCheck('motion', [], { ...DEFAULT_SETTINGS, speechEnabled: false })
  await check.waitMs(50_000)
  expect(check.speech).toEqual([])
  expect(check.sounds).toEqual(['restEnded', 'warning', 'warning', 'warning'])
})

it('suggests tap once every hands-free mode has failed', () => {
  const check = startCheck('motion', ['camera', 'voice'])
  check.accelerometer.setFailure('sensorUnavailable')
  expect(check.getState().outcome).toBe('failed')
  expect(selectSuggestedMode(check.getState())).toBe('tap')
})
