import { expect, jest } from '@jest/globals'
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import { createElement, type ComponentType } from 'react'
import { AppRegistry, Linking, Platform } from 'react-native'

import { activity, destroyActivity } from '../modules/activity'

/** Outlasts the press guard and the tap debounce. */
const ACTION_INTERVAL_MS = 1000
const TIME_STEP_MS = 100
const SAFE_AREA = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } }

let RootComponent: ComponentType
let unmountRoot: () => void

/** Evaluates the production entry. One test file is one process. */
export const startProcess = () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  jest.requireActual('@/mobile/index')
  RootComponent = registerComponent.mock.calls.findLast(([name]) => name === 'main')?.[1]()
}

const advanceTimers = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs))

/** React commits only between `act` scopes, so the time passes in steps. */
export const advanceTime = async (durationMs = ACTION_INTERVAL_MS) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await advanceTimers(TIME_STEP_MS)
  }
}

/** The native safe area view reports its insets once it is laid out, and nothing renders before that. */
export const layOutRoot = async () => {
  fireEvent(screen.root, 'insetsChange', { nativeEvent: SAFE_AREA })
  await advanceTime(2 * ACTION_INTERVAL_MS)
}

export const mountApp = async (launchUrl: string | null = null) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl)
  activity.isAlive = true
  unmountRoot = render(createElement(RootComponent)).unmount
  await layOutRoot()
}

/** Android destroys the activity before JavaScript runs the cleanups. */
export const unmountApp = async () => {
  destroyActivity()
  unmountRoot()
  await advanceTime()
}

const pressControl = async (role: string, name: string | RegExp) => {
  await userEvent.setup({ advanceTimers }).press(await screen.findByRole(role, { name, disabled: false }))
  await advanceTime()
}

export const pressButton = (name: string | RegExp) => pressControl('button', name)

/** VoiceOver has no tab role. */
export const openTab = (name: string) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name)

/** A rep counts on touch-down. `userEvent.press` omits that event, and would take the screen reader's path. */
export const tapReps = async (reps: number) => {
  await advanceTime()
  const digits = screen.getByTestId('rep-count')
  for (let tapIndex = 0; tapIndex < reps; tapIndex++) {
    fireEvent(digits, 'responderStart', { nativeEvent: {} })
    await advanceTimers(ACTION_INTERVAL_MS)
  }
}

export const expectHeading = (name: string | RegExp) => expect(screen.getByRole('heading', { name })).toBeVisible()

export const expectText = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeVisible()

export const expectRepCount = (repCount: number) =>
  expect(screen.getByTestId('rep-count')).toHaveTextContent(String(repCount))
