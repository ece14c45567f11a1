import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export interface PlacardProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

/** A large icon over a sentence, where there is nothing else to show. */
export default function Placard({ icon, title, hint, children }: PlacardProps) {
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
