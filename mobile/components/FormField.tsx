import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/shell/useAnnouncement';
import AppText from './AppText';
import Box from './light/Box';

interface FormFieldProps {
  label?: string;
  error?: string | null;
  /** Stands where the error would, while there is none. */
  hint?: string;
  /** Lets the control name its error as its description. */
  errorId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export default function FormField(props: FormFieldProps) {
  const { label, error, hint, errorId, style, children } = props;
  useAnnouncement(error);
  return (
    <Box style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText variant="small" color="redText" role="alert" id={errorId}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondary" role="status">
          {hint}
        </AppText>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
