import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { RADII } from '@/mobile/theme/tokens'

type FillBarProps = { fraction: number; color?: ColorToken; height: number }

/** Decorative. It fills by a transform, so a change costs no layout. */
export const FillBar = ({ fraction, color = 'accentGraphic', height }: FillBarProps): ReactElement => {
  const styles = useStyles()
  const fillStyle = { height, backgroundColor: usePalette()[color], transform: [{ scaleX: Math.min(1, fraction) }] }
  return (
    <View style={styles.track}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  )
}

export const ProgressBar = ({ fraction, label }: { fraction: number; label: string }): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.floor(fraction * 100)}
  >
    <FillBar fraction={fraction} height={10} />
  </View>
)

const useStyles = createStyleHook(palette => ({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: RADII.control, backgroundColor: palette.track },
  fill: { transformOrigin: 'left' },
}))
