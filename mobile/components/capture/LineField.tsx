import type { Taking } from '@gtd/core/capture/capture';
import type { Suggestion } from '@gtd/core/capture/line/names';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useTypedLine } from '@/hooks/capture/useTypedLine';
import { useColors } from '@/hooks/shell/useColors';
import type { Draft } from '@/stores/capture/drafts';
import { submitOnEnter } from '@/utils/submitOnEnter';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import IconButton from '../IconButton';
import TextField from '../TextField';
import ListChoice from './ListChoice';
import ReadingChips from './ReadingChips';

type Send = (taking: Taking, count: number) => void;

interface LineFieldProps {
  label: string;
  placeholder?: string;
  /** Stands in the chips' place while the field is empty, so that typing moves nothing below it. */
  hint?: string;
  draft: Draft;
  autoFocus?: boolean;
  onSend: Send;
  /** Offers "Add as action" too. */
  onSendAsAction?: Send;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/**
 * A field that shows what it understands of a line, suggests names, and takes a pasted list. It has
 * several lines, since a one-line field flattens such a list.
 */
export default function LineField(props: LineFieldProps) {
  const { label, placeholder = label, hint, draft, autoFocus, onSend, onSendAsAction, ref } = props;
  const { accentFill } = useColors();
  const field = useRef<TextInput>(null);
  const line = useTypedLine(draft);
  const { entries, reading, suggestions, highlighted } = line;
  const focus = () => field.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  useEffect(() => draft.clearError, [draft]);

  const isList = entries.length > 1;
  const open = entries.filter(({ ticked }) => !ticked).length;

  function send(to: Send, taking: Taking = isList ? 'openLines' : 'whole', count = open) {
    to(taking, count);
    focus();
  }

  function take(suggestion: Suggestion) {
    line.type(suggestion.line);
    focus();
  }

  const offered = highlighted ?? suggestions[0];
  const keys = {
    'Mod+Enter': () => send(onSendAsAction ?? onSend),
    ...(offered && {
      Tab: () => take(offered),
      ArrowDown: () => line.highlight(1),
      ArrowUp: () => line.highlight(-1),
    }),
  };

  return (
    <View>
      <TextField
        ref={field}
        label={label}
        hideLabel
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoComplete="off"
        multiline
        value={line.text}
        error={line.error}
        onChangeText={line.type}
        {...submitOnEnter(() => (highlighted ? take(highlighted) : send(onSend)), keys)}
        style={styles.field}
        trailing={
          !isList && (
            <IconButton
              icon="plus"
              label="Add"
              color="onFill"
              onPress={() => send(onSend)}
              style={{ backgroundColor: accentFill }}
            />
          )
        }
      />
      <View aria-live="polite" style={styles.below}>
        {suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.id}
                label={suggestion.name}
                icon={suggestion.kind === 'context' ? 'at' : 'folder-o'}
                selected={suggestion === highlighted || undefined}
                onPress={() => take(suggestion)}
              />
            ))}
          </ChipRow>
        )}
        {reading && (
          <ChipRow>
            <ReadingChips
              // A half-typed name is more likely one of the suggestions than a new one.
              reading={offered ? { ...reading, newNames: [] } : reading}
              onNewName={focus}
              onRemove={(words) => {
                draft.keepAsText(words);
                focus();
              }}
            />
            {onSendAsAction && (
              <Button
                look="plain"
                icon="bolt"
                label="Add as action"
                onPress={() => send(onSendAsAction)}
                style={styles.asAction}
              />
            )}
          </ChipRow>
        )}
      </View>
      {isList && (
        <ListChoice
          open={open}
          ticked={entries.length - open}
          onChoose={(taking, count) => send(onSend, taking, count)}
        />
      )}
      {hint && entries.length === 0 && (
        <View style={styles.hint}>
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: SIZES.touch, maxHeight: 154, lineHeight: 22 },
  below: { marginTop: 4 },
  asAction: { marginLeft: 'auto', paddingHorizontal: 6 },
  hint: { minHeight: SIZES.touch, justifyContent: 'center' },
});
