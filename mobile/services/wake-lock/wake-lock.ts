export type WakeLock = {
  /** Keeps the screen on until the returned function is called. Never throws. */
  acquireLock: () => () => void
}
