import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const effects = {
  answer: () => impactAsync(ImpactFeedbackStyle.Medium),
  tagRead: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof effects): void {
  // A phone without a vibration motor rejects the call.
  effects[effect]().catch(() => undefined);
}
