import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { CareHint } from '../care-hints'

const MARK_CLASSES =
  'absolute -top-2 -right-1.5 min-h-6 min-w-6 flex-row items-center justify-center rounded-full border-2 border-background'

/** What `HintMark` shows, for screen readers. */
export function useHintDescription(hint: CareHint): string | undefined {
  const { t } = useTranslation('plant')
  if (hint.type === 'suggested') return t('hints.suggested', { count: hint.repeatCount })
  return hint.type === 'overshoot' ? t('hints.overshoot') : undefined
}

/** The corner mark of a care button: a star when suggested, a no-entry sign when too much. */
export function HintMark({ hint }: { hint: CareHint }): ReactElement | null {
  const { t } = useTranslation('plant')
  if (hint.type === 'overshoot') {
    return (
      <View className={`${MARK_CLASSES} bg-background`}>
        <Icon name="block" size={16} color="muted" />
      </View>
    )
  }
  if (hint.type !== 'suggested') return null
  return (
    <View className={`${MARK_CLASSES} bg-coin px-1`}>
      <Icon name="star" size={13} color="onCoin" />
      {hint.repeatCount > 1 && (
        <Text variant="caption" weight="bold" color="onCoin" className="pr-0.5">
          {t('hints.repeatCount', { repeatCount: hint.repeatCount })}
        </Text>
      )}
    </View>
  )
}
