import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './Card'
import { Text } from './Text'

interface RowGroupProps {
  title?: string
  /** A note under the card. */
  footer?: string
  /** Rows only: a divider precedes each child but the first. */
  children: ReactNode
}

export function RowGroup({ title, footer, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" weight="bold" color="muted" className="px-4">
          {title}
        </Text>
      )}
      <Card radius="row" isPadded={false}>
        <View className="overflow-hidden rounded-row">
          {Children.map(Children.toArray(children), (row, index) => (
            <>
              {index > 0 && <View className="mx-4 h-px bg-inset" />}
              {row}
            </>
          ))}
        </View>
      </Card>
      {footer !== undefined && (
        <Text variant="label" color="muted" className="px-4">
          {footer}
        </Text>
      )}
    </View>
  )
}
