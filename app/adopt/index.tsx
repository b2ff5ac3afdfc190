export { AdoptScreen as default } from '@/screens/adopt/AdoptScreen'
