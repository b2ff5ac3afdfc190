export { NamingScreen as default } from '@/screens/adopt/NamingScreen'
