import { noop } from "es-toolkit/function"
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics"

// Each haptic accompanies a visible change, so its failure needs no message.

export function playStampHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop)
}

export function playRefusalHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(noop)
}
