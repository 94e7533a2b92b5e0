import { expect, it } from 'vitest'

import { createFakeSpeechRecognizer } from '@/dev/fake-speech-recognizer'

it('installs a downloaded model for its own locale only', async () => {
  const recognizer = createFakeSpeechRecognizer()
  /** Resolves to the first `isListening` or failure that is reported. */
  const startListening = (...locales: [string, ...string[]]) =>
    new Promise(resolve => {
      const listener = { onTranscript: () => {}, onListeningChange: resolve, onFailure: resolve }
      recognizer.startListening(listener, { locales, biasPhrases: [] })
    })
  recognizer.modelState.setValue('downloadSucceeds')
  await recognizer.downloadModel(['de-DE'])
  expect(await startListening('de-AT', 'de-DE')).toBe(true)
  expect(await startListening('en-US')).toBe('speechConsentRequired')
})
