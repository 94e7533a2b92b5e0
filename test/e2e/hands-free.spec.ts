import {
  getButton,
  openScenario,
  pressButton,
  selectDefaultCountMode,
  switchCountMode,
  tapReps,
  tapSets,
} from '@/scripts/browser/app-driver'
import { advanceClock, emitTranscript, enableSimulatedInput, waitForLatestCopy } from '@/scripts/browser/device-driver'
import { sampleCases } from '@/test/support/sample-cases'

import { pauseClock } from './support/controlled-clock'
import { expect, test } from './support/fixtures'
import {
  DAY_ONE_SETS,
  expectGroup,
  expectHeading,
  expectRepCount,
  expectText,
  getCues,
  pollPage,
  REP_SIMULATORS,
  setVisibility,
} from './support/page-helpers'

const SECRET_WORD = 'marmalade'

const readActiveSources = () => {
  const { simulatedRecognizer, simulatedCamera, services } = window.upfoldDev
  const sources = { Voice: simulatedRecognizer, Camera: simulatedCamera, Chest: services.accelerometer }
  return Object.keys(sources).filter(mode => sources[mode].isActive())
}

const performSet = async (page, mode, reps) => {
  if (mode === 'Tap') return tapSets(page, [reps])
  if (mode === 'Voice') await emitTranscript(page, `pass me the ${SECRET_WORD}`)
  await REP_SIMULATORS[mode](page, reps)
}

/** Everything that the origin has stored, with the database files decoded as Latin-1. */
const readBrowserStorage = async () => {
  const readDirectory = async directory => {
    let content = ''
    for await (const handle of directory.values()) {
      content +=
        handle.kind === 'directory'
          ? await readDirectory(handle)
          : new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer())
    }
    return content
  }
  return {
    content:
      (await readDirectory(await navigator.storage.getDirectory())) + JSON.stringify([localStorage, sessionStorage]),
    databasesAndCaches: [...(await indexedDB.databases()), ...(await caches.keys())],
  }
}

const openSetWithPausedClock = async (page, scenario, mode) => {
  await page.clock.install()
  await openScenario(page, scenario)
  await enableSimulatedInput(page)
  if (scenario === 'resume') await pressButton(page, 'Resume')
  await switchCountMode(page, mode)
  await pollPage(page, readActiveSources).toEqual([mode])
  await pauseClock(page)
}

for (const mode of sampleCases(['Tap', ...Object.keys(REP_SIMULATORS)], 2)) {
  test(`${mode}: from Start to the summary, with no cross-origin request and no stored frame or transcript`, async ({
    page,
    context,
    baseURL,
  }) => {
    const requestOrigins = new Set()
    context.on('request', request => requestOrigins.add(new URL(request.url()).origin))
    await openScenario(page, 'ready')
    // The automatic copy of the database is part of the initial size.
    await waitForLatestCopy(page)
    const initialLength = (await page.evaluate(readBrowserStorage)).content.length
    await enableSimulatedInput(page)
    await selectDefaultCountMode(page, mode)
    await pressButton(page, 'Start')
    for (const [setIndex, reps] of DAY_ONE_SETS.entries()) {
      if (setIndex > 0) {
        await expectHeading(page, 'Rest')
        await pollPage(page, readActiveSources).toEqual(mode === 'Voice' ? [mode] : [])
        await advanceClock(page, 60_000)
      }
      await expectHeading(page, `Set ${setIndex + 1} of 5`)
      await pollPage(page, readActiveSources).toEqual(mode === 'Tap' ? [] : [mode])
      await performSet(page, mode, reps)
    }
    await expectGroup(page, 'Total reps, 60')
    expect((await getCues(page, 'speech')).at(-1)).toContain('Workout finished. 60 reps. Day passed.')
    expect(await page.evaluate(readActiveSources)).toEqual([])
    expect([...requestOrigins]).toEqual([baseURL])
    // A file cannot be read while a background write changes it.
    await expect(async () => {
      const { content, databasesAndCaches } = await page.evaluate(readBrowserStorage)
      expect(content).toContain('SQLite format 3')
      expect(content).not.toContain(SECRET_WORD)
      expect(content.length - initialLength).toBeLessThan(10_000)
      expect(databasesAndCaches).toEqual([])
    }).toPass({ timeout: 10_000 })
  })
}

test('counting continues from the screen after an undo and a change of mode', async ({ page }) => {
  await openSetWithPausedClock(page, 'resume', 'Voice')
  await emitTranscript(page, 'eight')
  await pressButton(page, 'Undo')
  await pressButton(page, 'Undo')
  await emitTranscript(page, 'next')
  await expectRepCount(page, 7)
  await page.clock.resume()
  await switchCountMode(page, 'Camera')
  await pollPage(page, readActiveSources).toEqual(['Camera'])
  await REP_SIMULATORS.Camera(page, 2)
  await expectRepCount(page, 9)
})

