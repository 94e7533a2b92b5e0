import { copyLiteRtRuntime } from './browser/litert-runtime'
import { runExpo } from './expo-cli'

copyLiteRtRuntime()
runExpo(['export', '--platform', 'web', ...process.argv.slice(2), 'dev'])
