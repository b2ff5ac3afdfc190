import type { Shot } from '../shot'
import { createPresses, createScroll } from '../steps'

function createShot(
  name: string,
  scenario: Shot['scenario'],
  plantId: string,
  prepare?: Shot['prepare'],
): Shot {
  return { name, scenario, route: `/plant/${plantId}`, prepare }
}

const scrollToCards = createScroll('fun-fact')

export const shots: Shot[] = [
  createShot('just-adopted', 'one-seedling', 'plant-1'),
  createShot('growing', 'showcase', 'pilea'),
  createShot('under-lamp', 'showcase', 'monstera'),
  createShot('blooming', 'showcase', 'moth-orchid'),
  { ...createShot('night', 'showcase', 'moth-orchid'), time: '2027-01-14T22:00' },
  createShot('budding', 'plant-states', 'budding'),
  createShot('repeated-mist', 'plant-states', 'dry-air'),
  createShot('one-pest', 'plant-states', 'one-pest'),
  createShot('three-pests', 'trouble', 'infested'),
  createShot('root-rot', 'trouble', 'root-rot'),
  createShot('root-rot-cure', 'plant-states', 'curing', scrollToCards),
  createShot('rescue-weak', 'trouble', 'rescue', scrollToCards),
  createShot('rescue-healing', 'plant-states', 'healing', scrollToCards),
  createShot('cutting-ready', 'showcase', 'monstera', scrollToCards),
  createShot('cutting-taken', 'showcase', 'monstera', createPresses('take-cutting')),
  createShot('cutting-cooldown', 'plant-states', 'regrowing', scrollToCards),
  createShot('paused', 'plant-states-paused', 'dry-air', scrollToCards),
  createShot('overshoot', 'showcase', 'pilea', createPresses('care-water')),
  createShot('meter-sheet', 'trouble', 'thirsty', createPresses('meter-moisture')),
  createShot('move-sheet', 'trouble', 'low-light', createPresses('care-move')),
  createShot('more-sheet', 'showcase', 'pilea', createPresses('plant-more')),
  createShot('rename-error', 'showcase', 'pilea', async (page) => {
    await createPresses('plant-more', 'menu-rename')(page)
    await page.getByTestId('plant-name-field').fill(' ')
    await page.getByTestId('save-name').click()
  }),
  createShot('delete-dialog', 'showcase', 'pilea', createPresses('plant-more', 'menu-delete')),
  createShot('wilted', 'trouble', 'wilted'),
  createShot('departed', 'plant-states', 'departed'),
  createShot('not-found', 'showcase', 'deleted-plant'),
]
