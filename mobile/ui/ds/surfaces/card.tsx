import type { PropsWithChildren, ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { ColorSchemeContext } from '@/mobile/theme/palette-context'
import { getCardStyle } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'

type CardProps = Pick<ViewProps, 'children' | 'style'>

export const Card = ({ children, style }: CardProps): ReactElement => (
  <View style={[useStyles().card, style]}>{children}</View>
)

/** A card with an accent border, for a decision or a result. */
export const HighlightCard = ({ children }: PropsWithChildren): ReactElement => {
  const styles = useStyles()
  return <View style={[styles.card, styles.highlight]}>{children}</View>
}

/** The main card of a screen. Its subtree takes the dark palette in both themes, so gold text stays gold. */
export const HeroCard = (props: CardProps): ReactElement => (
  <ColorSchemeContext value="dark">
    <Card {...props} />
  </ColorSchemeContext>
)

export const Divider = (): ReactElement => <View style={useStyles().divider} />

const useStyles = createStyleHook(palette => ({
  card: { ...getCardStyle(palette), gap: SPACING.md, padding: SPACING.lg },
  highlight: { borderColor: palette.accent },
  divider: { height: 1, backgroundColor: palette.border },
}))
