export type FlagName = 'introSeen' | 'healthOfferAnswered' | 'restAlertOfferAnswered'

/** Small flags that only decide whether a prompt is shown again. */
export type FlagStore = {
  getFlag: (name: FlagName) => Promise<boolean>
  setFlag: (name: FlagName) => Promise<void>
  clearFlags: () => Promise<void>
}
