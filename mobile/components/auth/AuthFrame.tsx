import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../AppText';
import FormScroll from '../FormScroll';
import Logo from '../Logo';
import Section from '../Section';

interface AuthFrameProps {
  title: string;
  subtitle: string;
  /** Under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The page of each step before the lists. */
export default function AuthFrame({ title, subtitle, footer, children }: AuthFrameProps) {
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FormScroll contentStyle={styles.page}>
          <View role="main" style={styles.column}>
            <View style={styles.heading}>
              <Logo size={64} />
              <AppText variant="title" style={styles.centred}>
                {title}
              </AppText>
              <AppText color="secondary" style={styles.centred}>
                {subtitle}
              </AppText>
            </View>
            <Section>{children}</Section>
            {footer}
          </View>
        </FormScroll>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: 16 },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 16 },
  heading: { alignItems: 'center', gap: 8, paddingBottom: 8 },
  centred: { textAlign: 'center' },
});
