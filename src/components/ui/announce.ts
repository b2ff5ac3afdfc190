import { AccessibilityInfo } from 'react-native'

/** Announces `message` through the screen reader, if one is running. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}
