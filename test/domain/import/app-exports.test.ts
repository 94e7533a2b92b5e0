import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'

import { readImportSource } from '@/mobile/domain/import/import-source'
import { previewFile } from '@/scripts/import/preview-file'
import { readFixtureText } from '@/test/support/fixtures'

import { createImportFile, READ_TIME, readText } from './read-text'

const FIXTURES = [
  ['strong-ios.csv', 'strong', 3, 145, '2024-05-06', '2024-05-21'],
  ['strong-ios-old.csv', 'strong', 2, 62, '2019-02-11', '2019-02-14'],
  ['strong-french.csv', 'strong', 2, 51, '2024-01-08', '2024-01-08'],
  ['strong-android-old.csv', 'strong', 2, 85, '2021-07-01', '2021-07-19'],
  ['strong-android.csv', 'strong', 2, 63, '2025-03-03', '2025-03-17'],
  ['hevy-imperial.csv', 'hevy', 3, 61, '2024-03-04', '2024-09-30'],
  ['hevy-portuguese.csv', 'hevy', 3, 75, '2024-04-15', '2024-12-02'],
  ['fitnotes.csv', 'fitNotes', 2, 75, '2023-10-02', '2023-10-20'],
  ['fitnotes-old.csv', 'fitNotes', 2, 39, '2017-01-09', '2017-01-16'],
  ['fitnotes-ios.csv', 'fitNotes', 2, 56, '2025-06-01', '2025-06-15'],
  ['loop.csv', 'loop', 2, 422, '2024-08-02', '2024-08-04'],
  ['loop-old.csv', 'loop', 2, 13, '2020-04-01', '2020-04-02'],
  ['upfold-v1.csv', 'upfold', 2, 46, '2025-01-05', '2025-01-05'],
  ['sheet-daily.csv', 'spreadsheet', 3, 433, '2024-12-02', '2024-12-15'],
]

const rewriteCsv = (text, options) => Papa.unparse(Papa.parse(text.trim()).data, options)

const VARIANTS = {
  original: text => text,
  byteOrderMark: text => `\ufeff${text}`,
  carriageReturns: text => text.replaceAll('\n', '\r'),
  mixedLineEnds: text => text.replace('\n', '\r\n'),
  upperCase: text => text.toUpperCase(),
  metadataRows: text => `sep=,\n# Exported: 2025-08-06\n\n${text}`,
  emptyRows: text => `${text.replace('\n', '\n  \n')}\n\n`,
  semicolons: text => rewriteCsv(text, { delimiter: ';' }),
  quotedTabs: text => rewriteCsv(text, { delimiter: '\t', quotes: true }),
}

describe.each(FIXTURES)('%s', (fileName, formatName, sessionCount, totalReps, firstDate, lastDate) => {
  const text = readFixtureText(`import/${fileName}`)

  it(`is recognized as ${formatName}`, async () => {
    expect((await readText(text)).source.layout.format.name).toBe(formatName)
  })

  it.each(Object.keys(VARIANTS))('gives its totals in the variant %s', async variant => {
    expect(await previewFile(createImportFile(VARIANTS[variant](text)), READ_TIME)).toEqual({
      importStatus: 'imported',
      sessionCount,
      totalReps,
      firstDate,
      lastDate,
      notes: [],
    })
  })
})

it('gives a reason for every row that adds no set', async () => {
  expect((await readText(readFixtureText('import/strong-ios.csv'))).skippedRows).toEqual([
    { rowNumber: 4, reason: 'notASet', cell: 'Rest Timer' },
    { rowNumber: 5, reason: 'otherExercise', cell: 'Reverse Crunch' },
    { rowNumber: 6, reason: 'otherExercise', cell: 'Deadlift (Barbell)' },
    { rowNumber: 11, reason: 'noReps', cell: '0.0' },
  ])
})

it("keeps the id, local date and start of a session in Upfold's export", async () => {
  expect((await readText(readFixtureText('import/upfold-v1.csv'))).workouts[1]).toEqual({
    id: '0b9f1c52-6a51-4f0e-9d0b-3f1f6f0a7c02',
    localDate: '2025-01-05',
    startedAt: Date.UTC(2025, 0, 6, 4, 10),
    setReps: [12, 9],
  })
})

it.each(['Date,Value,Notes\n2024-08-02,40000,\n2024-08-01,UNKNOWN,', '2024-08-02,40000\n2024-08-01,0'])(
  "asks whether a single habit's Checkmarks.csv holds sit-ups",
  async text => {
    expect(await readText(text, { fileName: 'Checkmarks.csv' })).toMatchObject({
      questions: ['repColumnIndexes'],
      datedSets: ['2024-08-02: 40'],
    })
  }
)

it('does not read the statuses of a yes-or-no habit as reps', async () => {
  expect((await readText('Date,Sit-ups,\n2020-04-02,2,\n2020-04-01,1,')).workouts).toEqual([])
})

it('reads a file of many chunks with quoted line breaks, and reports rising progress', async () => {
  const [header, ...rows] = Papa.parse(readFixtureText('import/strong-ios.csv').trim()).data
  const text = Papa.unparse([header, ...Array(500).fill(rows).flat()])
  const fractions = []
  const source = await readImportSource(createImportFile(text), async fraction => void fractions.push(fraction))
  expect(source.rows.map(({ cells }) => cells)).toEqual(Array(500).fill(rows).flat())
  expect(source.rows.at(-1).rowNumber).toBe(5001)
  expect(fractions.length).toBeGreaterThan(5)
  expect(fractions).toEqual([...fractions].sort())
})
