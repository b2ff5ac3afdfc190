export { SpeciesDetailScreen as default } from '@/screens/species-detail/SpeciesDetailScreen'
