import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'

export type FlagName =
  | 'introSeen'
  | 'scheduleOfferAnswered'
  | 'healthOfferAnswered'
  | 'restAlertOfferAnswered'
  | `${HandsFreeMode}CheckOffered`
  | 'networkSpeechAllowed'

/** Answers to prompts. They belong to this device, so no exported backup holds them. */
export type FlagStorage = {
  getFlag: (name: FlagName) => Promise<boolean>
  setFlag: (name: FlagName) => Promise<void>
  clearFlag: (name: FlagName) => Promise<void>
  clearFlags: () => Promise<void>
}
