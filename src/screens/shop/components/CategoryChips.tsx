import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { CATEGORIES, CATEGORY_STYLES, type Category } from '../categories'

/** Points of the row that stay visible before the selected chip. */
const LEADING_MARGIN = 72

interface CategoryChipsProps {
  category: Category
  onChange(category: Category): void
}

/** Scrolls the selected chip into view, because a link can select one that is off screen. */
export function CategoryChips({ category, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation('shop')
  const rowRef = useRef<ScrollViewInstance>(null)
  const isMotionReduced = useReducedMotion()
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Category, number>>>({})
  const scrollOffset = Math.max(0, (chipOffsets[category] ?? 0) - LEADING_MARGIN)

  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced })
  }, [scrollOffset, isMotionReduced])

  return (
    <View className="px-5 pb-2">
      <ChipRow ref={rowRef}>
        {CATEGORIES.map((id) => (
          <View
            key={id}
            testID={`category-${id}`}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [id]: layout.x }))
            }
          >
            <Chip
              label={t(`categories.${id}.name`)}
              icon={CATEGORY_STYLES[id].icon}
              isSelected={id === category}
              onPress={() => onChange(id)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  )
}
