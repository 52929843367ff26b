import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  destructive: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticEventType = keyof typeof IOS_EFFECTS;

/**
 * On Android, the functions above drive the vibrator and ignore the system's touch feedback setting.
 * These effects respect it, and are the ones that exist below API level 30.
 */
const ANDROID_EFFECTS: Record<HapticEventType, AndroidHaptics> = {
  tap: AndroidHaptics.Virtual_Key,
  selection: AndroidHaptics.Clock_Tick,
  dragStart: AndroidHaptics.Context_Click,
  destructive: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Context_Click,
  failure: AndroidHaptics.Long_Press,
};

/** Call only in response to the rider's own action, never from an automatic refresh. */
export function triggerHaptic(eventType: HapticEventType): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[eventType]);
  else void IOS_EFFECTS[eventType]();
}
