import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

type IllustrationFrameProps = PropsWithChildren<{ maxWidth?: number }>

/** Centers an illustration and stops it from growing with a wide screen. */
export const IllustrationFrame = ({ children, maxWidth = 340 }: IllustrationFrameProps): ReactElement => (
  <View style={[styles.frame, { maxWidth }]}>{children}</View>
)

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } })
