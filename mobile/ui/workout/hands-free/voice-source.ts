import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'
import { getHintPhrases } from '@/mobile/domain/counting/voice/voice-language'

import { selectIsSetRunning, selectRepCount } from '../state/workout-store'
import { connectCounter, type CountingSource } from './counting-source'

export const voiceSource: CountingSource = {
  // The rest countdown and the set's announcement hold numbers, so the microphone opens after both.
  // Leaving a permission dialog repeats the announcement, which must not cancel the request and lose a refusal.
  isNeeded: (state, isAwaitingPermission) => selectIsSetRunning(state) && (!state.isAnnouncing || isAwaitingPermission),
  readyText: null,
  startCounting: ({ controller, services, reportTracking }) => {
    const { store } = controller
    const countTranscript = connectCounter(createVoiceCounter(0, ENGLISH), controller)
    return services.speechRecognizer.startListening(
      {
        onTranscript: event => {
          const repCount = countTranscript(event)
          if (event.isFinal || repCount !== selectRepCount(store.getState())) {
            store.setState({ isProvisional: !event.isFinal })
          }
          controller.recordCount(repCount)
        },
        onListeningChange: reportTracking,
        onFailure: controller.reportCountingFailure,
      },
      { locale: ENGLISH.locale, hintPhrases: getHintPhrases(ENGLISH) }
    )
  },
}
