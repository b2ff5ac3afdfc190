export { RescueScreen as default } from '@/screens/rescue/RescueScreen'
