import { SIZES } from '@/utils/theme';

/** The touch target of a control at either end of a row: as tall as the row itself. */
export const ROW_CONTROL = {
  width: SIZES.touch,
  minHeight: SIZES.touch,
  alignSelf: 'stretch',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 8,
} as const;
