import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { HapticEffect, Haptics } from "@/lib/services";

// Not performAndroidHapticsAsync: most of its effects reject before Android 11.
const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  drop: () => impactAsync(ImpactFeedbackStyle.Medium),
  stop: () => impactAsync(ImpactFeedbackStyle.Heavy),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playEffect: (effect) => void EFFECT_PLAYERS[effect](),
};
