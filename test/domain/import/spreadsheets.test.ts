import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { fileWorkoutSchema } from '@/mobile/domain/import/file-workout'
import { ImportError, MAX_IMPORT_ROWS } from '@/mobile/domain/import/import-error'
import { mayHoldSitUps, readImportSource } from '@/mobile/domain/import/import-source'

import { readText } from './read-text'

describe('layouts that need no question', () => {
  it.each([
    ['a title without separators', 'My log\n\nDatum;Situps\n14.03.2024;20', ['2024-03-14: 20']],
    ['a dated row above the header', 'Start date,2024-01-01\nDate,Situps\n2024-03-14,20', ['2024-03-14: 20']],
    ['no date heading', ',Sit-ups\n2024-03-14,20', ['2024-03-14: 20']],
    ['a day counter before the date', 'Day,Date,# of SitUps\n1,2024-03-14,20', ['2024-03-14: 20']],
    ['commas in tab-separated dates', 'Date\tCrunches\nMar 14, 2024\t20', ['2024-03-14: 20']],
    ['two movements', 'Date,Total sit-ups,Crunches,Reverse crunches\n2024-03-14,20,15,9', ['2024-03-14: 20 15']],
    ['a running total and a goal', 'Date,Situps,Total Situps,Situp goal\n2024-03-14,20,900,50', ['2024-03-14: 20']],
    ['parts of the day', 'Date,Sit-ups AM,Sit-ups PM,Total\n2024-03-14,20,15,35', ['2024-03-14: 20 15']],
    ['sets named by their total', 'Date,Set 1,Set 2,Total sit-ups\n2024-03-14,20,15,35', ['2024-03-14: 20 15']],
    ['sets named by the title', 'Sit-up log\nDate,1st set,2nd set\n2024-03-14,20,15', ['2024-03-14: 20 15']],
    ['a set number', 'Date,Exercise,Set Number,Reps\n2024-03-14,Crunch,3,20', ['2024-03-14: 20']],
    ['a set count', 'Date,Exercise,Sets,Reps,Total\n2024-03-14,Crunch,3,20,60', ['2024-03-14: 20 20 20']],
    ['a set count and a list', 'Date,Exercise,Sets,Reps\n2024-03-14,Crunch,2,"20, 15"', ['2024-03-14: 20 15']],
    ['a set count and a total', 'Date,Exercise,Sets,Total reps\n2024-03-14,Crunch,3,60', ['2024-03-14: 60']],
    ['an unknown exercise heading', 'When,What,Count\n2024-03-14,situps,20\n2024-03-14,dips,9', ['2024-03-14: 20']],
    ['camel-case headings', 'logDate,sitUpCount\n2024-03-14,20', ['2024-03-14: 20']],
    ['a space before each quote', '"Date", "Notes", "Situps"\n"2024-03-14", "a, 5", "20"', ['2024-03-14: 20']],
    ['lists under Sets', 'Date,Exercise,Sets\n2024-03-14,Crunch,"20, 15"', ['2024-03-14: 20 15']],
    ['a dated totals row', 'Date,Situps\n2024-03-14,20\nTotal to 2024-03-31,20', ['2024-03-14: 20']],
    [
      'a repeated header',
      'Date,Situps\n2024-03-14,20\nApril\nDate,Situps\n2024-04-01,9',
      ['2024-03-14: 20', '2024-04-01: 9'],
    ],
    [
      'a row with only its total',
      'Date,Set 1,Set 2,Total situps\n2024-03-14,20,15,35\n2024-03-15,,,9',
      ['2024-03-14: 20 15', '2024-03-15: 9'],
    ],
    [
      'sets with a running total',
      'Date,Set 1,Total situps\n2024-03-14,20,20\n2024-03-15,,20\n2024-03-16,9,29',
      ['2024-03-14: 20', '2024-03-16: 9'],
    ],
    [
      'timed sets',
      'Date,Exercise,Amount,Unit\n2024-03-14,Crunch,20,reps\n2024-03-15,Crunch,60,sec',
      ['2024-03-14: 20'],
    ],
    ['a body weight column', 'Date,Weight,Sit-ups\n2024-03-14,81.5,20', ['2024-03-14: 20']],
    ['an unquoted list in the last column', 'Date,Sit-ups\n2024-03-14,20, 15, 12', ['2024-03-14: 20 15 12']],
    ['a time on each row', 'Timestamp,Situps\n3/14/2024 7:00:00,20\n3/14/2024 19:00:00,15', ['2024-03-14: 20 15']],
    [
      'a date and a name only on their first row',
      'Date,Exercise,Set,Reps\n2024-03-14,Dips,1,9\n,Crunch,1,20\n,,2,15\n,,,44',
      ['2024-03-14: 20 15'],
    ],
    [
      'exercises as column groups',
      ',Push-ups,,Sit-ups,\nDate,Sets,Reps,Sets,Reps\n2024-03-14,3,9,2,20',
      ['2024-03-14: 20 20'],
    ],
    [
      'dates as columns',
      'March\nExercise,2024-03-14,2024-03-15,Total\nPush-ups,9,8,17\nSit-ups,20,15,35',
      ['2024-03-14: 20', '2024-03-15: 15'],
    ],
  ])('reads %s', async (_, text, datedSets) => {
    expect(await readText(text)).toMatchObject({ questions: [], datedSets })
  })

  it('takes the exercise from the file name', async () => {
    const text = 'Fecha,Serie1,Serie2\n14/03/2024,20,15'
    expect(await readText(text, { fileName: 'abdominales_2024.csv' })).toMatchObject({
      questions: [],
      datedSets: ['2024-03-14: 20 15'],
    })
    expect(mayHoldSitUps((await readText(text, { fileName: 'push-ups.csv' })).source)).toBe(false)
  })
})

