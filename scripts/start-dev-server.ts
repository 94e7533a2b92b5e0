import { copyLiteRtRuntime } from './browser/litert-runtime'
import { runExpo } from './expo-cli'

copyLiteRtRuntime()
runExpo(['start', 'dev', '--web', ...process.argv.slice(2)])
