import type { Comparison } from '@gtd/core/notices/describe';
import { differenceOf, excerptOf } from '@gtd/core/notices/textDifference';
import { useState } from 'react';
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

/** One field's kept and replaced value. In a text, the words that differ are marked. */
export default function SideBySide({ comparison }: SideBySideProps) {
  const { label, kept, replaced, typed } = comparison;
  const colors = useColors();
  const [inFull, setInFull] = useState(false);

  const difference = differenceOf(kept, replaced);
  const excerpt = excerptOf(difference);
  const { before, middles, after } = inFull || !excerpt ? difference : excerpt;
  const marked = typed && Boolean(before || after);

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
            <AppText selectable>
              {before}
              <AppText
                variant={marked ? 'strong' : 'body'}
                style={marked && { backgroundColor: colors[`${hue}Tint`] }}
              >
                {middles[index]}
              </AppText>
              {after}
              {[kept, replaced][index] === '' && <AppText color="secondary">(empty)</AppText>}
            </AppText>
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
  side: { flex: 1, padding: 12, gap: 2, borderRadius: 4, borderWidth: 1, borderTopWidth: 3 },
});
