import { mkdirSync, writeFileSync } from 'node:fs'
import { SOUND_EFFECTS } from './sound-effects'
import { encodeWav, mixVoices } from './synthesis'

const OUTPUT_DIRECTORY = 'assets/sounds'
const PEAK_AMPLITUDE = 0.4

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [name, voices] of Object.entries(SOUND_EFFECTS)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(mixVoices(voices, PEAK_AMPLITUDE)))
}
