import { useWindowDimensions } from 'react-native'

const LANDSCAPE_FIGURE_FRACTION = 0.52

/** In landscape, the width of the figure's column, which has everything else beside it. Null in portrait. */
export const useFigureWidth = (): number | null => {
  const { width, height } = useWindowDimensions()
  return width > height ? Math.round(width * LANDSCAPE_FIGURE_FRACTION) : null
}
