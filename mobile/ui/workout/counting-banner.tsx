import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { ColorSchemeContext } from '@/mobile/theme/palette-context'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { useWindowClass } from '@/mobile/ui/ds/layout'
import { useAnnouncement } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Numeral } from '@/mobile/ui/ds/typography'

type CountingBannerProps = { title: string; message: string; action?: { label: string; onPress: () => void } }

/** Says why reps are not being counted, to a trainee two meters away. Its text is dark on gold in both themes. */
export const CountingBanner = ({ title, message, action }: CountingBannerProps): ReactElement => {
  const styles = useStyles()
  const isLarge = useWindowClass() === 'large'
  useAnnouncement(`${title}. ${message}`)
  return (
    <View role="status" collapsable={false} style={styles.banner}>
      <ColorSchemeContext value="light">
        <View style={[styles.text, isLarge && styles.largeText]}>
          <Numeral isCentered isScaleCapped style={isLarge && TEXT_SIZES.display}>
            {title}
          </Numeral>
          <Emphasis isCentered style={isLarge && TEXT_SIZES.heading}>
            {message}
          </Emphasis>
        </View>
        {action && (
          <View style={styles.action}>
            <LinkButton {...action} />
          </View>
        )}
      </ColorSchemeContext>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  banner: { borderRadius: RADII.card, backgroundColor: palette.accent },
  text: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  largeText: { gap: SPACING.xs, paddingVertical: SPACING.md },
  action: { borderTopWidth: 2, borderTopColor: palette.background },
}))
