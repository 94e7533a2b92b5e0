export type HealthWorkout = {
  sessionId: string
  /** Increases with each correction of the session. */
  version: number
  startedAt: number
  /** Never before `startedAt`; it can be equal. */
  endedAt: number
  totalReps: number
  setReps: number[]
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable'

export type HealthStore = {
  /** The translated name of the platform's health app. */
  displayName: string
  /** Prompts where the system allows it. */
  requestAccess: () => Promise<HealthAccess>
  /** Opens the system page where a denied access can be granted. */
  openSettings: () => Promise<void>
  /** Upserts by `sessionId` and resolves to the sample id. Never prompts; rejects when access is missing. */
  writeWorkout: (workout: HealthWorkout) => Promise<string>
  /** Also resolves when there is no sample for `sessionId`. Never prompts. */
  removeWorkout: (sessionId: string) => Promise<void>
}
