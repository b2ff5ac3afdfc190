export { ShelfScreen as default } from '@/screens/shelf/ShelfScreen'
