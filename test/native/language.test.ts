import { expect, jest, test } from '@jest/globals'
import { generateMessageId } from '@lingui/message-utils/generateMessageId'
import { AppRegistry, Platform } from 'react-native'

import catalog from '@/mobile/text/catalogs/de.json'

import { storedItems } from './modules/async-storage'
import { sqliteModule } from './modules/sqlite'
import { systemSurfaces } from './modules/widgets'
import { expectHeading, mountApp, startProcess, unmountApp } from './support/app-driver'

const translateText = (message: string) => JSON.parse(catalog)[generateMessageId(message)][0]

// The phone is in English, and an earlier process saved German.
storedItems.set('upfold.language-settings', JSON.stringify({ language: 'de', countingLanguage: 'interface' }))
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')
startProcess()

if (Platform.OS === 'android') {
  test('the widget task uses the saved language without a screen', async () => {
    const [, getTask] = registerHeadlessTask.mock.calls.find(([taskKey]) => taskKey === 'RNWidgetBackgroundTask')
    await getTask()({ widgetName: 'TodayWidget', widgetId: 1, widgetAction: 'WIDGET_UPDATE', width: 160, height: 160 })
    const expectedLabel = translateText('Open the app to start your way to 200 sit-ups')
    expect(systemSurfaces.widgetLabels.get('TodayWidget')).toContain(expectedLabel)
  })
}

test('the recovery screen uses the saved language when the database does not open', async () => {
  jest.spyOn(sqliteModule.NativeDatabase.prototype, 'initAsync').mockRejectedValue(new Error('disk I/O error'))
  await mountApp()
  expectHeading(translateText('Your data can’t be opened'))
  await unmountApp()
})
