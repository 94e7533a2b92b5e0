import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { describeAccess } from '@/mobile/text/product-text'
import { useToday } from '@/mobile/ui/data/use-today'
import { Footnote } from '@/mobile/ui/ds/typography'

/** What is left of the trial. Renders nothing with Pro. */
export const AccessNote = (): ReactElement | null => {
  const { access } = useToday()
  if (access.proStatus === 'active') return null
  return (
    <View>
      <Footnote isCentered color={access.canStartPlanSession ? 'textMuted' : 'text'}>
        {describeAccess(access)}
      </Footnote>
      {!access.canStartPlanSession && <Footnote isCentered>{t`Tests and extra sets are always free.`}</Footnote>}
    </View>
  )
}
