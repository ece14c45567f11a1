import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

interface BackendOptionProps {
  label: string;
  hint: string;
  chosen: boolean;
  disabled?: boolean;
  onPress(): void;
}

export default function BackendOption(props: BackendOptionProps) {
  const { label, hint, chosen, disabled, onPress } = props;
  const colors = useColors();
  const look = chosen
    ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
    : { borderColor: colors.border, backgroundColor: disabled ? colors.page : undefined };
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, look]}
    >
      <Icon
        name={chosen ? 'dot-circle-o' : disabled ? 'ban' : 'circle-thin'}
        size={22}
        color={chosen ? 'accentText' : 'outline'}
      />
      <View style={styles.words}>
        <AppText variant="row" color={disabled ? 'secondary' : 'text'}>
          {label}
        </AppText>
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    // Not faded when disabled: it has to say why.
    opacity: 1,
    padding: 12,
    gap: 12,
    borderRadius: 8,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flex: 1 },
});
