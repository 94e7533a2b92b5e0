import { join } from 'node:path'

import { copyLiteRtRuntime } from './browser/litert-runtime'
import { runExpoInForeground } from './expo-cli'
import { PROJECT_ROOT } from './project-root'

copyLiteRtRuntime()
// `expo export` would read a directory argument after a boolean flag, such as --clear, as that flag's value.
runExpoInForeground(['export', '--platform', 'web', ...process.argv.slice(2)], join(PROJECT_ROOT, 'dev'))
