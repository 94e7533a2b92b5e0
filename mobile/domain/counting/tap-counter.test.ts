import { expect, it } from 'vitest'

import { createTapCounter } from './tap-counter'

it.each([
  { timestamps: [0, 399], expectedCounts: [1, 1] },
  { timestamps: [0, 400], expectedCounts: [1, 2] },
  { timestamps: [0, 300, 600], expectedCounts: [1, 1, 2] },
])('counts taps at $timestamps ms as $expectedCounts', ({ timestamps, expectedCounts }) => {
  expect(timestamps.map(createTapCounter(0).processInput)).toEqual(expectedCounts)
})

it('stops at 300', () => {
  expect([0, 1000].map(createTapCounter(299).processInput)).toEqual([300, 300])
})

it('continues from the count after an undo', () => {
  const counter = createTapCounter(7)
  counter.setRepCount(6)
  expect(counter.processInput(0)).toBe(7)
})
