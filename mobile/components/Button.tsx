import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES, type Hue } from '@/utils/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface ButtonProps extends TappableProps {
  label: string;
  /** `filled` for a screen's one main action, `tinted` for the rest, `plain` for a way out. */
  look?: 'filled' | 'tinted' | 'plain';
  hue?: Hue;
  icon?: IconName;
  busy?: boolean;
}

/** A labelled button. While `busy` it ignores presses, but keeps the focus. */
export default function Button(props: ButtonProps) {
  const { label, look = 'tinted', hue = 'accent', icon, busy, style, onPress, ...rest } = props;
  const colors = useColors();
  const ink = look === 'filled' ? 'onFill' : (`${hue}Text` as const);
  const grounds = { filled: colors[`${hue}Fill`], tinted: colors[`${hue}Tint`], plain: undefined };
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      {...rest}
      style={[styles.button, { backgroundColor: grounds[look] }, style]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={16} color={ink} />}
      <AppText variant="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touch,
    minWidth: SIZES.touch,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center', fontSize: 15 },
});
