import { createNavigationContainerRef, useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import type { TestKind } from '@/mobile/domain/session/session-kinds'

export type TabParamList = Record<'Today' | 'Plan' | 'Progress' | 'History' | 'Settings', undefined>

export type RootParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined
  TestBriefing: { kind: TestKind }
  Workout: { sessionId: string }
  CountingCheck: { mode: HandsFreeMode }
  Summary: { sessionId: string }
  SessionDetail: { sessionId: string }
  AddWorkout: { localDate: string } | undefined
  EditWorkout: { sessionId: string }
  Import: undefined
  /** With `intent: 'workout'`, the plan session starts as soon as Pro is active. */
  Paywall: { intent: 'workout' | 'upgrade' }
  Lifetime: undefined
  Restore: undefined
  PhoneSetup: undefined
  FormGuide: undefined
  Terms: undefined
  Privacy: undefined
}

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>

export const useRootNavigation = (): NativeStackNavigationProp<RootParamList> =>
  useNavigation<NativeStackNavigationProp<RootParamList>>()

export const navigationRef = createNavigationContainerRef<RootParamList>()

export const isWorkoutOpen = (): boolean =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Workout'

/** Leaves the tabs as they are and shows one screen above them. The key makes a repeated call change nothing. */
export const resetStackToScreen = (name: 'Workout' | 'Summary', params: { sessionId: string }): void => {
  const state = navigationRef.getRootState()
  if (!state) throw new Error(`resetStackToScreen("${name}") was called before the navigator was ready`)
  const routes = [...state.routes.slice(0, 1), { key: `${name}-${params.sessionId}`, name, params }]
  navigationRef.resetRoot({ ...state, index: 1, routes })
}
