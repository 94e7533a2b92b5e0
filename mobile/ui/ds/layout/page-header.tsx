import { t } from '@lingui/core/macro'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'

import { IconButton } from '../buttons'
import { Overline, Title } from '../typography'
import { Row } from './flex'

export type PageHeaderProps = { title: string; subtitle: string; onBack?: () => void }

export const PageHeader = ({ title, subtitle, onBack }: PageHeaderProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton glyph={ArrowLeft} label={t`Back`} onPress={onBack} />
        </View>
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
  back: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginTop: -SPACING.md },
  marker: { width: 3, height: 20, borderRadius: RADII.control, backgroundColor: palette.accent },
}))
