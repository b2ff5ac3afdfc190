import type { Shot } from '../shot'

const SETTINGS = { scenario: 'showcase', route: '/settings' } as const

export const shots: Shot[] = [
  { ...SETTINGS, name: 'top' },
  {
    ...SETTINGS,
    name: 'about',
    prepare: (page) =>
      page.getByTestId('about-section').evaluate((section) => section.scrollIntoView()),
  },
  ...['language', 'background', 'hemisphere'].map(
    (name): Shot => ({
      ...SETTINGS,
      name,
      prepare: (page) => page.getByTestId(`${name}-row`).click(),
    }),
  ),
]
