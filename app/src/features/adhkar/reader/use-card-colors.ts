import type { DhikrColor } from '../../../domain/adhkar/dhikr-records';
import { useTheme } from '../../../ui/theme';
import { DHIKR_PALETTE } from '../../../ui/tokens/dhikr-colors';

export function useCardColors(color: DhikrColor | null): { strong: string; tint: string } {
  const { colors, colorScheme } = useTheme();
  return color === null
    ? { strong: colors.primary, tint: colors.surface }
    : DHIKR_PALETTE[color][colorScheme];
}
