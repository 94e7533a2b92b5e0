/** True in CI. */
export const IS_FULL_RUN = process.env.TEST_CASES === 'all'

/** Every `interval`th element of `cases`, or all of them in a full run. */
export const sampleCases = <Case>(cases: readonly Case[], interval: number) =>
  cases.filter((_, index) => IS_FULL_RUN || (index + 1) % interval === 0)
