import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { TAB_BAR_HEIGHT, useTabBarMargin } from '@/components/ui/bottom-inset'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { TABS } from '../tabs'

/** Each tab starts at the width of its label, so a long label takes width from the others. */
export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const { shadows } = useTheme()
  const bottom = useTabBarMargin()

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-3"
      style={{ bottom }}
    >
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-full bg-card p-1"
        style={[shadows.floating, { minHeight: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map((route, routeIndex) => {
          const tab = TABS.find(({ routeName }) => routeName === route.name)
          if (!tab) return null
          const isSelected = routeIndex === state.index
          const label = t(`tabs.${tab.id}`)
          const selectTab = (): void => {
            emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
            if (!isSelected) navigateToTab(route.key)
          }
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              testID={`tab-${tab.id}`}
              onPress={selectTab}
              className={`min-w-11 shrink grow items-center justify-center gap-0.5 rounded-full px-1.5 active:opacity-70 ${isSelected ? 'bg-primary-tint' : 'bg-card'}`}
            >
              <Icon name={tab.icon} size={24} color={isSelected ? 'primary' : 'muted'} />
              <Text
                variant="caption"
                color={isSelected ? 'primary' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={{ fontSize: 11 }}
              >
                {label}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
