import * as ExpoHaptics from 'expo-haptics';

import type { HapticPattern, Haptics } from '../../services/device-services';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  tap: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const haptics: Haptics = { playPattern: (pattern) => void PATTERNS[pattern]() };
