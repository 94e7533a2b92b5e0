export type CrashReporter = {
  /**
   * Reports a non-fatal error without its message or any other user data. Never throws.
   * `operation` is a constant that names what failed, such as `workout.finishSet`.
   */
  reportError: (error: unknown, operation: string) => void
}
