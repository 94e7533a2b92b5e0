import { readFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'

export const readText = (...segments: string[]): string => readFileSync(path.join(...segments), 'utf8')

export const readJson = <Value>(...segments: string[]): Value => JSON.parse(readText(...segments))

export const readPlist = (...segments: string[]): Record<string, unknown> => ({ ...plist.parse(readText(...segments)) })
