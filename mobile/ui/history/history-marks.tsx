import { t } from '@lingui/core/macro'
import type { LucideIcon } from 'lucide-react-native'
import Gauge from 'lucide-react-native/icons/gauge'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactElement } from 'react'

import { Row } from '@/mobile/ui/ds/layout'
import { Icon, Overline } from '@/mobile/ui/ds/typography'

type HistoryMark = 'record' | 'test'

export const getHistoryMarks = (): Record<HistoryMark, { glyph: LucideIcon; label: string }> => ({
  record: { glyph: Trophy, label: t({ message: 'Record', comment: 'Noun: a new best set.' }) },
  test: { glyph: Gauge, label: t({ message: 'Test', comment: 'Noun: one set of as many reps as possible.' }) },
})

export const LabeledMark = ({ mark }: { mark: HistoryMark }): ReactElement => {
  const { glyph, label } = getHistoryMarks()[mark]
  return (
    <Row gap="xs">
      <Icon glyph={glyph} color="accentText" size={14} />
      <Overline color="accentText">{label}</Overline>
    </Row>
  )
}
