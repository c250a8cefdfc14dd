import * as Haptics from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'error';

const hapticEffects: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays a haptic effect. The call rejects on a device without a vibrator, which is harmless. */
export function triggerHaptic(kind: HapticKind): void {
  Promise.resolve(hapticEffects[kind]()).catch(() => undefined);
}
