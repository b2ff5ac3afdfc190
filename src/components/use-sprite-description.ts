import { useTranslation } from 'react-i18next'
import type { PlantAppearance } from '@/domain/appearance'

/** Returns a function that gives a sprite's accessibility label. */
export function useSpriteDescription(): (appearance: PlantAppearance) => string {
  const { t } = useTranslation(['common', 'species'])
  return ({ speciesId, stage, mood }) =>
    t('spriteDescription', {
      species: t(`species:${speciesId}.name`),
      stage: t(`stages.${stage}`),
      mood: t(`moods.${mood}`),
    })
}
