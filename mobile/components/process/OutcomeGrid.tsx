import type { Outcome } from '@gtd/core/process/outcomes';
import { asksForMore, type FormName } from '@gtd/core/process/proposal';
import { useLayoutEffect, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useCramped } from '@/hooks/shell/useCramped';
import { useKeys } from '@/hooks/keys/useKeys';
import { useWide } from '@/hooks/shell/useWide';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Box from '../light/Box';
import Tappable from '../Tappable';
import { OUTCOME_CHOICES } from './outcomeChoices';

interface OutcomeGridProps {
  selected: FormName;
  onPick(to: Outcome['to']): void;
  onSave(): void;
  selectedTile: RefObject<View | null>;
}

/** The outcomes as tiles. The selected one holds the focus, so that its keys work and Enter saves. */
export default function OutcomeGrid({ selected, onPick, onSave, selectedTile }: OutcomeGridProps) {
  const colors = useColors();
  const wide = useWide();
  const cramped = useCramped();

  useKeys(Object.fromEntries(OUTCOME_CHOICES.map(({ key, to }) => [key, () => onPick(to)])));
  useLayoutEffect(() => {
    if (Platform.OS === 'web') selectedTile.current?.focus();
  }, [selected, selectedTile]);

  return (
    <Box style={styles.grid}>
      {OUTCOME_CHOICES.map(({ to, label, key, icon, hue }) => {
        const chosen = to === selected;
        const hasForm = asksForMore(to);
        const ink = chosen ? 'accentText' : hue ? (`${hue}Text` as const) : 'text';
        const look = chosen
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { borderColor: colors.border };
        return (
          <Tappable
            key={to}
            ref={chosen ? selectedTile : undefined}
            aria-label={label}
            aria-pressed={hasForm ? chosen : undefined}
            accessibilityState={{ selected: chosen }}
            keys={chosen ? { Enter: onSave } : undefined}
            onPress={() => onPick(to)}
            style={[styles.tile, look, cramped && styles.halfWidth]}
          >
            <Icon name={icon} color={ink} />
            <AppText variant="caption" color={ink} style={styles.label}>
              {label}
            </AppText>
            {wide && (
              <AppText variant="caption" color="secondary" aria-hidden style={styles.key}>
                {key.toUpperCase()}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 56,
    paddingVertical: 6,
    borderRadius: 8,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  halfWidth: {
    flexBasis: 'auto',
    minWidth: '48%',
    paddingHorizontal: 6,
    minHeight: SIZES.touch,
    flexDirection: 'row',
    gap: 8,
  },
  label: { flexShrink: 1, maxWidth: '100%', textAlign: 'center', letterSpacing: -0.2 },
  key: { position: 'absolute', top: 4, left: 8 },
});
