import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { CountMode, HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { formatRecognizedText } from '@/mobile/text/voice-text'
import { getCountModeContents } from '@/mobile/ui/components/count-mode/count-modes'
import { useCheckOfferDismissal } from '@/mobile/ui/components/count-mode/counting-check-offer'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader, WrappingColumns } from '@/mobile/ui/ds/layout'
import { Card, ErrorBanner, IllustrationFrame, SegmentBar, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral, Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'
import { describeProblem, getProblemText } from '@/mobile/workout/coach/counting-problems'
import {
  CHECK_REPS,
  createCheckState,
  reduceCountingCheck,
  selectSuggestedMode,
  type CheckState,
} from '@/mobile/workout/reduce-counting-check'

import { CameraPanel } from './camera-panel'
import { CountingBanner } from './counting-banner'
import { getFailureText } from './failure-text'
import { SpeechConsentDialog } from './speech-consent-dialog'
import { useRuntime, useVisibilityEvents } from './use-runtime'

const getSuggestionLabel = (mode: CountMode): string =>
  ({
    tap: t`Count by tap`,
    voice: t`Try Voice`,
    camera: t`Try Camera`,
    motion: t`Try Chest`,
  })[mode]

const CheckNotice = ({ outcome, problem, countingFailure }: CheckState): ReactElement | null => {
  const { appHost } = useServices()
  if (outcome === 'passed')
    return <SuccessBanner title={t`That works`} message={t`Set up the same way for your workouts.`} />
  if (countingFailure) {
    const { title, message, isFixedInSettings } = getFailureText(countingFailure)
    const action = isFixedInSettings ? { label: t`Open settings`, onPress: appHost.openSystemSettings } : undefined
    return <ErrorBanner title={title} message={message} action={action} />
  }
  if (outcome === 'failed') {
    const message = problem ? describeProblem(problem) : t`Upfold didn’t count all three reps.`
    return <ErrorBanner title={t`That didn’t work`} message={message} />
  }
  if (!problem) return null
  const { title, advice } = getProblemText(problem)
  return <CountingBanner title={title} message={advice} />
}

const describeSource = ({ mode, source }: CheckState): string => {
  const { waitingHint, trackingHint } = getCountModeContents()[mode]
  if (!source.isTracking) return waitingHint
  return source.recognizedText ? formatRecognizedText(source.recognizedText) : trackingHint
}

type CheckAttemptProps = {
  mode: HandsFreeMode
  failedModes: HandsFreeMode[]
  onRetry: (mode: CountMode) => void
  onDone: () => void
  onCancel: () => void
}

const CheckAttempt = ({ mode, failedModes, onRetry, onDone, onCancel }: CheckAttemptProps): ReactElement => {
  const settings = useSettings()
  const runtime = useRuntime(reduceCountingCheck, () => createCheckState({ mode, failedModes, settings }))
  useVisibilityEvents(runtime.sendEvent)
  useCheckOfferDismissal(mode, true)
  const state = useStore(runtime.store)
  const { outcome, repCount } = state
  const { instructions, SetupIllustration } = getCountModeContents()[mode]
  const suggestedMode = selectSuggestedMode(state)
  const footers = {
    passed: <FilledButton label={t`Done`} onPress={onDone} />,
    failed: (
      <WrappingColumns>
        <BorderedButton label={t`Try again`} onPress={() => onRetry(mode)} />
        <FilledButton label={getSuggestionLabel(suggestedMode)} onPress={() => onRetry(suggestedMode)} />
      </WrappingColumns>
    ),
  }
  return (
    <Page footer={outcome && footers[outcome]}>
      <PageHeader title={t`Counting check`} subtitle={t`Practice reps aren’t saved`} onBack={onCancel} />
      <CheckNotice {...state} />
      <Card>
        <HeroNumeral isCentered aria-live="polite" color={outcome === 'passed' ? 'success' : 'text'}>
          {t`${repCount} of ${{ targetReps: CHECK_REPS }}`}
        </HeroNumeral>
        <SegmentBar segmentCount={CHECK_REPS} filledCount={repCount} />
        {!outcome && <Footnote isCentered>{describeSource(state)}</Footnote>}
      </Card>
      <Paragraph>{instructions}</Paragraph>
      {state.devices.sourceMode === 'camera' ? (
        <View style={styles.camera}>
          <CameraPanel runtime={runtime} isTracking={state.source.isTracking} />
        </View>
      ) : (
        SetupIllustration && (
          <IllustrationFrame maxWidth={280}>
            <SetupIllustration />
          </IllustrationFrame>
        )
      )}
      {state.countingFailure === 'speechConsentRequired' && (
        <SpeechConsentDialog onReady={() => onRetry('voice')} onClose={() => onRetry('tap')} />
      )}
    </Page>
  )
}

type CountingCheckProps = {
  initialMode: HandsFreeMode
  /** `countMode` is the mode to count by from now on. */
  onClose: (countMode: CountMode) => void
}

/** Checks one mode after another. A mode that replaces `initialMode` also becomes the default. */
export const CountingCheck = ({ initialMode, onClose }: CountingCheckProps): ReactElement => {
  const updateSettings = useUpdateSettings()
  const [{ mode, failedModes }, setAttempt] = useState({ mode: initialMode, failedModes: [] as HandsFreeMode[] })
  const confirmMode = (countMode: CountMode): void => {
    if (countMode !== initialMode) updateSettings({ defaultCountMode: countMode })
    onClose(countMode)
  }
  return (
    <CheckAttempt
      key={failedModes.length}
      mode={mode}
      failedModes={failedModes}
      onRetry={next =>
        next === 'tap' ? confirmMode(next) : setAttempt({ mode: next, failedModes: [...failedModes, mode] })
      }
      onDone={() => confirmMode(mode)}
      onCancel={() => confirmMode(initialMode)}
    />
  )
}

/** Checks the default mode before a session. */
export const CountingCheckScreen = ({ route, navigation }: RootScreenProps<'CountingCheck'>): ReactElement => (
  <CountingCheck initialMode={route.params.mode} onClose={() => navigation.goBack()} />
)

const styles = StyleSheet.create({ camera: { height: 260 } })
