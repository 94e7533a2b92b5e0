const HEADER_SIZE = 44
const FORMAT_CHUNK_SIZE = 16
const PCM_FORMAT = 1
const CHANNEL_COUNT = 1
const BYTES_PER_SAMPLE = 2
const MAX_INT16 = 0x7fff

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
export const encodeWav = (samples: number[], sampleRate: number): Buffer => {
  const dataSize = samples.length * BYTES_PER_SAMPLE
  const buffer = Buffer.alloc(HEADER_SIZE + dataSize)
  buffer.write('RIFF', 0)
  buffer.writeUInt32LE(buffer.length - 8, 4)
  buffer.write('WAVEfmt ', 8)
  buffer.writeUInt32LE(FORMAT_CHUNK_SIZE, 16)
  buffer.writeUInt16LE(PCM_FORMAT, 20)
  buffer.writeUInt16LE(CHANNEL_COUNT, 22)
  buffer.writeUInt32LE(sampleRate, 24)
  buffer.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28)
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34)
  buffer.write('data', 36)
  buffer.writeUInt32LE(dataSize, 40)
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * MAX_INT16), HEADER_SIZE + index * BYTES_PER_SAMPLE)
  })
  return buffer
}
