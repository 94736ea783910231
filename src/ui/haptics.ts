import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(console.warn)
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn)
}
