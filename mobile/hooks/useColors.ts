import { useScheme } from '@/stores/appearance';
import { PALETTES, type Colors } from '@/utils/theme';

/** The palette in force. */
export function useColors(): Colors {
  return PALETTES[useScheme()];
}
