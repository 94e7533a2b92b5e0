import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { MAX_CONTENT_WIDTH, SPACING } from '@/mobile/theme/tokens'

import { useReducedMotion } from '../motion'
import { guardTopEdge } from '../press-guard'
import { ErrorBanner, InfoBanner, SuccessBanner } from './banners'

const useTopOffset = (): number => useSafeAreaInsets().top + SPACING.sm

const ToastFrame = ({ children }: PropsWithChildren): ReactElement => {
  const topOffset = useTopOffset()
  const heightRef = useRef(0)
  useEffect(() => () => guardTopEdge(topOffset + heightRef.current), [topOffset])
  return (
    <View onLayout={event => (heightRef.current = event.nativeEvent.layout.height)} style={styles.toast}>
      {children}
    </View>
  )
}

const createRenderer =
  (Banner: typeof ErrorBanner): ToastConfig[string] =>
  ({ isVisible, text1, hide }) =>
    isVisible &&
    text1 !== undefined && (
      <ToastFrame>
        <Banner message={text1} onDismiss={() => hide()} />
      </ToastFrame>
    )

const TOAST_CONFIG: ToastConfig = {
  success: createRenderer(SuccessBanner),
  info: createRenderer(InfoBanner),
  error: createRenderer(ErrorBanner),
}
const NO_ANIMATION = { type: 'timing', duration: 0 } as const
const LONG_VISIBILITY_MS = 8000

export const showSuccessToast = (message: string): void => Toast.show({ type: 'success', text1: message })

export const showInfoToast = (message: string): void =>
  Toast.show({ type: 'info', text1: message, visibilityTime: LONG_VISIBILITY_MS })

export const showErrorToast = (message: string): void =>
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_VISIBILITY_MS })

export const ToastHost = (): ReactElement => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useTopOffset()}
    animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
  />
)

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.md },
})
