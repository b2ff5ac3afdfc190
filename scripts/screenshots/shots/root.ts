import type { Shot } from '../shot'

export const shots: Shot[] = [{ name: 'not-found', scenario: 'showcase', route: '/unknown' }]
