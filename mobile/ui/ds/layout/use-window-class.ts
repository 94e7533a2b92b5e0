import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 340
const MIN_LARGE_SIZE = { width: 375, height: 800 }

/** Classifies the window by how much text it holds, so a larger system text size lowers the class. */
export const useWindowClass = (): 'narrow' | 'regular' | 'large' => {
  const { width, height, fontScale } = useWindowDimensions()
  if (width < fontScale * MIN_REGULAR_WIDTH) return 'narrow'
  return width >= fontScale * MIN_LARGE_SIZE.width && height >= fontScale * MIN_LARGE_SIZE.height ? 'large' : 'regular'
}
