import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { describeError } from '@/mobile/text/error-text'
import { SPACING } from '@/mobile/theme/tokens'
import { CountingCheckOffer, useCheckOfferDismissal } from '@/mobile/ui/components/count-mode/counting-check-offer'
import { useServices } from '@/mobile/ui/data/services-context'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { getProblemText } from '@/mobile/workout/coach/counting-problems'
import { selectCountMode, selectIsSetRunning, selectIsTouchLocked } from '@/mobile/workout/workout-state'

import { CountingBanner } from './counting-banner'
import { getFailureText } from './failure-text'
import { SpeechConsentDialog } from './speech-consent-dialog'
import { useWorkout, useWorkoutState } from './workout-context'

const SaveNotice = (): ReactElement | null => {
  const { sendEvent } = useWorkout()
  const saveFailure = useWorkoutState(state => state.saveFailure)
  if (!saveFailure) return null
  return saveFailure.isRetrying ? (
    <ErrorBanner
      title={t`Not saved yet`}
      message={t`${{ cause: describeError(saveFailure.error) }} Your count is kept while Upfold stays open, and saving is retried.`}
      action={{ label: t`Retry now`, onPress: () => sendEvent({ type: 'RetryPressed' }) }}
    />
  ) : (
    <ErrorBanner
      title={t`Not saved`}
      message={t`Upfold can’t save your latest reps. Note them down, then enter them in History.`}
      action={{ label: t`End workout`, onPress: () => sendEvent({ type: 'DialogOpened', dialog: { type: 'quit' } }) }}
    />
  )
}

const FailureNotice = (): ReactElement | null => {
  const { appHost } = useServices()
  const { sendEvent } = useWorkout()
  const failure = useWorkoutState(state => state.countingFailure)
  if (!failure) return null
  const dismissFailure = (): void => sendEvent({ type: 'FailureDismissed' })
  if (failure === 'speechConsentRequired') {
    const chooseVoice = (): void => sendEvent({ type: 'CountModeChosen', countMode: 'voice' })
    return <SpeechConsentDialog onReady={chooseVoice} onClose={dismissFailure} />
  }
  const { title, message, isFixedInSettings } = getFailureText(failure)
  return (
    <ErrorBanner
      title={title}
      message={t`${{ remedy: message }} For now, tap to count.`}
      action={isFixedInSettings ? { label: t`Open settings`, onPress: appHost.openSystemSettings } : undefined}
      onDismiss={dismissFailure}
    />
  )
}

/** The most urgent of a pause, a problem and, until the mode's first rep, the offer of a counting check. */
const HandsFreeNotice = ({ mode }: { mode: HandsFreeMode }): ReactElement | null => {
  const { sendEvent } = useWorkout()
  const isPaused = useWorkoutState(state => state.isPaused)
  const isTouchLocked = useWorkoutState(selectIsTouchLocked)
  const isSetRunning = useWorkoutState(selectIsSetRunning)
  const problem = useWorkoutState(state => state.problem)
  const hasCountedRep = useWorkoutState(state => state.hasCountedRep)
  useCheckOfferDismissal(mode, hasCountedRep)

  if (isPaused) {
    return (
      <CountingBanner
        title={t`Paused`}
        message={isTouchLocked ? t`Your reps are kept. Unlock the screen to carry on.` : t`Your reps are kept.`}
        action={isTouchLocked ? undefined : { label: t`Carry on`, onPress: () => sendEvent({ type: 'ResumePressed' }) }}
      />
    )
  }
  if (problem) {
    const { title, advice } = getProblemText(problem)
    const chooseTap = (): void => sendEvent({ type: 'CountModeChosen', countMode: 'tap' })
    return (
      <CountingBanner
        title={title}
        message={advice}
        action={isTouchLocked ? undefined : { label: t`Count by tap`, onPress: chooseTap }}
      />
    )
  }
  const startCheck = (): void => sendEvent({ type: 'DialogOpened', dialog: { type: 'countingCheck', mode } })
  return isSetRunning ? <CountingCheckOffer mode={mode} onStart={isTouchLocked ? null : startCheck} /> : null
}

export const WorkoutNotices = (): ReactElement => {
  const countMode = useWorkoutState(selectCountMode)
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.content}>
      <SaveNotice />
      <FailureNotice />
      {countMode !== 'tap' && <HandsFreeNotice mode={countMode} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
})
