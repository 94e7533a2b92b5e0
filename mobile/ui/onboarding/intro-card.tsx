import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { SpreadRow, Stack, useWindowClass } from '@/mobile/ui/ds/layout'
import { Divider, HeroCard, IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon, Overline, RichParagraph, Title } from '@/mobile/ui/ds/typography'

import type { IntroContent } from './intro-content'

const IntroTitle = ({ title }: { title: string }): ReactElement => (
  <Title isScaleCapped style={useWindowClass() === 'large' && TEXT_SIZES.display}>
    {title}
  </Title>
)

export const IntroCard = ({ Illustration, title, subtitle, body, features }: IntroContent): ReactElement => (
  <HeroCard style={styles.card}>
    <View style={styles.art}>
      <IllustrationFrame maxWidth={420}>
        <Illustration />
      </IllustrationFrame>
    </View>
    <Stack gap="sm">
      <Overline color="accentText">{subtitle}</Overline>
      <IntroTitle title={title} />
      <RichParagraph text={body} />
    </Stack>
    <Divider />
    <SpreadRow style={styles.features}>
      {features.map(({ glyph, label }) => (
        <Stack key={label} gap="xs" style={styles.feature}>
          <Icon glyph={glyph} color="accentGraphic" size={24} />
          <Footnote isCentered>{label}</Footnote>
        </Stack>
      ))}
    </SpreadRow>
  </HeroCard>
)

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.lg },
  art: { flexGrow: 1, justifyContent: 'center' },
  features: { justifyContent: 'space-around', rowGap: SPACING.md },
  feature: { alignItems: 'center', maxWidth: '100%' },
})
