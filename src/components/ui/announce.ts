import { AccessibilityInfo } from 'react-native'

/** Has a screen reader, when one is running, speak `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}
