import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

import { MIN_TARGET_SIZE } from '@/mobile/theme/tokens'

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: a role, the minimum target size, and pressed and disabled looks. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
