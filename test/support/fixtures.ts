import { readFileSync } from 'node:fs'
import { join } from 'node:path'

export const readFixture = (fileName: string) => readFileSync(join(import.meta.dirname, '../fixtures', fileName))

export const readFixtureText = (fileName: string) => readFixture(fileName).toString()