test('the camera says when it is too dark, and with no body for 10 s it offers tap mode on every screen size', async ({
  page,
}) => {
  await openSetWithPausedClock(page, 'last-set', 'Camera')
  await REP_SIMULATORS.Camera(page, 1)
  await page.evaluate(() => window.upfoldDev.simulatedCamera.setDark(true))
  await page.clock.runFor(9900)
  await expectText(page, 'It’s too dark')
  expect((await getCues(page, 'speech')).at(-1)).toContain('Turn on a light.')
  await page.evaluate(() => window.upfoldDev.simulatedCamera.setDark(false))
  await page.clock.runFor(500)
  await expect(page.getByText('It’s too dark')).toHaveCount(0)
  await page.evaluate(() => window.upfoldDev.simulatedCamera.setBodyVisible(false))
  await page.clock.runFor(10_500)
  await expectText(page, 'The camera can’t see you')
  await page.clock.resume()
  for (const [width, height] of [
    [844, 390],
    [360, 640],
    [320, 568],
  ]) {
    await page.setViewportSize({ width, height })
    await expect(getButton(page, 'Count by tap')).toBeInViewport({ ratio: 0.99 })
  }
  await pressButton(page, 'Count by tap')
  await pollPage(page, readActiveSources).toEqual([])
  await expectRepCount(page, 15)
})

test('the microphone is released in the background and listens again on return', async ({ page }) => {
  await openSetWithPausedClock(page, 'resume', 'Voice')
  await setVisibility(page, 'hidden')
  await pollPage(page, readActiveSources).toEqual([])
  await page.clock.resume()
  await setVisibility(page, 'visible')
  await pollPage(page, readActiveSources).toEqual(['Voice'])
  await emitTranscript(page, 'eight')
  await expectRepCount(page, 8)
})

test('on the chest, only a full slide or an accessibility action unlocks the screen', async ({ page }) => {
  await openSetWithPausedClock(page, 'resume', 'Chest')
  const handle = await page.getByTestId('unlock-handle').boundingBox()
  const dragPointer = async (startX, endX, y = handle.y + handle.height / 2) => {
    await page.mouse.move(startX, y)
    await page.mouse.down()
    await page.clock.runFor(1000)
    for (const x of [(startX + endX) / 2, endX]) {
      await page.mouse.move(x, y)
      await page.clock.runFor(20)
    }
    await page.mouse.up()
  }
  await getButton(page, 'Quit').click({ force: true })
  await dragPointer(40, 360, 400)
  await dragPointer(50, 50)
  await dragPointer(50, 200)
  await dragPointer(100, 380)
  await expectRepCount(page, 7)
  await expectText(page, 'Slide to unlock')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await dragPointer(50, 340)
  await expect(getButton(page, 'Undo')).toBeVisible()
  await page.clock.runFor(500)
  await pressButton(page, 'Undo')
  await expectRepCount(page, 6)
  await page.clock.runFor(6100)
  await expectText(page, 'Slide to unlock')
  await page.clock.runFor(500)
  await getButton(page, 'Screen locked. Slide to unlock').press('Enter')
  await expect(getButton(page, 'Undo')).toBeVisible()
  expect(await getCues(page, 'sound')).toEqual(['unlock', 'unlock'])
})

test('a counting check is offered once, stores nothing, and leads to a mode that works', async ({ page }) => {
  await openScenario(page, 'resume')
  await enableSimulatedInput(page)
  await pressButton(page, 'Resume')
  await switchCountMode(page, 'Camera')
  await pressButton(page, 'Start check')
  await expectText(page, '0 of 3')
  await page.evaluate(() => window.upfoldDev.simulatedCamera.setFailure('cameraInUse'))
  await pressButton(page, 'Try Chest')
  await pollPage(page, readActiveSources).toEqual(['Chest'])
  await REP_SIMULATORS.Chest(page, 3)
  await expectText(page, 'That works')
  await pressButton(page, 'Done')
  await expectText(page, 'Slide to unlock')
  await expectRepCount(page, 7)
  await expect(getButton(page, 'Start check')).toHaveCount(0)
})

test('every failure names its cause, falls back to tap and keeps the count', async ({ page }) => {
  const failureCases = [
    ['Voice', 'recognizerUnavailable', 'Speech recognition is off'],
    ['Voice', 'languageUnavailable', 'Speech in English isn’t installed'],
    ['Voice', 'microphoneInterrupted', 'The microphone is in use'],
    ['Voice', 'recognizerFailed', 'Speech recognition stopped'],
    ['Camera', 'cameraDenied', 'Camera access is off'],
    ['Camera', 'cameraUnavailable', 'can’t count by camera'],
    ['Camera', 'cameraInUse', 'The camera is in use'],
    ['Camera', 'modelLoadFailed', 'Body tracking couldn’t start'],
    ['Chest', 'sensorUnavailable', 'No motion sensor found'],
  ]
  await openScenario(page, 'last-set')
  await enableSimulatedInput(page)
  for (const [index, [mode, failure, expectedTitle]] of failureCases.entries()) {
    await page.evaluate(value => {
      const { simulatedRecognizer, simulatedCamera, services } = window.upfoldDev
      for (const source of [simulatedRecognizer, simulatedCamera, services.accelerometer]) source.setFailure(value)
    }, failure)
    await switchCountMode(page, mode)
    await expect(page.getByRole('alert')).toContainText(expectedTitle)
    await tapReps(page, 1)
    await expectRepCount(page, 15 + index)
  }
  await pressButton(page, 'Dismiss')
  await expect(page.getByRole('alert')).toHaveCount(0)
})
