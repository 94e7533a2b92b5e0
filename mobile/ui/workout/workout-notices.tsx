import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'
import { describeError } from '@/mobile/ui/data/error-text'
import { useServices } from '@/mobile/ui/data/services-context'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'
import { SpeechConsentDialog } from '@/mobile/ui/speech-consent/speech-consent-dialog'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { FAILURE_TEXTS } from './failure-text'

export const WorkoutNotices = (): ReactElement | null => {
  const { appHost } = useServices()
  const { store, retrySave, setCountMode } = useWorkoutController()
  const saveError = useWorkoutState(state => state.saveError)
  const failure = useWorkoutState(({ countingFailure }) => countingFailure && FAILURE_TEXTS[countingFailure])
  const isOutOfView = useWorkoutState(state => state.isOutOfView)
  const isConsentRequired = useWorkoutState(state => state.countingFailure === 'speechConsentRequired')
  const dismissFailure = (): void => store.setState({ countingFailure: null })
  if (isConsentRequired) return <SpeechConsentDialog onReady={() => setCountMode('voice')} onClose={dismissFailure} />
  if (!saveError && !failure && !isOutOfView) return null
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.content}>
      {Boolean(saveError) && (
        <ErrorBanner
          title="Not saved yet"
          message={`${describeError(saveError)} Your count is kept while Upfold stays open, and saving is retried.`}
          action={{ label: 'Retry now', onPress: retrySave }}
        />
      )}
      {failure && (
        <ErrorBanner
          title={failure.title}
          message={`${failure.message} For now, tap to count.`}
          action={
            failure.isFixedInSettings ? { label: 'Open settings', onPress: appHost.openSystemSettings } : undefined
          }
          onDismiss={dismissFailure}
        />
      )}
      {isOutOfView && (
        <InfoBanner
          title="The camera can’t see you"
          message="Move the phone back or add light, until your shoulder, hip and knee are in the picture."
          action={{ label: 'Count by tap', onPress: () => setCountMode('tap') }}
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
})
