// Expo transpiles this file only; tsx loads the TypeScript file that it re-exports.
import 'tsx/cjs'

export { default } from '../app.config.ts'
