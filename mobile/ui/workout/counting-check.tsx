import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { useCheckOfferWithdrawal } from '@/mobile/ui/components/counting-check-offer'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { EqualColumns, Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, ErrorBanner, IllustrationFrame, InfoBanner, SegmentBar, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, HeroNumeral, Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/root/routes'
import { SpeechConsentDialog } from '@/mobile/ui/speech-consent/speech-consent-dialog'
import { describeProblem, PROBLEM_TEXTS } from '@/mobile/workout/coach/counting-problems'
import {
  CHECK_REP_COUNT,
  createCheckState,
  reduceCountingCheck,
  selectSuggestedMode,
  type CheckState,
} from '@/mobile/workout/reduce-counting-check'
import type { HandsFreeMode } from '@/mobile/workout/runtime/messages'

import { CameraPanel } from './camera-panel'
import { FAILURE_TEXTS } from './failure-text'
import { formatHeardText } from './heard-text'
import { useRuntime, useVisibilityEvents } from './use-runtime'

const SUGGESTION_LABELS: Record<CountMode, string> = {
  tap: 'Count by tap',
  voice: 'Try Voice',
  camera: 'Try Camera',
  motion: 'Try Chest',
}

const CheckNotice = ({ outcome, problem, countingFailure }: CheckState): ReactElement | null => {
  const { appHost } = useServices()
  if (outcome === 'passed') return <SuccessBanner title="That works" message="Set up the same way for your workouts." />
  if (countingFailure) {
    const { title, message, isFixedInSettings } = FAILURE_TEXTS[countingFailure]
    const action = isFixedInSettings ? { label: 'Open settings', onPress: appHost.openSystemSettings } : undefined
    return <ErrorBanner title={title} message={message} action={action} />
  }
  if (outcome === 'failed') {
    const message = problem ? describeProblem(problem) : 'Upfold didn’t count all three reps.'
    return <ErrorBanner title="That didn’t work" message={message} />
  }
  return problem && <InfoBanner title={PROBLEM_TEXTS[problem].title} message={PROBLEM_TEXTS[problem].advice} />
}

const describeSource = ({ mode, source }: CheckState): string => {
  if (!source.isTracking) return COUNT_MODE_CONTENT[mode].waitingHint
  return source.heardText ? formatHeardText(source.heardText) : COUNT_MODE_CONTENT[mode].trackingHint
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
  useCheckOfferWithdrawal(mode, true)
  const state = useStore(runtime.store)
  const { outcome, repCount } = state
  const { instructions, SetupIllustration } = COUNT_MODE_CONTENT[mode]
  const suggestedMode = selectSuggestedMode(state)
  const footers = {
    passed: <FilledButton label="Done" onPress={onDone} />,
    failed: (
      <EqualColumns>
        <BorderedButton label="Try again" onPress={() => onRetry(mode)} />
        <FilledButton label={SUGGESTION_LABELS[suggestedMode]} onPress={() => onRetry(suggestedMode)} />
      </EqualColumns>
    ),
  }
  return (
    <Page footer={outcome && footers[outcome]}>
      <PageHeader title="Counting check" subtitle="Practice reps aren’t saved" onBack={onCancel} />
      <CheckNotice {...state} />
      <Card>
        <HeroNumeral isCentered aria-live="polite" color={outcome === 'passed' ? 'success' : 'text'}>
          {`${repCount} of ${CHECK_REP_COUNT}`}
        </HeroNumeral>
        <SegmentBar segmentCount={CHECK_REP_COUNT} filledCount={repCount} />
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
  const keepMode = (countMode: CountMode): void => {
    if (countMode !== initialMode) updateSettings({ defaultCountMode: countMode })
    onClose(countMode)
  }
  return (
    <CheckAttempt
      key={failedModes.length}
      mode={mode}
      failedModes={failedModes}
      onRetry={next =>
        next === 'tap' ? keepMode(next) : setAttempt({ mode: next, failedModes: [...failedModes, mode] })
      }
      onDone={() => keepMode(mode)}
      onCancel={() => keepMode(initialMode)}
    />
  )
}

/** Checks the default mode before a session. */
export const CountingCheckScreen = ({ route, navigation }: RootScreenProps<'CountingCheck'>): ReactElement => (
  <CountingCheck initialMode={route.params.mode} onClose={() => navigation.goBack()} />
)

const styles = StyleSheet.create({ camera: { height: 260 } })
