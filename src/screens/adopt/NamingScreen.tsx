import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { SPECIES_IDS } from '@/content/species'
import { isSpeciesUnlocked } from '@/domain/adoption'
import { useGame } from '@/store/game-context'
import { AdoptionForm } from './components/AdoptionForm'

/** A link to an unknown or locked species leads to the list. */
export function NamingScreen(): ReactElement {
  const params = useLocalSearchParams<{ speciesId: string }>()
  const ownedItems = useGame((game) => game.ownedItems)
  const speciesId = SPECIES_IDS.find((id) => id === params.speciesId)
  if (!speciesId || !isSpeciesUnlocked({ ownedItems }, speciesId)) return <Redirect href="/adopt" />
  return <AdoptionForm key={speciesId} speciesId={speciesId} />
}
