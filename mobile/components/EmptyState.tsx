import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

/** Stands in for a list that has no rows. */
export default function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} color="outline" />
      <AppText variant="strong" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" color="secondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: 56, paddingHorizontal: 24, gap: 8 },
  text: { textAlign: 'center', maxWidth: 360 },
});
