import { registerRootComponent } from 'expo'

import { createApp } from '@/mobile/app'

import { BareButtonPage } from './bare-button-page'
import { emulatePhoneInput } from './browser-input'
import { createDevEnvironment } from './dev-environment'
import { showOpenFailurePage } from './open-failure-page'
import { mountDevPanel } from './panel/dev-panel'
import { loadScenario } from './scenarios/load-scenario'

const startApp = async (): Promise<void> => {
  const url = new URL(location.href)
  if (url.searchParams.has('bare-button')) return registerRootComponent(BareButtonPage)

  emulatePhoneInput()
  const environment = createDevEnvironment()
  // The end-to-end tests and the benchmarks drive the stand-ins through this global.
  window.upfoldDev = environment
  mountDevPanel(environment)

  try {
    await environment.services.sqlDriver.openConnection()
  } catch (error) {
    return showOpenFailurePage(error)
  }

  const scenarioName = url.searchParams.get('scenario')
  if (scenarioName !== null) {
    await loadScenario(scenarioName, environment).catch(error => alert(`The scenario was not loaded: ${error}`))
    // A reload must keep the data instead of loading the scenario again.
    history.replaceState(null, '', location.pathname)
  }
  registerRootComponent(createApp(environment.services))
}

void startApp()
