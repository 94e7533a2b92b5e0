import { defineState, pickImportFile, pressButton, selectOption, type ScreenState, type Step } from './state-steps'

const openImportLink: Step = page => page.goto('/import')

const pickFile = (file: string | Buffer): Step[] => [pressButton('Import history'), pickImportFile(file)]

const importStrongFile = [...pickFile('strong-ios.csv'), pressButton('Import 3 workouts')]
const reopenImport = [pressButton('Done'), pressButton('Import history')]

const stallFileReads: Step = page => page.evaluate('void (Blob.prototype.text = () => new Promise(() => {}))')

export const IMPORT_STATES: Record<string, ScreenState> = {
  'import-refused': defineState('fresh', 'No dates were found', ...pickFile(Buffer.from('Day,Sit-ups\n1,20'))),
  'import-no-sit-ups': defineState('fresh', 'No sit-ups found', ...pickFile(Buffer.from('Date,Dips\n2024-03-14,9'))),
  'import-progress': defineState(
    'fresh',
    'Reading your file',
    openImportLink,
    stallFileReads,
    pickImportFile('loop.csv')
  ),
  'import-date-question': defineState('fresh', 'Day first', ...pickFile('sheet-sets.csv')),
  'import-exercise-question': defineState('fresh', 'Deadlift', ...pickFile('strong-ios.csv'), pressButton('Exercises')),
  'import-preview': defineState(
    'fresh',
    'Reps found',
    ...pickFile('sheet-sets.csv'),
    selectOption('Day first, 01/02/2024 is Thursday, February 1, 2024'),
    pressButton('Continue')
  ),
  'import-skipped-rows': defineState('fresh', 'Row 5', ...pickFile('strong-ios.csv'), pressButton('Another exercise')),
  'import-done': defineState('fresh', 'Reps added', ...importStrongFile),
  'import-undo-dialog': defineState(
    'fresh',
    'leave your history',
    ...importStrongFile,
    pressButton('Undo this import')
  ),
  'import-start': defineState('fresh', 'Earlier imports', ...importStrongFile, ...reopenImport),
  'import-overlap': defineState(
    'fresh',
    'Same or separate?',
    ...importStrongFile,
    ...reopenImport,
    pickImportFile(Buffer.from('Date,Sit-ups\n2024-05-06,12345\n2024-05-21,55'))
  ),
}
