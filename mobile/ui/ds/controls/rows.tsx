import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { RADII } from '@/mobile/theme/tokens'

import { Touchable } from '../buttons'
import { Fill, Row, SpreadRow, useWindowClass } from '../layout'
import { Emphasis, Footnote, Icon } from '../typography'

type RowTextProps = { label: string; description?: string; color?: ColorToken }

const RowText = ({ label, description, color }: RowTextProps): ReactElement => (
  <Fill>
    <Emphasis color={color}>{label}</Emphasis>
    {description !== undefined && <Footnote>{description}</Footnote>}
  </Fill>
)

type ActionRowProps = RowTextProps & { onPress: () => void; isBusy?: boolean }

export const ActionRow = ({ onPress, isBusy, ...text }: ActionRowProps): ReactElement => {
  const palette = usePalette()
  return (
    <Touchable aria-label={text.label} accessibilityHint={text.description} disabled={isBusy} onPress={() => onPress()}>
      <Row>
        <RowText {...text} />
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.text} />
        ) : (
          <Icon glyph={ChevronRight} color="textMuted" />
        )}
      </Row>
    </Touchable>
  )
}

type ToggleRowProps = RowTextProps & { value: boolean; onChange: (value: boolean) => void }

/** The whole row is the switch, which makes the target as wide as the screen. */
export const ToggleRow = ({ value, onChange, ...text }: ToggleRowProps): ReactElement => {
  const styles = useStyles()
  const isNarrow = useWindowClass() === 'narrow'
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  )
  return (
    <Touchable
      role="switch"
      aria-label={text.label}
      aria-checked={value}
      accessibilityHint={text.description}
      onPress={() => onChange(!value)}
    >
      {isNarrow ? (
        <>
          <SpreadRow>
            <Emphasis color={text.color}>{text.label}</Emphasis>
            {track}
          </SpreadRow>
          {text.description !== undefined && <Footnote>{text.description}</Footnote>}
        </>
      ) : (
        <Row>
          <RowText {...text} />
          {track}
        </Row>
      )}
    </Touchable>
  )
}

const useStyles = createStyleHook(palette => ({
  track: { width: 50, padding: 4, borderRadius: RADII.pill, borderWidth: 1, borderColor: palette.outline },
  checkedTrack: { alignItems: 'flex-end', borderColor: palette.accentGraphic, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: palette.outline },
  checkedThumb: { backgroundColor: palette.onAccent },
}))
