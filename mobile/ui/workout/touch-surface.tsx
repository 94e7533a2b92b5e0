import type { PropsWithChildren, ReactElement, Ref } from 'react'
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type PressableProps,
} from 'react-native'

/** A mouse or a touch also ends in a click, which must not count as an activation. The declarations omit `onClick`. */
const CLICK_BLOCKER = { onClick: (event: GestureResponderEvent) => event.stopPropagation() }

type TouchSurfaceProps = PropsWithChildren<Pick<PressableProps, 'aria-label' | 'disabled' | 'style' | 'testID'>> & {
  ref?: Ref<View>
  touchHandlers?: GestureResponderHandlers
  onActivate: () => void
}

/** A button for a screen reader or a keyboard, whose touches go to `touchHandlers` or to its children instead. */
export const TouchSurface = ({ touchHandlers, onActivate, children, ...props }: TouchSurfaceProps): ReactElement => (
  <Pressable role="button" onPress={onActivate} onAccessibilityTap={onActivate} {...props}>
    <View onStartShouldSetResponder={() => true} {...touchHandlers} {...CLICK_BLOCKER} style={styles.surface}>
      {children}
    </View>
  </Pressable>
)

const styles = StyleSheet.create({ surface: { flexGrow: 1, flexShrink: 1, userSelect: 'none' } })
