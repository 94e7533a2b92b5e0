import {
  advanceClock,
  enableSimulatedInput,
  getButton,
  openScenario,
  pressButton,
  selectOption,
  switchCountMode,
  tapReps,
} from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import {
  DAY_ONE_SETS,
  expectGroup,
  expectHeading,
  expectRepCount,
  expectText,
  getCues,
  pollPage,
  setVisibility,
} from './support/page-helpers'

const SECRET_WORD = 'marmalade'

const readActiveSources = () => {
  const { simulatedRecognizer, simulatedCamera, services } = window.upfoldDev
  const sources = { Voice: simulatedRecognizer, Camera: simulatedCamera, Chest: services.accelerometer }
  return Object.keys(sources).filter(mode => sources[mode].isActive())
}

const sayText = (page, transcript, isFinal = true) =>
  page.evaluate(args => window.upfoldDev.simulatedRecognizer.emitTranscript(...args), [transcript, isFinal])

const REP_PERFORMERS = {
  Tap: async (page, repCount) => {
    await tapReps(page, repCount)
    await pressButton(page, 'Finish set')
  },
  Voice: async (page, repCount) => {
    await sayText(page, `pass me the ${SECRET_WORD}`)
    for (let rep = 1; rep <= repCount; rep += 1) await sayText(page, String(rep))
  },
  Camera: (page, repCount) => page.evaluate(count => window.upfoldDev.simulatedCamera.performSitUps(count), repCount),
  Chest: (page, repCount) =>
    page.evaluate(count => window.upfoldDev.services.accelerometer.performSitUps(count), repCount),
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
    otherStores: [...(await indexedDB.databases()), ...(await caches.keys())],
  }
}

const openMode = async (page, scenario, mode) => {
  await page.clock.install()
  await openScenario(page, scenario)
  await enableSimulatedInput(page)
  if (scenario === 'resume') await pressButton(page, 'Resume')
  await switchCountMode(page, mode)
  await pollPage(page, readActiveSources).toEqual([mode])
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
}

for (const [mode, performReps] of Object.entries(REP_PERFORMERS)) {
  test(`${mode}: from Start to the summary, with no foreign request and no stored frame or transcript`, async ({
    page,
    context,
    baseURL,
  }) => {
    const requestOrigins = new Set()
    context.on('request', request => requestOrigins.add(new URL(request.url()).origin))
    await openScenario(page, 'ready')
    await enableSimulatedInput(page)
    await selectOption(page, mode)
    const initialLength = (await page.evaluate(readBrowserStorage)).content.length
    await pressButton(page, 'Start')
    for (const [setIndex, repCount] of DAY_ONE_SETS.entries()) {
      if (setIndex > 0) {
        await expectHeading(page, 'Rest')
        await pollPage(page, readActiveSources).toEqual([])
        await advanceClock(page, 60_000)
      }
      await expectHeading(page, `Set ${setIndex + 1} of 5`)
      await pollPage(page, readActiveSources).toEqual(mode === 'Tap' ? [] : [mode])
      await performReps(page, repCount)
    }
    await expectGroup(page, 'Total reps, 60')
    expect((await getCues(page, 'speech')).at(-1)).toBe('Workout finished. 60 reps. Day passed.')
    expect(await page.evaluate(readActiveSources)).toEqual([])
    expect([...requestOrigins]).toEqual([baseURL])
    // A file cannot be read while a background write changes it.
    await expect(async () => {
      const { content, otherStores } = await page.evaluate(readBrowserStorage)
      expect(content).toContain('SQLite format 3')
      expect(content).not.toContain(SECRET_WORD)
      expect(content.length - initialLength).toBeLessThan(10_000)
      expect(otherStores).toEqual([])
    }).toPass({ timeout: 10_000 })
  })
}

