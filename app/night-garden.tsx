export { NightGardenScreen as default } from '@/screens/night-garden/NightGardenScreen'
