import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { ColorSchemeContext } from '@/mobile/theme/palette-context'
import { RADII, SPACING } from '@/mobile/theme/tokens'

export const Card = ({ children }: PropsWithChildren): ReactElement => <View style={useStyles().card}>{children}</View>

/** A card that asks for a decision or celebrates. */
export const HighlightCard = ({ children }: PropsWithChildren): ReactElement => {
  const styles = useStyles()
  return <View style={[styles.card, styles.highlight]}>{children}</View>
}

/** The main card of a screen. Its subtree takes the dark palette in both themes, so gold text stays gold. */
export const HeroCard = ({ children }: PropsWithChildren): ReactElement => (
  <ColorSchemeContext value="dark">
    <Card>{children}</Card>
  </ColorSchemeContext>
)

export const Divider = (): ReactElement => <View style={useStyles().divider} />

const useStyles = createStyleHook(palette => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  highlight: { borderColor: palette.accent },
  divider: { height: 1, backgroundColor: palette.border },
}))
