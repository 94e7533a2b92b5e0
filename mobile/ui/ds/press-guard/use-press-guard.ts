import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react'
import type { View } from 'react-native'

import { registerControl, scheduleLayoutCheck, type Registration } from './guard-registry'
import { measureView, type LayoutElement } from './measure-view'
import { useCoverCheck } from './modal-layer'

/** For a component that can move controls when it mounts, renders or unmounts. Every text and control calls it. */
export const useLayoutCheck = (): void =>
  useLayoutEffect(() => {
    scheduleLayoutCheck()
    return scheduleLayoutCheck
  })

type PressGuard = Pick<Registration, 'acceptPress'> & {
  /** To be reported as disabled, with no change of look. */
  isGuarded: boolean
}

/**
 * Keeps a press that was aimed at something else from the control in `viewRef`. With a new `label` it counts as a new
 * control. A press causes no render.
 */
export const usePressGuard = (viewRef: RefObject<View | null>, label?: string): PressGuard => {
  const [isGuarded, setIsGuarded] = useState(true)
  const registrationRef = useRef<Registration>(null)
  const isCovered = useCoverCheck()
  const measureBounds = useEffectEvent(() =>
    // React Native's declarations omit the DOM properties of a host view.
    viewRef.current && !isCovered() ? measureView(viewRef.current as unknown as LayoutElement) : null
  )
  useLayoutEffect(() => {
    const registration = registerControl({ measureBounds: () => measureBounds(), onGuardChange: setIsGuarded })
    registrationRef.current = registration
    return registration.unregisterControl
  }, [label])
  useLayoutCheck()
  return { isGuarded, acceptPress: useCallback(() => registrationRef.current?.acceptPress() ?? false, []) }
}
