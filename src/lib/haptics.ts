import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  tick: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: (): Promise<void> => Haptics.selectionAsync(),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Plays a haptic effect. A device without a vibration motor rejects the call, which is ignored. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