describe('questions', () => {
  it.each([
    ['Date,Situps\n03/04/2024,20', { dateOrder: 'monthFirst' }, ['2024-03-04: 20']],
    ['Date,Situps\n13/04/2024,20\n04/14/2024,15', { dateOrder: 'dayFirst' }, ['2024-04-13: 20']],
    ['Date,Situps\n24-03-14,20\n24-03-15,15', { dateOrder: 'yearFirst' }, ['2024-03-14: 20', '2024-03-15: 15']],
    ['Date,Reps\n2024-03-14,20', { repColumnIndexes: [1] }, ['2024-03-14: 20']],
    ['Date,Abs,Squats\n2024-03-14,20,9', { repColumnIndexes: [1] }, ['2024-03-14: 20']],
    ['2024-03-14,9,20\n2024-03-15,8,0', { repColumnIndexes: [2] }, ['2024-03-14: 20']],
    ['Date,Sit-ups,Sit-ups done\n2024-03-14,30,20', { repColumnIndexes: [2] }, ['2024-03-14: 20']],
    ['Date,Set 1,Max,Total situps\n2024-03-14,20,30,50', { repColumnIndexes: [1, 2] }, ['2024-03-14: 20 30']],
    ['Date,Sets,Sit-ups\n2024-03-14,3,60', { isSetCountFactor: false }, ['2024-03-14: 60']],
    [
      'Date,Exercise,Sets,Reps\n2024-03-14,Crunch,1,20\n2024-03-14,Crunch,2,15',
      { isSetCountFactor: false },
      ['2024-03-14: 20 15'],
    ],
    ['Date,Exercise,Reps\n2024-03-14,Ab Crunch,20', { exerciseKeys: ['ab crunch'] }, ['2024-03-14: 20']],
    [
      'Date,Exercise,Weight,Reps\n2024-03-14,Sit Up,0,20\n2024-03-14,Sit Up,5,8',
      { exerciseKeys: ['sit up', 'sit up +weight'] },
      ['2024-03-14: 20 8'],
    ],
  ])('asks about %j and applies %j', async (text, answers, datedSets) => {
    expect(await readText(text, { answers })).toMatchObject({ questions: Object.keys(answers), datedSets })
  })

  it('does not ask for the order when both readings agree', async () => {
    expect((await readText('Date,Situps\n03/03/2024,20')).questions).toEqual([])
  })

  it.each([
    'Date,Push-ups,Squats,Total\n2024-03-14,9,20,29',
    'Date,Exercise,Reps\n2024-03-14,Cable Crunch,20',
    'Date,Activity,Count\n2024-03-14,Dips,20',
    'Date,Payee,Amount\n2024-03-14,Bakery,-4.20\n2024-03-15,Refund,12.99',
    'Date,Steps\n2024-03-14,9000',
  ])('suggests nothing in %j', async text => {
    const { source, workouts } = await readText(text)
    expect([mayHoldSitUps(source), workouts]).toEqual([false, []])
  })
})

it('skips each invalid row with its reason', async () => {
  const rows = [
    'Date,Sit-ups,Notes',
    '2024-03-14,20,fine, really',
    '2024-03-15,about 20',
    '',
    '2024-02-30,20',
    '1924-03-16,20',
    '2099-03-16,20',
    '2024-03-17,20,15,12',
    '2024-03-18,45001',
    '2024-03-19,rest',
    ',160',
  ]
  const { datedSets, skippedRows } = await readText(rows.join('\n'))
  expect(datedSets).toEqual(['2024-03-14: 20'])
  expect(skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
    '3 unreadableReps',
    '5 unreadableDate',
    '6 unreadableDate',
    '7 futureDate',
    '8 extraCells',
    '9 tooManyReps',
    '10 noReps',
    '11 noDate',
  ])
})

