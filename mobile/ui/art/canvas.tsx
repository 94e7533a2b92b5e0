import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Svg from 'react-native-svg'

const ILLUSTRATION_WIDTH = 320
const ILLUSTRATION_HEIGHT = 200

type DecorativeCanvasProps = { viewBox: string; style: ViewStyle; children: ReactNode }
type SquareCanvasProps = { size: number; viewBoxSize: number; children: ReactNode }

const DecorativeCanvas = ({ viewBox, style, children }: DecorativeCanvasProps): ReactElement => (
  <View aria-hidden style={[styles.canvas, style]}>
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {children}
    </Svg>
  </View>
)

export const IllustrationCanvas = ({ children }: { children: ReactNode }): ReactElement => (
  <DecorativeCanvas viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`} style={styles.illustration}>
    {children}
  </DecorativeCanvas>
)

export const SquareCanvas = ({ size, viewBoxSize, children }: SquareCanvasProps): ReactElement => (
  <DecorativeCanvas viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} style={{ width: size, height: size }}>
    {children}
  </DecorativeCanvas>
)

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  illustration: { width: '100%', aspectRatio: ILLUSTRATION_WIDTH / ILLUSTRATION_HEIGHT },
})
