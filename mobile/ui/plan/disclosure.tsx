import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type PropsWithChildren, type ReactElement } from 'react'

import { Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Icon } from '@/mobile/ui/ds/typography'

type DisclosureProps = PropsWithChildren<{ label: string; detail: string }>

/** A row that shows and hides `children`. */
export const Disclosure = ({ label, detail, children }: DisclosureProps): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <Touchable
        aria-label={`${label}, ${detail}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="sm">
          <Fill>
            <SpreadRow>
              <Emphasis>{label}</Emphasis>
              <Footnote>{detail}</Footnote>
            </SpreadRow>
          </Fill>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </Row>
      </Touchable>
      {isExpanded && children}
    </>
  )
}
