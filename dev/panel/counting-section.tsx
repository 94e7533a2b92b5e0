import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'

import { getCommandWords } from '@/mobile/domain/counting/voice/languages/registry'
import type { CountingFailure } from '@/mobile/services/counting-failure'
import { localeStore } from '@/mobile/text/active-locale'

import { INPUT_SOURCES, type DevEnvironment } from '../dev-environment'
import { MODEL_STATES } from '../fake-speech-recognizer'
import { LineList, PanelSection, SelectField } from './panel-controls'

type FailureSelectProps = {
  label: string
  failures: CountingFailure[]
  onChange: (failure: CountingFailure | null) => void
}

const FailureSelect = ({ label, failures, onChange }: FailureSelectProps): ReactElement => {
  const [value, setValue] = useState<CountingFailure | 'none'>('none')
  const selectFailure = (failure: typeof value): void => {
    setValue(failure)
    onChange(failure === 'none' ? null : failure)
  }
  return <SelectField label={label} values={['none', ...failures]} value={value} onChange={selectFailure} />
}

export const CountingSection = (environment: DevEnvironment): ReactElement => {
  const { inputSource, simulatedCamera, simulatedRecognizer, cueRecorder } = environment
  const { accelerometer } = environment.services
  const { countingLanguage } = useStore(localeStore)
  const commandWords = getCommandWords(countingLanguage)
  const simulateRep = (): void => {
    simulatedRecognizer.emitTranscript(commandWords.next)
    simulatedCamera.performSitUps(1)
    accelerometer.performSitUps(1)
  }
  return (
    <PanelSection title="Hands-free input">
      <SelectField
        label="Microphone and webcam"
        values={INPUT_SOURCES}
        value={inputSource.getValue()}
        onChange={inputSource.setValue}
      />
      <button onClick={simulateRep}>Simulate one rep</button>
      <FailureSelect label="Sensor fault" failures={['sensorUnavailable']} onChange={accelerometer.setFailure} />
      {inputSource.getValue() === 'simulated' && (
        <>
          <form action={formData => simulatedRecognizer.emitTranscript(String(formData.get('transcript')))}>
            <input name="transcript" aria-label="Transcript" placeholder="Transcript, then Enter" />
          </form>
          <LineList lines={[`Commands (${countingLanguage}): ${Object.values(commandWords).join(', ')}`]} />
          <SelectField
            label="On-device speech model"
            values={MODEL_STATES}
            value={simulatedRecognizer.modelState.getValue()}
            onChange={simulatedRecognizer.modelState.setValue}
          />
          <FailureSelect
            label="Recogniser fault"
            failures={[
              'microphoneDenied',
              'recognizerUnavailable',
              'languageUnavailable',
              'microphoneInterrupted',
              'recognizerFailed',
            ]}
            onChange={simulatedRecognizer.setFailure}
          />
          <FailureSelect
            label="Webcam fault"
            failures={['cameraDenied', 'cameraUnavailable', 'cameraInUse', 'modelLoadFailed']}
            onChange={simulatedCamera.setFailure}
          />
          <label>
            Body in frame
            <input
              type="checkbox"
              defaultChecked
              onChange={event => simulatedCamera.setBodyVisible(event.target.checked)}
            />
          </label>
        </>
      )}
      <LineList
        lines={cueRecorder
          .getCues()
          .slice(-4)
          .map(({ channel, value }) => `${channel}: ${value}`)}
      />
    </PanelSection>
  )
}
