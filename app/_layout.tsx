export { RootScreen as default } from '@/screens/root/RootScreen'
