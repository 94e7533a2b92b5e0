import type { ReactElement } from 'react'
import { Text } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { FONT_FAMILIES } from '@/mobile/theme/tokens'

import { Paragraph, type StyledTextProps } from './text'

const KEY_PHRASE_DELIMITER = '**'

export const stripMarkup = (text: string): string => text.replaceAll(KEY_PHRASE_DELIMITER, '')

/** A paragraph whose `**key phrases**` are gold. The markup keeps a sentence in one string, for translation. */
export const RichParagraph = ({
  text,
  ...textProps
}: Omit<StyledTextProps, 'children'> & { text: string }): ReactElement => {
  const styles = useStyles()
  return (
    <Paragraph {...textProps}>
      {text.split(KEY_PHRASE_DELIMITER).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.keyPhrase}>
            {segment}
          </Text>
        )
      )}
    </Paragraph>
  )
}

const useStyles = createStyleHook(palette => ({
  keyPhrase: { fontFamily: FONT_FAMILIES.strong, color: palette.accentText, backgroundColor: palette.textHighlight },
}))
