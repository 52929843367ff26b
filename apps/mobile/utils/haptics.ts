import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  snap: () => impactAsync(ImpactFeedbackStyle.Medium),
  destructive: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticEventType = keyof typeof HAPTIC_EFFECTS;

/** Call only in response to the rider's own action, never from an automatic refresh. */
export function triggerHaptic(eventType: HapticEventType): void {
  void HAPTIC_EFFECTS[eventType]();
}
