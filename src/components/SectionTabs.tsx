import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from './ui/Text'

interface SectionTabsProps<Section extends string> {
  sections: readonly Section[]
  selectedSection: Section
  getLabel(section: NoInfer<Section>): string
  onSelect(section: NoInfer<Section>): void
}

/** A segmented control that switches between the sections of one screen. */
export function SectionTabs<Section extends string>({
  sections,
  selectedSection,
  getLabel,
  onSelect,
}: SectionTabsProps<Section>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-card bg-card p-1">
      {sections.map((section) => {
        const isSelected = section === selectedSection
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={isSelected}
            testID={`section-${section}`}
            onPress={() => onSelect(section)}
            className={`min-h-11 flex-1 justify-center rounded-card px-3 py-1 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-card'}`}
          >
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onAccent' : 'foreground'}
              className="text-center"
            >
              {getLabel(section)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
