export type Clock = {
  /** Wall-clock time in epoch milliseconds. It can jump in either direction. */
  getTime: () => number
  /** Milliseconds from an arbitrary origin. It never decreases. */
  getMonotonicTime: () => number
}
