export const audioOutput = { players: new Set<AudioPlayer>(), playCount: 0, utterances: [] as string[] }

/** `AudioModule.kt`: `remove` only unregisters a player. It lives until `release`, after which every call throws. */
class AudioPlayer extends globalThis.expo.SharedObject {
  constructor() {
    super()
    audioOutput.players.add(this)
  }

  assertAlive() {
    if (!audioOutput.players.has(this)) throw new Error('Cannot use shared object that was already released')
  }

  async seekTo() {
    this.assertAlive()
  }

  play() {
    this.assertAlive()
    audioOutput.playCount++
  }

  pause() {
    this.assertAlive()
  }

  remove() {
    this.assertAlive()
  }

  release() {
    audioOutput.players.delete(this)
  }
}

export const audioModule = {
  AudioPlayer,
  AudioRecorder: class extends globalThis.expo.SharedObject {},
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
}

const UTTERANCE_DURATION_MS = 300

export const speechModule = Object.assign(new globalThis.expo.NativeModule(), {
  getVoices: async () => [],
  stop: async () => {},
  speak: async (id: string, text: string) => {
    audioOutput.utterances.push(text)
    setTimeout(() => speechModule.emit('Exponent.speakingDone', { id }), UTTERANCE_DURATION_MS)
  },
})
