import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { LinkButton } from '@/mobile/ui/ds/buttons'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

export const LegalLinks = (): ReactElement => {
  const navigation = useRootNavigation()
  return (
    <SpreadRow style={styles.links}>
      <LinkButton label={t`Terms of use`} onPress={() => navigation.navigate('Terms')} />
      <LinkButton label={t`Privacy`} onPress={() => navigation.navigate('Privacy')} />
    </SpreadRow>
  )
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } })
