import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'

import { useServices } from '@/mobile/ui/data/services-context'
import { usePressGuard } from '@/mobile/ui/ds/press-guard'

type TouchSurfaceProps = PropsWithChildren<Pick<PressableProps, 'aria-label' | 'style' | 'testID'>> & {
  onActivate: () => void
  /** Every finger that lands activates it. Otherwise no touch does. */
  activatesOnTouchDown?: boolean
}

/** A button for a screen reader or a keyboard, which no release of a finger presses. It takes the focus when enabled. */
export const TouchSurface = ({
  onActivate,
  activatesOnTouchDown,
  children,
  ...props
}: TouchSurfaceProps): ReactElement => {
  const { screenReader } = useServices()
  const viewRef = useRef<View>(null)
  const { isGuarded, acceptPress } = usePressGuard(viewRef)
  const handleActivation = (): void => {
    if (acceptPress()) onActivate()
  }
  useEffect(() => {
    if (viewRef.current && !isGuarded) screenReader.focusView(viewRef.current)
  }, [isGuarded, screenReader])
  return (
    <Pressable
      {...props}
      ref={viewRef}
      role="button"
      disabled={isGuarded}
      onPress={handleActivation}
      onAccessibilityTap={handleActivation}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderStart={activatesOnTouchDown ? handleActivation : undefined}
        style={styles.surface}
      >
        {children}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({ surface: { flexGrow: 1, flexShrink: 1 } })
