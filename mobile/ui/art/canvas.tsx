import type { ReactElement, ReactNode } from 'react'
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg from 'react-native-svg'

import type { Disc } from './geometry'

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

/** Scales the part within `viewBox` to fit its parent. */
export const FittedCanvas = (props: Omit<DecorativeCanvasProps, 'style'>): ReactElement => (
  <DecorativeCanvas {...props} style={StyleSheet.absoluteFill} />
)

type RotatingLayerProps = { disc: Disc; angle: string | Animated.AnimatedInterpolation<string>; children: ReactNode }

/**
 * Lies over a sibling `IllustrationCanvas`, with the same coordinates, and turns the part within `disc` about its center.
 * A view's transform runs on the native driver, which an SVG attribute cannot.
 */
export const RotatingLayer = ({ disc: [x, y, radius], angle, children }: RotatingLayerProps): ReactElement => {
  const [left, top, size] = [x - radius, y - radius, 2 * radius]
  const bounds: ViewStyle = {
    left: `${(100 * left) / ILLUSTRATION_WIDTH}%`,
    top: `${(100 * top) / ILLUSTRATION_HEIGHT}%`,
    width: `${(100 * size) / ILLUSTRATION_WIDTH}%`,
    height: `${(100 * size) / ILLUSTRATION_HEIGHT}%`,
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas, styles.layerClip]}>
      <Animated.View style={[styles.layer, bounds, { transform: [{ rotate: angle }] }]}>
        <DecorativeCanvas viewBox={`${left} ${top} ${size} ${size}`} style={styles.layerCanvas}>
          {children}
        </DecorativeCanvas>
      </Animated.View>
    </View>
  )
}

export const SquareCanvas = ({ size, viewBoxSize, children }: SquareCanvasProps): ReactElement => (
  <DecorativeCanvas viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} style={{ width: size, height: size }}>
    {children}
  </DecorativeCanvas>
)

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  layerClip: { overflow: 'hidden' },
  layer: { position: 'absolute' },
  layerCanvas: { flex: 1 },
  illustration: { width: '100%', aspectRatio: ILLUSTRATION_WIDTH / ILLUSTRATION_HEIGHT },
})
