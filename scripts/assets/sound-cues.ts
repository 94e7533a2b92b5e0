import type { Cue } from './synthesizer'

// The cues differ in rhythm, pitch contour and timbre. Every fundamental is above 550 Hz, because a phone speaker
// attenuates lower frequencies.
export const SOUND_CUES: Record<string, Cue> = {
  // A soft tick.
  rep: {
    notes: [{ frequencyHz: 1320, startSeconds: 0, durationSeconds: 0.06 }],
    harmonicGains: [1, 0.25],
    decaySeconds: 0.016,
    peakAmplitude: 0.6,
  },
  // A chime on a rising C major arpeggio.
  'target-reached': {
    notes: [
      { frequencyHz: 1046.5, startSeconds: 0, durationSeconds: 0.4 },
      { frequencyHz: 1318.5, startSeconds: 0.1, durationSeconds: 0.4 },
      { frequencyHz: 1568, startSeconds: 0.2, durationSeconds: 0.5 },
      { frequencyHz: 2093, startSeconds: 0.3, durationSeconds: 0.65 },
    ],
    harmonicGains: [1, 0.3, 0.1],
    decaySeconds: 0.17,
    peakAmplitude: 0.89,
  },
  // A race start: two short beeps, then a long one an octave higher.
  'rest-ended': {
    notes: [
      { frequencyHz: 880, startSeconds: 0, durationSeconds: 0.11 },
      { frequencyHz: 880, startSeconds: 0.18, durationSeconds: 0.11 },
      { frequencyHz: 1760, startSeconds: 0.36, durationSeconds: 0.55 },
    ],
    harmonicGains: [1, 0, 0.3, 0, 0.1],
    decaySeconds: Infinity,
    peakAmplitude: 0.89,
  },
  // Two sawtooth tones that fall by a tritone.
  warning: {
    notes: [
      { frequencyHz: 830.6, startSeconds: 0, durationSeconds: 0.18 },
      { frequencyHz: 587.3, startSeconds: 0.22, durationSeconds: 0.32 },
    ],
    harmonicGains: [1, 0.5, 0.33, 0.25, 0.2],
    decaySeconds: 0.6,
    peakAmplitude: 0.85,
  },
  // A short fanfare: a repeated note, then the fourth above it.
  record: {
    notes: [
      { frequencyHz: 1174.7, startSeconds: 0, durationSeconds: 0.08 },
      { frequencyHz: 1174.7, startSeconds: 0.1, durationSeconds: 0.08 },
      { frequencyHz: 1568, startSeconds: 0.2, durationSeconds: 0.4 },
    ],
    harmonicGains: [1, 0.6, 0.3, 0.15],
    decaySeconds: 0.25,
    peakAmplitude: 0.8,
  },
  // A long fanfare that ends on a C major chord.
  goal: {
    notes: [
      { frequencyHz: 784, startSeconds: 0, durationSeconds: 0.13 },
      { frequencyHz: 1046.5, startSeconds: 0.15, durationSeconds: 0.13 },
      { frequencyHz: 1318.5, startSeconds: 0.3, durationSeconds: 0.13 },
      { frequencyHz: 1568, startSeconds: 0.45, durationSeconds: 0.25 },
      { frequencyHz: 1318.5, startSeconds: 0.75, durationSeconds: 1 },
      { frequencyHz: 1568, startSeconds: 0.9, durationSeconds: 0.85 },
      { frequencyHz: 2093, startSeconds: 0.9, durationSeconds: 0.85 },
    ],
    harmonicGains: [1, 0.6, 0.3, 0.15],
    decaySeconds: 0.45,
    peakAmplitude: 0.8,
  },
  // Two quick clicks, the second a fifth higher.
  unlock: {
    notes: [
      { frequencyHz: 660, startSeconds: 0, durationSeconds: 0.07 },
      { frequencyHz: 990, startSeconds: 0.08, durationSeconds: 0.12 },
    ],
    harmonicGains: [1, 0.2],
    decaySeconds: 0.04,
    peakAmplitude: 0.7,
  },
  // Looped on Android to hold the audio focus during speech.
  silence: {
    notes: [{ frequencyHz: 1000, startSeconds: 0, durationSeconds: 0.5 }],
    harmonicGains: [1],
    decaySeconds: Infinity,
    peakAmplitude: 0,
  },
}
