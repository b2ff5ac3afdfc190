import { type ReactElement, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import type { PixelIconName } from '@/graphics/sprites/icon-sources'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { Accent } from '@/theme/color-names'

interface BillingNoticeProps {
  picture: PixelIconName
  title: string
  message: string
  accent?: Accent
  /** A button. */
  children?: ReactNode
}

/** A state of the app store or of a purchase. It announces its title to screen readers. */
export function BillingNotice({
  picture,
  title,
  message,
  accent,
  children,
}: BillingNoticeProps): ReactElement {
  const { isNarrow } = useWindowClass()
  useEffect(() => announceMessage(title), [title])
  return (
    <Card radius="row" accent={accent} testID="billing-notice" className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <PixelIcon name={picture} size={isNarrow ? 48 : 64} />
        <View className="flex-1 gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text variant="label" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  )
}
