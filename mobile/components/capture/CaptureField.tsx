import { listEntries } from '@gtd/core/capture/lines';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useKeys } from '@/hooks/keys/useKeys';
import {
  clearCaptureError,
  submitCapture,
  typeCapture,
  useCapture,
  useCaptureText,
} from '@/stores/capture/capture';
import { countOf } from '@/utils/format';
import { submitOnEnter } from '@/utils/submitOnEnter';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import TextField from '../TextField';

interface CaptureFieldProps {
  autoFocus?: boolean;
  onAdd?(): void;
}

/** Takes thoughts into the Inbox. It has several lines, since a one-line field flattens a pasted list. */
export default function CaptureField({ autoFocus, onAdd }: CaptureFieldProps) {
  const { accentFill } = useColors();
  const field = useRef<TextInput>(null);
  const text = useCaptureText();
  const error = useCapture((state) => state.error);
  const entries = useMemo(() => listEntries(text).length, [text]);
  useKeys({ n: () => field.current?.focus() });
  useEffect(() => clearCaptureError, []);

  function add(items: number) {
    void submitCapture(items);
    field.current?.focus();
    onAdd?.();
  }

  return (
    <View style={styles.capture}>
      <TextField
        ref={field}
        label="Capture"
        hideLabel
        placeholder="Capture a thought"
        autoFocus={autoFocus}
        autoComplete="off"
        multiline
        value={text}
        error={error}
        onChangeText={typeCapture}
        {...submitOnEnter(() => add(entries))}
        style={styles.field}
        trailing={
          entries < 2 && (
            <IconButton
              icon="plus"
              label="Add"
              color="onFill"
              onPress={() => add(1)}
              style={{ backgroundColor: accentFill }}
            />
          )
        }
      />
      {entries > 1 && (
        <ButtonRow>
          <Button
            look="filled"
            label={`Add ${countOf(entries, 'item')}`}
            onPress={() => add(entries)}
          />
          <Button label="Add as one item" onPress={() => add(1)} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { gap: 8 },
  field: { minHeight: 44, maxHeight: 154, lineHeight: 22 },
});
