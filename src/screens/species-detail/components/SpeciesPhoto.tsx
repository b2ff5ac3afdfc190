import { type ReactElement, useEffect, useState } from 'react'
import { Image, View } from 'react-native'
import { useServices } from '@/services/services-context'

const PHOTO_TIMEOUT_MS = 5000

interface SpeciesPhotoProps {
  taxonId: number
  label: string
}

/** The online photo. It takes no space unless it has loaded within `PHOTO_TIMEOUT_MS`. */
export function SpeciesPhoto({ taxonId, label }: SpeciesPhotoProps): ReactElement | null {
  const { network, speciesPhotos } = useServices()
  const [url, setUrl] = useState<string | null>(null)
  const [status, setStatus] = useState<'loading' | 'loaded' | 'unavailable'>('loading')

  useEffect(() => {
    network
      .isOnline()
      .then((isOnline) => (isOnline ? speciesPhotos.get(taxonId) : null))
      .then(setUrl, () => setStatus('unavailable'))
  }, [network, speciesPhotos, taxonId])

  useEffect(() => {
    if (status !== 'loading') return
    const timeout = setTimeout(() => setStatus('unavailable'), PHOTO_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [status])

  if (url === null || status === 'unavailable') return null
  const isLoaded = status === 'loaded'
  // An image needs a size to load, so until then it is transparent and out of the flow.
  return (
    <View
      aria-hidden={!isLoaded}
      pointerEvents="none"
      className={`w-full overflow-hidden rounded-card ${isLoaded ? '' : 'absolute opacity-0'}`}
    >
      <Image
        accessible
        role="img"
        aria-label={label}
        testID="species-photo"
        source={{ uri: url }}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('unavailable')}
        style={{ width: '100%', aspectRatio: 3 / 2 }}
      />
    </View>
  )
}