describe('a column of names', () => {
  it.each([
    ['Date,Name,Sit-ups\n2024-03-14,Anna,20\n2024-03-14,Ben,35\n2024-03-15,anna,25', ['Anna', 'Ben']],
    [
      'Athlete,Date,Exercise,Reps\nAnna,2024-03-14,Crunch,20\n,2024-03-15,Crunch,25\nBen,2024-03-14,Crunch,35',
      ['Crunch · Anna', 'Crunch · Ben'],
    ],
  ])('with several people asks whose rows to take, and suggests none (%#)', async (text, expectedNames) => {
    const { source, questions, datedSets } = await readText(text)
    expect([questions, datedSets]).toEqual([['exerciseKeys'], []])
    expect(source.exercises.map(({ name }) => name)).toEqual(expectedNames)
    const answers = { exerciseKeys: [source.exercises[0].key] }
    expect((await readText(text, { answers })).datedSets).toEqual(['2024-03-14: 20', '2024-03-15: 25'])
  })

  it.each([
    ['one person', 'Date,Name,Sit-ups\n2024-03-14,Anna,20\n2024-03-14,ANNA,25\n,Total,45'],
    ['exercises', 'Date,Name,Reps\n2024-03-14,Sit-ups,20\n2024-03-14,Dips,9\n2024-03-14,Crunch,25'],
  ])('with %s needs no question', async (_, text) => {
    expect(await readText(text)).toMatchObject({ questions: [], datedSets: ['2024-03-14: 20 25'] })
  })
})

describe('an unreadable file', () => {
  it.each([
    ['wrongEncoding', Buffer.from('\ufeffDate\tSit-ups\r\n2024-03-14\t20', 'utf16le').toString()],
    ['emptyFile', ''],
    ['emptyFile', ' \n,,\n'],
    ['headerOnly', 'Date,Sit-ups\n'],
    ['noDates', 'Day,Sit-ups\n1,"12, 10, 10"\n2,12/10/10'],
    ['noDates', 'Dear diary, I did my sit-ups.\nMore tomorrow.'],
    ['noYear', 'Date,Sit-ups\n14 Mar,20\n3/15,20'],
    ['noCounts', 'Date,Mood\n2024-03-14,good'],
    ['multipleTables', 'Date,Dips,Date,Sit-ups\n2024-03-14,9,2024-04-14,30'],
    ['multipleTables', 'Date,Sit-ups\n2024-03-14,20\n\nDate,Dips\n2024-03-14,9'],
    ['multipleTables', 'Sit-ups\nDate,Reps\n2024-03-14,20\nDips\nDate,Reps\n2024-03-14,9'],
    ['multipleTables', 'Date,Exercise 1,Reps 1,Exercise 2,Reps 2\n2024-03-14,Crunch,20,Dips,9'],
    ['multipleTables', 'Date,Sit-ups,Date,Sit-ups\n2024-03-14,20,2024-04-14,30'],
    ['unclosedQuote', 'Date,Sit-ups,Notes\n2024-03-14,20,"sore\n2024-03-15,20,'],
    ['unclosedQuote', 'Date,Sit-ups,Notes\n2024-03-14,20,"sore\n2024-03-15,20,"fine"\n'],
    ['tooManyRows', 'a,1\n'.repeat(MAX_IMPORT_ROWS + 1)],
  ])('rejects with %s (%#)', async (code, text) => {
    await expect(readText(text)).rejects.toMatchObject({ code })
  })

  it.each([
    ['tooLarge', 'log.csv', 50_000_001],
    ['archiveFile', 'Loop Habits CSV.ZIP', 1],
    ['workbookFile', 'log.xlsx', 1],
    ['jsonFile', 'upfold-backup.json', 1],
  ])('rejects with %s before reading', async (code, fileName, sizeBytes) => {
    await expect(readImportSource({ fileName, sizeBytes, readText: expect.unreachable })).rejects.toMatchObject({
      code,
    })
  })
})

it('rejects any table or gives workouts that the API accepts', async () => {
  const cellArbitrary = fc.oneof(
    fc.constantFrom('Date', 'Sit-ups', 'Exercise', 'Sets', 'Reps', '', '2024-03-14', '3/4/24', '3x20', '1e9', '25'),
    fc.string({ maxLength: 6 })
  )
  const rowArbitrary = fc.array(cellArbitrary, { maxLength: 4 }).map(cells => cells.join())
  const property = fc.asyncProperty(rowArbitrary, fc.array(rowArbitrary), async (header, rows) => {
    const text = [`Date,Sit-ups,${header}`, ...rows.map((row, index) => (index % 2 ? row : `2024-03-14,${row}`))]
    const result = await readText(text.join('\n')).catch(error => void expect(error).toBeInstanceOf(ImportError))
    for (const workout of result?.workouts ?? []) expect(fileWorkoutSchema.parse(workout)).toEqual(workout)
  })
  await fc.assert(property, { seed: 1, numRuns: 200 })
})
