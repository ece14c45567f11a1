import { useScheme } from '@/stores/shell/appearance';
import { PALETTES, type Colors } from '@/utils/theme';

/** The palette in force. */
export function useColors(): Colors {
  return PALETTES[useScheme()];
}
