import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { HapticPattern, Haptics } from "../Haptics";

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playPattern(pattern): void {
    // Haptics only accompany visible feedback, so a failure needs no handling.
    PATTERN_PLAYERS[pattern]().catch(() => {});
  },
};
