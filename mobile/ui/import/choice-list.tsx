import { t } from '@lingui/core/macro'
import Circle from 'lucide-react-native/icons/circle'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useState, type ReactElement } from 'react'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { getCardStyle } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'
import { LinkButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row, Stack } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Icon } from '@/mobile/ui/ds/typography'

type Choice = { label: string; description: string; isChecked: boolean; onPress: () => void }

export type ChoiceListProps = { label: string; role: 'radio' | 'checkbox'; choices: Choice[] }

const GLYPHS = { radio: { on: CircleDot, off: Circle }, checkbox: { on: SquareCheck, off: Square } }

/** A gym log can name hundreds of exercises. */
const PAGE_SIZE = 25

export const ChoiceList = ({ label, role, choices }: ChoiceListProps): ReactElement => {
  const styles = useStyles()
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  return (
    <>
      <Stack gap="sm" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {choices.slice(0, visibleCount).map(({ isChecked, ...choice }, index) => (
          <Touchable
            key={index}
            role={role}
            aria-label={`${choice.label}, ${choice.description}`}
            aria-checked={isChecked}
            onPress={choice.onPress}
            style={[styles.choice, isChecked && styles.checkedChoice]}
          >
            <Row>
              <Icon glyph={GLYPHS[role][isChecked ? 'on' : 'off']} color={isChecked ? 'accentText' : 'outline'} />
              <Fill>
                <Emphasis>{choice.label}</Emphasis>
                <Footnote>{choice.description}</Footnote>
              </Fill>
            </Row>
          </Touchable>
        ))}
      </Stack>
      {choices.length > visibleCount && (
        <LinkButton label={t`Show more`} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  choice: { ...getCardStyle(palette), padding: SPACING.md },
  checkedChoice: { borderColor: palette.accentGraphic, backgroundColor: palette.accentSurface },
}))
