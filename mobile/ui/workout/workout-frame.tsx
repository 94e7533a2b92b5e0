import { createContext, useContext, useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'

const LANDSCAPE_FIGURE_FRACTION = 0.52

/** Null in portrait. */
const FigureWidthContext = createContext<number | null>(null)

/** One column in portrait. In landscape, the `FigureArea` among its children moves to a column of its own. */
export const WorkoutFrame = ({ children }: PropsWithChildren): ReactElement => {
  const [figureWidth, setFigureWidth] = useState<number | null>(null)
  const handleLayout = (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout
    setFigureWidth(width > height ? Math.round(width * LANDSCAPE_FIGURE_FRACTION) : null)
  }
  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <View style={[styles.fill, { paddingLeft: figureWidth }]}>
        <FigureWidthContext value={figureWidth}>{children}</FigureWidthContext>
      </View>
    </View>
  )
}

export const FigureArea = ({ children }: PropsWithChildren): ReactElement => {
  const width = useContext(FigureWidthContext)
  return <View style={width === null ? styles.figure : [styles.landscapeFigure, { width }]}>{children}</View>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Tall enough for the count, the target and a two-line hint at 200% text; notices and the camera preview shrink first.
  figure: { flex: 1, minHeight: 240 },
  landscapeFigure: { position: 'absolute', top: SPACING.md, bottom: SPACING.md, left: 0 },
})
