import { FONTS, SIZES } from '@/utils/theme';
import { useColors } from '@/hooks/shell/useColors';

/** The box that every text and date input shares. */
export function useInputStyle(invalid: boolean) {
  const colors = useColors();
  return {
    minHeight: SIZES.touch,
    paddingLeft: 12,
    paddingRight: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: invalid ? colors.red : colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  };
}
