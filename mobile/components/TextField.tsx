import { useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useInputStyle } from '@/hooks/editing/useInputStyle';
import { FONTS, SIZES } from '@/utils/theme';
import FormField from './FormField';
import Box from './light/Box';

export interface TextFieldProps extends TextInputProps {
  /** The visible label and the accessible name. */
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  /** A button beside the field. */
  trailing?: ReactNode;
  /** An icon button inside the field, at its end. */
  inset?: ReactNode;
  /** One line of text that wraps as it grows, such as a title. Enter leaves it. */
  wraps?: boolean;
  /** Reads as part of the page, with no box and no label above. Give it a placeholder. */
  bare?: boolean;
  /** The large words at the top of an editor. */
  heading?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, trailing, inset, wraps, bare, heading, style, ...rest } =
    props;
  const colors = useColors();
  const box = useInputStyle(Boolean(error));
  const errorId = useId();
  return (
    <FormField
      label={hideLabel || bare ? undefined : label}
      error={error}
      hint={hint}
      errorId={errorId}
    >
      <Box style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          placeholderTextColor={colors.secondary}
          multiline={wraps}
          blurOnSubmit={wraps ?? false}
          returnKeyType={wraps ? 'done' : undefined}
          // The web only swallows Enter in a multi-line field that has a handler for it.
          onSubmitEditing={wraps ? () => undefined : undefined}
          {...rest}
          style={[
            box,
            styles.input,
            rest.multiline && styles.tall,
            bare && [styles.bare, !error && styles.unboxed],
            heading && styles.heading,
            Boolean(inset) && styles.besideInset,
            style,
          ]}
        />
        {inset && <Box style={styles.inset}>{inset}</Box>}
        {trailing}
      </Box>
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  input: { flex: 1, minWidth: 0, paddingVertical: 10 },
  // Its text lines up with the page's, and the focus ring stands outside that.
  bare: { minHeight: SIZES.touch, marginHorizontal: -9, paddingLeft: 8, paddingRight: 8 },
  unboxed: { borderColor: 'transparent' },
  heading: {
    fontFamily: FONTS.semibold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
    paddingVertical: 8,
  },
  besideInset: { paddingRight: SIZES.touch },
  inset: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  tall: { minHeight: 88, maxHeight: 360, textAlignVertical: 'top' },
});
