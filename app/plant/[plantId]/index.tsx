export { PlantScreen as default } from '@/screens/plant/PlantScreen'
