import Gauge from 'lucide-react-native/icons/gauge'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactElement } from 'react'

import { Row } from '@/mobile/ui/ds/layout'
import { Icon, Overline } from '@/mobile/ui/ds/typography'

export const HISTORY_MARKS = {
  record: { glyph: Trophy, label: 'Record' },
  test: { glyph: Gauge, label: 'Test' },
}

export const LabelledMark = ({ mark }: { mark: keyof typeof HISTORY_MARKS }): ReactElement => (
  <Row gap="xs">
    <Icon glyph={HISTORY_MARKS[mark].glyph} color="accentText" size={14} />
    <Overline color="accentText">{HISTORY_MARKS[mark].label}</Overline>
  </Row>
)
