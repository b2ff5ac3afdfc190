export { MemorialScreen as default } from '@/screens/memorial/MemorialScreen'
