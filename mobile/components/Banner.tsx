import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/shell/useAnnouncement';
import { useColors } from '@/hooks/shell/useColors';
import type { Hue } from '@/utils/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  text: string;
  hue?: Hue;
  /** Runs from edge to edge, as under the top bar. */
  flush?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** A standing message that does not interrupt. */
export default function Banner({ icon, text, hue = 'amber', flush, children }: BannerProps) {
  const backgroundColor = useColors()[`${hue}Tint`];
  useAnnouncement(hue === 'red' ? text : null);
  return (
    <View style={[styles.banner, flush ? styles.flush : styles.boxed, { backgroundColor }]}>
      <View role={hue === 'red' ? 'alert' : 'status'} style={styles.words}>
        <Icon name={icon} size={16} color={`${hue}Text`} />
        <AppText variant="label" color={`${hue}Text`} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  flush: { paddingHorizontal: 16, justifyContent: 'center' },
  boxed: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: 8 },
  words: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  text: { flexShrink: 1, minWidth: 0 },
});
