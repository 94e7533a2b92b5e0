import { pickImportFile } from '../import-driver'
import { chooseOption, clickButton, defineState, type ScreenState, type Step } from './state-steps'

const openImport: Step = page => page.goto('/import')

const pickFile = (file: string | Buffer): Step[] => [openImport, page => pickImportFile(page, file)]

const importStrongFile = [...pickFile('strong-ios.csv'), clickButton('Import 3 workouts')]
const reopenImport = [clickButton('Done'), clickButton('Import history')]

const pickStalledFile: Step = async page => {
  await page.evaluate('void (Blob.prototype.text = () => new Promise(() => {}))')
  await pickImportFile(page, 'loop.csv')
}

export const IMPORT_STATES: Record<string, ScreenState> = {
  'extra-set-dialog': defineState('rest-day', 'Start extra set', clickButton('Extra set')),
  'extra-set-during-workout': defineState('resume', 'End it and start', clickButton('Extra set')),
  'import-refused': defineState('fresh', 'No dates were found', ...pickFile(Buffer.from('Day,Sit-ups\n1,20'))),
  'import-no-sit-ups': defineState('fresh', 'No sit-ups found', ...pickFile(Buffer.from('Date,Dips\n2024-03-14,9'))),
  'import-progress': defineState('fresh', 'Reading your file', openImport, pickStalledFile),
  'import-date-question': defineState('fresh', 'Day first', ...pickFile('sheet-sets.csv')),
  'import-exercise-question': defineState('fresh', 'Deadlift', ...pickFile('strong-ios.csv'), clickButton('Exercises')),
  'import-preview': defineState(
    'fresh',
    'Reps found',
    ...pickFile('sheet-sets.csv'),
    chooseOption('Day first, 01/02/2024 is Thursday, February 1, 2024'),
    clickButton('Continue')
  ),
  'import-skipped-rows': defineState('fresh', 'Row 5', ...pickFile('strong-ios.csv'), clickButton('Another exercise')),
  'import-done': defineState('fresh', 'Reps added', ...importStrongFile),
  'import-undo-dialog': defineState(
    'fresh',
    'leave your history',
    ...importStrongFile,
    clickButton('Undo this import')
  ),
  'import-start': defineState('fresh', 'Earlier imports', ...importStrongFile, ...reopenImport),
  'import-overlap': defineState('fresh', 'Same or separate?', ...importStrongFile, ...reopenImport, page =>
    pickImportFile(page, Buffer.from('Date,Sit-ups\n2024-05-06,12345\n2024-05-21,55'))
  ),
}
