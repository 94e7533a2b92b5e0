import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { IMAGE_SPECS, renderImage } from './assets/images'
import { SOUND_CUES } from './assets/sound-cues'
import { SAMPLE_RATE, synthesizeCue } from './assets/synthesizer'
import { encodeWav } from './assets/wav'
import { launchChromium } from './browser/chromium'

const writeAsset = async (relativePath: string, content: Buffer): Promise<void> => {
  const outputPath = path.join('assets', relativePath)
  await mkdir(path.dirname(outputPath), { recursive: true })
  await writeFile(outputPath, content)
  console.log(`${outputPath}: ${content.length} bytes`)
}

const generateAssets = async (): Promise<void> => {
  for (const [name, cue] of Object.entries(SOUND_CUES)) {
    await writeAsset(`sounds/${name}.wav`, encodeWav(synthesizeCue(cue), SAMPLE_RATE))
  }

  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    for (const [name, spec] of Object.entries(IMAGE_SPECS)) {
      await writeAsset(`images/${name}.png`, await renderImage(page, spec))
    }
  } finally {
    await browser.close()
  }
}

void generateAssets()
