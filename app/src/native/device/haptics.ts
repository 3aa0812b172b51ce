import * as ExpoHaptics from 'expo-haptics';

import type { HapticPattern, Haptics } from '../../services/device-services';

const COMPLETION_IMPACT_DELAYS_MS = [0, 200, 400];

async function playCompletion(): Promise<void> {
  for (const delayMs of COMPLETION_IMPACT_DELAYS_MS)
    setTimeout(() => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy), delayMs);
}

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  tap: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  completion: playCompletion,
};

export const haptics: Haptics = { playPattern: (pattern) => void PATTERNS[pattern]() };
