import { describeSubject, typedTexts } from '@gtd/core/notices/describe';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useWording } from '@/hooks/sync/useWording';
import { discardEntry, retryEntry, type FailedEntry } from '@/stores/sync/failedEntries';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import FormField from '../FormField';
import Confirmation from './Confirmation';

/** Past this length a text is folded, so that it does not bury the rest of Settings. */
const FOLD_AT = 200;

interface FailedChangeProps {
  entry: FailedEntry;
}

/** A change that could not be sent: why, its text to read or copy, Retry and Discard. */
export default function FailedChange({ entry }: FailedChangeProps) {
  const { entryId, entity, payload, error } = entry;
  const borderColor = useColors().border;
  const { kind, name } = describeSubject(entity, payload, useWording());
  const [unfolded, setUnfolded] = useState(false);
  const [confirming, setConfirming] = useState(false);

  const texts = typedTexts(entity, payload).filter(({ text }) => text !== name);
  const folded = !unfolded && [{ text: name }, ...texts].some(({ text }) => text.length > FOLD_AT);

  return (
    <View role="group" aria-label={name} style={[styles.card, { borderColor }]}>
      <View>
        <AppText variant="caption" color="secondary">
          {payload.deleted ? `${kind}, deleted` : kind}
        </AppText>
        <AppText variant="strong" selectable numberOfLines={folded ? 2 : undefined}>
          {name}
        </AppText>
        <AppText variant="small" color="redText">
          {error.message}
        </AppText>
      </View>
      {texts.map(({ label, text }) => (
        <FormField key={label} label={label}>
          <AppText selectable numberOfLines={folded ? 4 : undefined}>
            {text}
          </AppText>
        </FormField>
      ))}
      {folded && (
        <Button label="Show the whole text" look="plain" onPress={() => setUnfolded(true)} />
      )}
      <ButtonRow>
        <Button label="Retry" onPress={() => void retryEntry(entryId)} />
        <Button label="Discard" hue="red" onPress={() => setConfirming(true)} />
      </ButtonRow>
      {confirming && (
        <Confirmation
          title="Discard this change?"
          text="It exists only on this device, and can't be brought back. Copy any text that you need first."
          action="Discard"
          onConfirm={() => discardEntry(entryId)}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12, borderRadius: 8, borderWidth: 1 },
});
