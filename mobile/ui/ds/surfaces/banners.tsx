import { t } from '@lingui/core/macro'
import type { LucideIcon } from 'lucide-react-native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'

import { IconButton, LinkButton } from '../buttons'
import { Fill, useWindowClass } from '../layout'
import { Emphasis, Footnote, Icon } from '../typography'
import { useAnnouncement } from './use-announcement'

type BannerProps = {
  title?: string
  message: string
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
}

type Banner = (props: BannerProps) => ReactElement

type BannerStyle = { role: 'alert' | 'status'; glyph: LucideIcon; iconColor: ColorToken; surfaceColor: ColorToken }

const createBanner = ({ role, glyph, iconColor, surfaceColor }: BannerStyle): Banner =>
  function Banner({ title, message, action, onDismiss }) {
    useAnnouncement([title, message].filter(Boolean).join('. '))
    // In a narrow window, long words need the icon's width.
    const hasIcon = useWindowClass() !== 'narrow'
    return (
      <View role={role} collapsable={false} style={[styles.banner, { backgroundColor: usePalette()[surfaceColor] }]}>
        {hasIcon && (
          <View style={title !== undefined && styles.titleIcon}>
            <Icon glyph={glyph} color={iconColor} />
          </View>
        )}
        <Fill>
          {title !== undefined && <Emphasis>{title}</Emphasis>}
          <Footnote color="text">{message}</Footnote>
          {action && (
            <View style={styles.action}>
              <LinkButton {...action} />
            </View>
          )}
        </Fill>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton glyph={X} label={t`Dismiss`} onPress={onDismiss} />
          </View>
        )}
      </View>
    )
  }

export const InfoBanner = createBanner({
  role: 'status',
  glyph: Info,
  iconColor: 'accentText',
  surfaceColor: 'accentSurface',
})
export const SuccessBanner = createBanner({
  role: 'status',
  glyph: CircleCheck,
  iconColor: 'success',
  surfaceColor: 'successSurface',
})
export const ErrorBanner = createBanner({
  role: 'alert',
  glyph: TriangleAlert,
  iconColor: 'danger',
  surfaceColor: 'dangerSurface',
})

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    // A banner of one line is as tall as a target.
    paddingVertical: (MIN_TARGET_SIZE - TEXT_SIZES.small.lineHeight) / 2,
    borderRadius: RADII.card,
  },
  titleIcon: { paddingTop: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -SPACING.sm, marginBottom: -SPACING.md },
  dismiss: { margin: -SPACING.md },
})
