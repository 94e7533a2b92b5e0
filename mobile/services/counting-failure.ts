/** Why a hands-free source stopped permanently. The source has released its hardware when it reports one. */
export type CountingFailure =
  | 'microphoneDenied'
  | 'speechConsentRequired'
  | 'recognizerUnavailable'
  | 'languageUnavailable'
  | 'microphoneInterrupted'
  | 'recognizerFailed'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'cameraInUse'
  | 'modelLoadFailed'
  | 'sensorUnavailable'
