import { useRef, type ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native'

import { MIN_TARGET_SIZE } from '@/mobile/theme/tokens'

import { usePressGuard } from '../press-guard'

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: a role, the minimum target size, the press guard, and pressed and disabled looks. */
export const Touchable = ({ style, disabled, onPress, ...pressableProps }: TouchableProps): ReactElement => {
  const viewRef = useRef<View>(null)
  const { isGuarded, acceptPress } = usePressGuard(viewRef, pressableProps['aria-label'])
  return (
    <Pressable
      role="button"
      {...pressableProps}
      ref={viewRef}
      // Never undefined: Android enables a view again only when the prop is present.
      disabled={disabled || isGuarded}
      onPress={event => acceptPress() && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
