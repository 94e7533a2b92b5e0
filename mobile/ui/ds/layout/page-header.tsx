import { t } from '@lingui/core/macro'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'

import { IconButton } from '../buttons'
import { Overline, Title } from '../typography'
import { Row, SpreadRow } from './flex'

export type PageHeaderProps = {
  title: string
  subtitle: string
  onBack?: () => void
  /** A link opposite Back. */
  action?: ReactElement
}

export const PageHeader = ({ title, subtitle, onBack, action }: PageHeaderProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      {onBack && (
        <SpreadRow style={styles.navigation}>
          <IconButton glyph={ArrowLeft} label={t`Back`} onPress={onBack} />
          {action}
        </SpreadRow>
      )}
      <Row gap="sm">
        <View style={styles.marker} />
        <Title>{title}</Title>
      </Row>
      <Overline color="accentText">{subtitle}</Overline>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  header: { gap: 2, paddingBottom: SPACING.sm, borderBottomWidth: 1, borderBottomColor: palette.accent },
  navigation: { marginLeft: -SPACING.md, marginRight: -SPACING.sm, marginTop: -SPACING.md },
  marker: { width: 3, height: 20, borderRadius: RADII.control, backgroundColor: palette.accent },
}))
