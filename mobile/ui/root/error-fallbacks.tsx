import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

import { PALETTES } from '@/mobile/theme/palettes'
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'

import type { FallbackProps } from './error-boundary'
import { FailureScreen } from './failure-screen'
import { ThemeProvider } from './theme-provider'

export const ThemedFallback = (props: FallbackProps): ReactElement => (
  <ThemeProvider theme="system">
    <FailureScreen title={t`That didn’t work`} {...props} />
  </ThemeProvider>
)

/** For an error in a provider or in `ThemedFallback`. It uses no context, font or design system component. */
export const StaticFallback = ({ onRetry }: FallbackProps): ReactElement => (
  <View style={styles.page}>
    <Text role="heading" style={[styles.text, styles.title]}>
      {t`That didn’t work`}
    </Text>
    <Text style={styles.text}>{t`Nothing has been changed or deleted.`}</Text>
    <Pressable role="button" onPress={onRetry} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
      <Text style={styles.text}>{t`Retry`}</Text>
    </Pressable>
  </View>
)

const palette = PALETTES.dark

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    backgroundColor: palette.background,
  },
  text: { color: palette.text, ...TEXT_SIZES.body, textAlign: 'center' },
  title: { ...TEXT_SIZES.heading, fontWeight: 'bold' },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: palette.accent,
  },
  pressed: { opacity: 0.6 },
})
