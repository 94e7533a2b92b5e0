import ChevronsUp from 'lucide-react-native/icons/chevrons-up'
import Trophy from 'lucide-react-native/icons/trophy'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BADGE_NAMES } from '@/mobile/text/badge-names'
import { BadgeArt } from '@/mobile/ui/art/badge-art'
import { CelebrationIllustration } from '@/mobile/ui/art/celebration-illustration'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { HighlightCard, IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Icon, Overline } from '@/mobile/ui/ds/typography'

import type { SessionReport } from './use-session-report'

const ART_SIZE = 56

const Gain = ({ label, value, children }: PropsWithChildren<{ label: string; value: string }>): ReactElement => (
  <Row accessible role="group" aria-label={`${label}, ${value}`}>
    <View style={styles.art}>{children}</View>
    <Fill>
      <Overline color="accentText">{label}</Overline>
      <Emphasis>{value}</Emphasis>
    </Fill>
  </Row>
)

export const GainsCard = ({
  report: { badgeCodes, newLevel, newBestSetReps },
}: {
  report: SessionReport
}): ReactElement | null => {
  if (badgeCodes.length === 0 && newLevel === null && newBestSetReps === null) return null
  return (
    <HighlightCard>
      {badgeCodes.includes('goal200') && (
        <IllustrationFrame maxWidth={260}>
          <CelebrationIllustration />
        </IllustrationFrame>
      )}
      {[...badgeCodes].reverse().map(code => (
        <Gain key={code} label="New badge" value={BADGE_NAMES[code]}>
          <BadgeArt code={code} isEarned size={ART_SIZE} />
        </Gain>
      ))}
      {newLevel !== null && (
        <Gain label="Level up" value={`Level ${newLevel}`}>
          <Icon glyph={ChevronsUp} color="accentGraphic" size={40} />
        </Gain>
      )}
      {newBestSetReps !== null && (
        <Gain label="Personal best" value={`${newBestSetReps} in a row`}>
          <Icon glyph={Trophy} color="accentGraphic" size={36} />
        </Gain>
      )}
    </HighlightCard>
  )
}

const styles = StyleSheet.create({ art: { width: ART_SIZE, alignItems: 'center' } })
