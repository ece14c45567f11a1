import type { Comparison } from '@gtd/core/notices/describe';
import { differenceOf, excerptOf, sideOf } from '@gtd/core/notices/textDifference';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import AppText from '../AppText';
import Button from '../Button';
import FormField from '../FormField';

const SIDES = [
  { name: 'Kept', hue: 'accent', index: 0 },
  { name: 'Replaced', hue: 'amber', index: 1 },
] as const;

interface SideBySideProps {
  comparison: Comparison;
}

/** One field's kept and replaced value, with where and when each was written. In a text, what differs is marked. */
export default function SideBySide({ comparison }: SideBySideProps) {
  const { label, kept, replaced, typed, written, blank = '(empty)' } = comparison;
  const colors = useColors();
  const [inFull, setInFull] = useState(false);

  const difference = useMemo(() => differenceOf(kept, replaced), [kept, replaced]);
  const excerpt = useMemo(() => excerptOf(difference), [difference]);
  const shown = inFull || !excerpt ? difference : excerpt;
  const marked = typed && difference.length > 1;

  return (
    <FormField label={label}>
      <View style={styles.sides}>
        {SIDES.map(({ name, hue, index }) => (
          <View
            key={name}
            role="group"
            aria-label={`${name}: ${label}`}
            style={[styles.side, { borderColor: colors.border, borderTopColor: colors[hue] }]}
          >
            <AppText variant="caption" color={`${hue}Text`}>
              {name}
            </AppText>
            <AppText selectable style={styles.value}>
              {sideOf(shown, index).map(({ text, differs }, place) =>
                differs && marked ? (
                  <AppText
                    key={place}
                    variant="strong"
                    style={{ backgroundColor: colors[`${hue}Tint`] }}
                  >
                    {text}
                  </AppText>
                ) : (
                  text
                ),
              )}
              {[kept, replaced][index] === '' && <AppText color="secondary">{blank}</AppText>}
            </AppText>
            {written?.[index] && (
              <AppText variant="caption" color="secondary">
                {written[index]}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {excerpt && (
        <Button
          label={inFull ? 'Show less' : 'Show the whole text'}
          look="plain"
          onPress={() => setInFull(!inFull)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 8 },
  side: { flex: 1, padding: 12, gap: 4, borderRadius: 4, borderWidth: 1, borderTopWidth: 3 },
  value: { flexGrow: 1 },
});
