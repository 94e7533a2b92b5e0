import type { ReactElement } from 'react'

import { LinkButton } from '@/mobile/ui/ds/buttons'
import { useRootNavigation } from '@/mobile/ui/root/routes'

/** Onboarding's entry to the import screen, which returns to the screen that opened it. */
export const ImportHistoryLink = (): ReactElement => {
  const navigation = useRootNavigation()
  return <LinkButton label="Import history" onPress={() => navigation.navigate('Import')} />
}
