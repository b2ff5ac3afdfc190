import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { MASCOT_APPEARANCE } from '@/components/Mascot'
import { PlantStand } from '@/components/PlantStand'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import type { Mood } from '@/domain/plant'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { ColorName } from '@/theme/color-names'

interface MascotCardProps {
  title: string
  titleColor?: ColorName
  coinText: string
  mood: Mood
  children: ReactNode
}

export function MascotCard({
  title,
  titleColor,
  coinText,
  mood,
  children,
}: MascotCardProps): ReactElement {
  const { isNarrow, isShort } = useWindowClass()
  const isCompact = isNarrow || isShort
  return (
    <Card isPadded={false} className="p-3">
      <View className="flex-row items-center gap-4">
        <View className={isCompact ? 'w-[72px]' : 'w-28'}>
          <PlantStand
            appearance={{ ...MASCOT_APPEARANCE, stage: 2, mood }}
            spriteSize={isCompact ? 64 : 96}
          />
        </View>
        <View className="flex-1 gap-1">
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} color={titleColor}>
            {title}
          </Text>
          <View className="flex-row gap-1.5">
            <View className="pt-0.5">
              <PixelIcon name="coin" size={16} />
            </View>
            <Text variant="label" color="muted" className="flex-1">
              {coinText}
            </Text>
          </View>
        </View>
      </View>
      <View className={isCompact ? 'px-2 pt-2 pb-1' : 'px-2 pt-3 pb-2'}>{children}</View>
    </Card>
  )
}
