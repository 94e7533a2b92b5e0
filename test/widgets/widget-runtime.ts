import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { promisify } from 'node:util'
import vm from 'node:vm'
import { transformFileSync } from '@babel/core'

export type LayoutNode = {
  type: string
  props: {
    text?: string
    timerInterval?: { lower: number; upper: number }
    modifiers?: { $type: string }[]
    children?: LayoutNode | (LayoutNode | false)[]
  }
}

const LIBRARY_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('expo-widgets/package.json'))

const readLibraryFile = (filePath: string) => readFileSync(path.join(LIBRARY_DIRECTORY, filePath), 'utf8')

/** The node types that the extension draws. Any other renders as nothing in a release build. */
export const getSupportedViewTypes = () =>
  [...readLibraryFile('ios/Widgets/DynamicView.swift').matchAll(/case "(\w+)":/g)].map(match => match[1])

/** Compiles a file in `mobile/widgets/ios` as Metro does, and returns the layout string that it exports. */
export const compileLayout = (fileName: string, exportName: string, isDev: boolean) => {
  const result = transformFileSync(path.resolve('mobile/widgets/ios', fileName), {
    envName: isDev ? 'development' : 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  })
  const exports: Record<string, string> = {}
  vm.runInNewContext(result.code, { exports, require: () => ({}) })
  return exports[exportName]
}

/** Builds the extension's JavaScript bundle with the library's own script, and loads it in an empty context. */
export const loadWidgetRuntime = async () => {
  await promisify(execFile)(process.execPath, [path.join(LIBRARY_DIRECTORY, 'scripts/build-bundle.mjs')], {
    env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
  })
  const context = vm.createContext()
  vm.runInContext(readLibraryFile('bundle/build/ExpoWidgets.bundle'), context)

  return <Result = LayoutNode>(layout: string | undefined, props: unknown, environment: object): Result => {
    const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`
    return JSON.parse(vm.runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${call})`, context))
  }
}

export const flattenNodes = (node: LayoutNode): LayoutNode[] => [
  node,
  ...[node.props.children].flat().flatMap(child => (child ? flattenNodes(child) : [])),
]
