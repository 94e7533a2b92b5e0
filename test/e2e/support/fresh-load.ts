import { isDeepStrictEqual } from 'node:util'

import { getButton, openTab } from '@/scripts/browser/app-driver'

import { waitForPressGuard } from './controls'
import { test as base, expect } from './fixtures'
import { waitForQueries } from './page-helpers'

/** On these tabs a radio button selects a view. Elsewhere it changes a stored setting. */
const TABS_WITH_VIEWS = ['Plan', 'Progress', 'History']
/** A same-origin document that does not open the database. */
const IDLE_PATH = '/metadata.json'
const CLOCK_OFFSET_KEY = 'upfold-dev.clockOffsetMs'

/** Runs in the page. Returns null while another screen covers the tabs. */
const readVisibleTab = () => {
  const findVisible = selector =>
    [...document.querySelectorAll(selector)].find(element => !element.closest('[aria-hidden="true"]'))
  const name = findVisible('[role="tab"][aria-selected="true"]')?.ariaLabel
  if (!name) return null
  const main = findVisible('main')
  const listValues = (selector, getValue) => [...main.querySelectorAll(selector)].flatMap(getValue)
  const getLines = element => element.innerText.split('\n')
  return {
    name,
    lines: getLines(main),
    bannerLines: listValues('[role="alert"], [role="status"]', getLines),
    activeLabels: listValues('[aria-checked="true"], [aria-expanded="true"]', element => element.ariaLabel),
    inactiveLabels: listValues('[aria-checked="false"], [aria-expanded="false"]', element => element.ariaLabel),
    periodTitle: main.querySelector('[aria-live]')?.textContent,
  }
}

/** Runs in the page. The database files, the flags, and the state of the stand-ins. */
const exportDevice = async () => {
  const readFiles = async (directory, path) => {
    const files = []
    for await (const [name, handle] of directory) {
      if (handle.kind === 'directory') files.push(...(await readFiles(handle, [...path, name])))
      else files.push({ path, name, bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()) })
    }
    return files
  }
  return {
    files: await readFiles(await navigator.storage.getDirectory(), []),
    storageItems: { ...localStorage },
    hasNotificationPermission: (await window.upfoldDev.services.notifier.getPermissionStatus()) === 'granted',
  }
}

/** Runs in the page. */
const importDevice = async ({ files, storageItems, hasNotificationPermission }) => {
  for (const { path, name, bytes } of files) {
    let directory = await navigator.storage.getDirectory()
    for (const segment of path) directory = await directory.getDirectoryHandle(segment, { create: true })
    const handle = await directory.getFileHandle(name, { create: true })
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable())
  }
  localStorage.clear()
  Object.assign(localStorage, storageItems)
  sessionStorage.hasNotificationPermission = hasNotificationPermission
}

/** Runs in the page, before the app. */
const restoreNotificationPermission = () =>
  Object.defineProperty(window, 'upfoldDev', {
    set: ({ services }) => sessionStorage.hasNotificationPermission === 'true' && services.notifier.requestPermission(),
  })

/** The control that takes the view of `freshTab` one step towards that of `tab`, or null if they are the same. */
const findViewControl = (freshPage, freshTab, tab) => {
  const label = tab.activeLabels.find(activeLabel => freshTab.inactiveLabels.includes(activeLabel))
  if (label) return freshPage.getByRole('main').getByLabel(label, { exact: true })
  if (freshTab.periodTitle === tab.periodTitle) return null
  const direction = Date.parse(`1 ${tab.periodTitle}`) > Date.parse(`1 ${freshTab.periodTitle}`) ? 'Next' : 'Previous'
  return getButton(freshPage, tab.name === 'History' ? `${direction} month` : /^Previous /)
}

/** The trainee's choice of view: the checked options, the expanded rows and the period. */
const getView = ({ activeLabels, periodTitle }) => ({ activeLabels, periodTitle })

/** Goes from the default view to that of `tab`. Resolves to whether they differ. */
const selectView = async (freshPage, tab) => {
  if (!TABS_WITH_VIEWS.includes(tab.name)) return false
  await waitForQueries(freshPage)
  const findControl = async () => findViewControl(freshPage, await freshPage.evaluate(readVisibleTab), tab)
  let hasChanged = false
  while (await findControl()) {
    // The previous press may not have been rendered yet.
    await waitForPressGuard(freshPage)
    await (await findControl())?.click({ timeout: 5000 })
    hasChanged = true
  }
  return hasChanged
}

/** Rounds the clock offset down to 30 s, so that the time that passes with each step does not force a new load. */
const roundClockOffset = device => ({
  ...device,
  storageItems: {
    ...device.storageItems,
    [CLOCK_OFFSET_KEY]: Math.floor(Number(device.storageItems[CLOCK_OFFSET_KEY]) / 30_000),
  },
})

/**
 * Returns a check that the visible tab of `page` shows what a launch on a copy of its device shows. Call it after every
 * step. A banner that appeared while the tab was visible may be the result of a press, so it is exempt until the tab is left.
 */
const createFreshLoadCheck = (page, freshPage) => {
  let loadedDevice = null
  /** By tab name, the views of `freshPage` that are no longer the default. */
  const changedViews = new Map()
  /** The fresh load of the previous check, unless the tab has been left since. */
  let previousTab = null

  const showFreshTab = async tab => {
    const device = await page.evaluate(exportDevice)
    const shownTab = await freshPage.evaluate(readVisibleTab)
    const canSelectView = !changedViews.has(tab.name) || isDeepStrictEqual(changedViews.get(tab.name), getView(tab))
    const isReusable = canSelectView && isDeepStrictEqual(roundClockOffset(device), loadedDevice)
    loadedDevice = null
    if (!isReusable) {
      changedViews.clear()
      await freshPage.goto(IDLE_PATH)
      await freshPage.evaluate(importDevice, device)
      await freshPage.goto(`/${tab.name.toLowerCase()}`)
      await freshPage.getByRole('tablist').waitFor()
    } else if (shownTab.name !== tab.name) await openTab(freshPage, tab.name)
    if (await selectView(freshPage, tab)) changedViews.set(tab.name, getView(tab))
    return roundClockOffset(device)
  }

  const expectSameContent = async () => {
    const [tab, freshTab] = await Promise.all([page, freshPage].map(source => source.evaluate(readVisibleTab)))
    if (!tab) return
    const isExempt = line =>
      tab.name === previousTab?.name &&
      tab.bannerLines.includes(line) &&
      ![...previousTab.lines, ...freshTab.lines].includes(line)
    expect([...tab.lines.filter(line => !isExempt(line)), ...tab.activeLabels]).toEqual([
      ...freshTab.lines,
      ...freshTab.activeLabels,
    ])
    previousTab = freshTab
  }

  // The step may still be taking effect, in which case the copy is made again.
  return () =>
    expect(async () => {
      const tab = await page.evaluate(readVisibleTab)
      if (tab?.name !== previousTab?.name) previousTab = null
      if (!tab) return
      const device = await showFreshTab(tab)
      await expect(expectSameContent).toPass({ intervals: [50], timeout: 3000 })
      loadedDevice = device
    }, 'the visible tab shows what a fresh load shows').toPass({ intervals: [50], timeout: 45_000 })
}

export const test = base.extend({
  expectFreshContent: async ({ browser, page }, use) => {
    const freshPage = await browser.newPage()
    await freshPage.addInitScript(restoreNotificationPermission)
    await use(createFreshLoadCheck(page, freshPage))
    await freshPage.close()
  },
})
