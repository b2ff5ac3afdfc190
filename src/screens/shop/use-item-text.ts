import { useTranslation } from 'react-i18next'
import type { Item } from '@/content/items'

export function useItemText(item: Item): { name: string; description: string } {
  const { t } = useTranslation(['items', 'species'])
  return item.kind === 'species'
    ? { name: t(`species:${item.id}.name`), description: t(`species:${item.id}.tagline`) }
    : { name: t(`${item.id}.name`), description: t(`${item.id}.description`) }
}
