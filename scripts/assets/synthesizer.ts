export const SAMPLE_RATE = 22_050

const ATTACK_SECONDS = 0.004
const RELEASE_SECONDS = 0.025

type Note = { frequencyHz: number; startSeconds: number; durationSeconds: number }

export type Cue = {
  notes: Note[]
  /** Amplitude of each harmonic, starting with the fundamental. */
  harmonicGains: number[]
  /** Time constant of each note's exponential decay; `Infinity` sustains the note. */
  decaySeconds: number
  /** Largest absolute sample value, from 0 to 1. */
  peakAmplitude: number
}

/** A raised cosine from 0 to 1, constant where `progress` is outside that range. */
const getRampGain = (progress: number): number => (1 - Math.cos(Math.PI * Math.min(Math.max(progress, 0), 1))) / 2

const sampleNote = (cue: Cue, note: Note, timeSeconds: number): number => {
  const elapsedSeconds = timeSeconds - note.startSeconds
  if (elapsedSeconds < 0) return 0
  const envelope =
    getRampGain(elapsedSeconds / ATTACK_SECONDS) *
    Math.exp(-elapsedSeconds / cue.decaySeconds) *
    getRampGain((note.durationSeconds - elapsedSeconds) / RELEASE_SECONDS)
  const phase = 2 * Math.PI * note.frequencyHz * elapsedSeconds
  return envelope * cue.harmonicGains.reduce((sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)), 0)
}

/** Returns mono samples at `SAMPLE_RATE` that start and end at zero, so that playback does not click. */
export const synthesizeCue = (cue: Cue): number[] => {
  const durationSeconds = Math.max(...cue.notes.map(note => note.startSeconds + note.durationSeconds))
  const samples = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE) + 1 }, (_, index) =>
    cue.notes.reduce((sum, note) => sum + sampleNote(cue, note, index / SAMPLE_RATE), 0)
  )
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0)
  return samples.map(sample => (sample * cue.peakAmplitude) / maxAmplitude)
}
