import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createGuardRegistry, PRESS_GUARD_MS, type Bounds } from '@/mobile/ui/ds/press-guard/guard-registry'

const INITIAL_BOUNDS = { left: 20, top: 400, right: 370, bottom: 452, scrollOffset: 0, maxScrollOffset: 300 }

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const mountControl = (registry = createGuardRegistry()) => {
  let bounds: Bounds | null = INITIAL_BOUNDS
  const onGuardChange = vi.fn()
  const setBounds = (changes: Partial<Bounds> | null) => {
    bounds = changes && { ...INITIAL_BOUNDS, ...changes }
    registry.scheduleLayoutCheck()
    return vi.advanceTimersByTimeAsync(0)
  }
  return { ...registry.registerControl({ measureBounds: () => bounds, onGuardChange }), onGuardChange, setBounds }
}

const mountEnabledControl = async (registry = createGuardRegistry()) => {
  const control = mountControl(registry)
  await vi.advanceTimersByTimeAsync(PRESS_GUARD_MS)
  return control
}

const expectGuardPeriod = async ({ acceptPress }: { acceptPress: () => boolean }) => {
  await vi.advanceTimersByTimeAsync(499)
  expect(acceptPress()).toBe(false)
  await vi.advanceTimersByTimeAsync(1)
  expect(acceptPress()).toBe(true)
}

test('a control ignores presses for 500 ms after it mounts, and repeated presses report no change', async () => {
  const control = mountControl()
  expect(control.acceptPress()).toBe(false)
  await expectGuardPeriod(control)
  expect(control.acceptPress()).toBe(true)
  expect(control.onGuardChange.mock.calls).toEqual([[true], [false]])
})

test('a control is guarded while it is covered, and for 500 ms afterwards', async () => {
  const control = await mountEnabledControl()
  control.acceptPress()
  await control.setBounds(null)
  await vi.advanceTimersByTimeAsync(60_000)
  expect(control.acceptPress()).toBe(false)
  await control.setBounds({})
  await expectGuardPeriod(control)
})

test.each([
  ['moves up', { top: 200, bottom: 252 }],
  ['moves down', { top: 410, bottom: 462 }],
  ['grows to the left', { left: 0 }],
  ['grows to the right', { right: 390 }],
  ['moves down because content that is scrolled to its end shrinks', { scrollOffset: 100, maxScrollOffset: 100 }],
])('a control that %s is guarded', async (_, changes) => {
  const control = await mountEnabledControl()
  await control.setBounds(changes)
  await expectGuardPeriod(control)
})

test.each([
  ['shrinks', { top: 430 }],
  ['shifts by a rounding error', { top: 401, bottom: 453 }],
  ['is scrolled', { scrollOffset: 300 }],
  ['stays in position while off-screen content is removed', { maxScrollOffset: 100 }],
])('a control that %s is not guarded', async (_, changes) => {
  const control = await mountEnabledControl()
  await control.setBounds(changes)
  expect(control.acceptPress()).toBe(true)
})

test('a move guards every control except the last one pressed', async () => {
  const registry = createGuardRegistry()
  const controls = [await mountEnabledControl(registry), await mountEnabledControl(registry)]
  for (const control of controls) control.acceptPress()
  for (const control of controls) await control.setBounds({ top: 300 })
  expect(controls.map(control => control.acceptPress())).toEqual([false, true])
})

test('guardTopEdge guards only the controls that are visible within the given height', async () => {
  const registry = createGuardRegistry()
  const controls = []
  for (const scrollOffset of [0, 380, 500]) {
    const control = await mountEnabledControl(registry)
    await control.setBounds({ scrollOffset, maxScrollOffset: 900 })
    controls.push(control)
  }
  registry.guardTopEdge(80)
  expect(controls.map(control => control.acceptPress())).toEqual([true, false, true])
})

test('a move during the guard restarts it', async () => {
  const control = mountControl()
  await vi.advanceTimersByTimeAsync(400)
  await control.setBounds({ top: 300 })
  await expectGuardPeriod(control)
})