test('a partial result at the target that is then revised does not end the set', async ({ page }) => {
  await openMode(page, 'resume', 'Voice')
  await sayText(page, 'eight')
  await sayText(page, 'nine')
  await sayText(page, 'ten', false)
  await expectRepCount(page, 10)
  await page.clock.runFor(1500)
  await sayText(page, 'tennis is on tonight')
  await page.clock.runFor(5000)
  await expectRepCount(page, 9)
  await sayText(page, 'ten', false)
  await page.clock.runFor(2100)
  await expectHeading(page, 'Rest')
})

test('counting continues from the screen after an undo and a change of mode', async ({ page }) => {
  await openMode(page, 'resume', 'Voice')
  await sayText(page, 'eight')
  await pressButton(page, 'Undo')
  await pressButton(page, 'Undo')
  await sayText(page, 'next')
  await expectRepCount(page, 7)
  await page.clock.resume()
  await switchCountMode(page, 'Camera')
  await pollPage(page, readActiveSources).toEqual(['Camera'])
  await REP_PERFORMERS.Camera(page, 2)
  await expectRepCount(page, 9)
})

test('the max set warns, a rep cancels its end, and it never ends while the recogniser is down', async ({ page }) => {
  await openMode(page, 'last-set', 'Voice')
  const spokenCount = (await getCues(page, 'speech')).length
  await sayText(page, 'fifteen')
  await page.clock.runFor(9000)
  expect(await getCues(page, 'sound')).toContain('warning')
  await sayText(page, 'sixteen')
  await page.clock.runFor(9000)
  await page.evaluate(() => window.upfoldDev.simulatedRecognizer.setListening(false))
  await page.clock.runFor(30_000)
  await expectRepCount(page, 16)
  expect((await getCues(page, 'speech')).slice(spokenCount).join(' ')).not.toMatch(/\d|next/i)
  await page.evaluate(() => window.upfoldDev.simulatedRecognizer.setListening(true))
  await page.clock.runFor(10_100)
  await page.clock.resume()
  await expectGroup(page, 'Total reps, 62')
})

test('with no body for 10 s the camera offers tap mode, and the max set stays open', async ({ page }) => {
  await openMode(page, 'last-set', 'Camera')
  await REP_PERFORMERS.Camera(page, 1)
  expect(await getCues(page, 'speech')).toContain('You’re in view.')
  await page.evaluate(() => window.upfoldDev.simulatedCamera.setBodyVisible(false))
  await page.clock.runFor(15_000)
  await expectText(page, 'The camera can’t see you')
  await pressButton(page, 'Count by tap')
  await pollPage(page, readActiveSources).toEqual([])
  await expectRepCount(page, 15)
})

test('the microphone is released in the background and listens again on return', async ({ page }) => {
  await openMode(page, 'resume', 'Voice')
  await setVisibility(page, 'hidden')
  await pollPage(page, readActiveSources).toEqual([])
  await page.clock.resume()
  await setVisibility(page, 'visible')
  await pollPage(page, readActiveSources).toEqual(['Voice'])
  await sayText(page, 'eight')
  await expectRepCount(page, 8)
})

test('on the chest, the screen ignores everything but a long press', async ({ page }) => {
  await openMode(page, 'resume', 'Chest')
  await page.mouse.click(195, 400)
  await getButton(page, 'Quit').click({ force: true })
  await expectRepCount(page, 7)
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await page.mouse.move(195, 400)
  await page.mouse.down()
  await page.clock.runFor(1000)
  await page.mouse.up()
  await expect(getButton(page, 'Undo')).toBeVisible()
  await page.clock.runFor(500)
  await pressButton(page, 'Undo')
  await page.clock.runFor(6100)
  await expectText(page, 'Press and hold to unlock')
  await REP_PERFORMERS.Chest(page, 2)
  await expectRepCount(page, 8)
})

test('every failure names its cause, falls back to tap and keeps the count', async ({ page }) => {
  const failureCases = [
    ['Voice', 'recognizerUnavailable', 'Speech recognition is off'],
    ['Voice', 'languageUnavailable', 'English speech isn’t installed'],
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
