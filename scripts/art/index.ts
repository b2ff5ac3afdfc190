import { generatePlants } from './plants/generate-plants'
import { generateRoom } from './room/generate-room'
import { generateAppIdentity } from './sprites/app-identity'
import { generateSprites } from './sprites/generate-sprites'

/** Generators by name. `npm run art` runs all of them; `npm run art -- plants` runs one. */
const GENERATORS: Record<string, () => void> = {
  sprites: generateSprites,
  app: generateAppIdentity,
  plants: generatePlants,
  room: generateRoom,
}

const requestedNames = process.argv.slice(2)
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(GENERATORS)) {
  const generate = GENERATORS[name]
  if (!generate) throw new Error(`Unknown generator "${name}"`)
  generate()
}
