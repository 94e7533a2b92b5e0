import { expect, it } from 'vitest'

import { parseRepsCell } from '@/mobile/domain/import/reps-cell'

it.each([
  [['', '0', '0.0', '-', '—', 'Rest', 'rest day', 'n/a'], []],
  [['20', '20.0', '20,00', '2E+01', '+20', '２０', '20 reps', 'x20'], [20]],
  [['1200', '1,200', '1.200', '1 200'], [1200]],
  [
    ['3x20', '3 × 20', '20x3', '3*20', '3 sets of 20'],
    [20, 20, 20],
  ],
  [
    ['20, 15, 12', '20,15,12', '20+15+12', '20 15 12', '20/15/12', '20-15-12', '20; 15; 0; 12'],
    [20, 15, 12],
  ],
  [
    ['2x50, 100', '50,50,100'],
    [50, 50, 100],
  ],
  [['12.5', '-5', '15-20', '18/20', '3.000', '30s', '1:30', 'yes', '✓', '#N/A', 'NaN', '999x999', '2x3x4'], null],
])('reads %j as %j', (cells, expectedSets) => {
  expect(cells.map(parseRepsCell)).toEqual(cells.map(() => expectedSets))
})
