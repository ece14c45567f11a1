import { monthOf } from '@gtd/core/time/dates';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/hooks/shell/useColors';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { FONTS } from '@/utils/theme';
import AppText from '../AppText';
import { encourage } from './words';

/** The three counts, on a green landscape. */
export default function StreakBanner() {
  const colors = useColors();
  const { current, best, thisMonth, today } = useLedger((ledger) => ({
    ...ledger.streaks(),
    thisMonth: ledger.greenCount(monthOf(ledger.today)),
    today: ledger.day(ledger.today),
  }));

  const count = (name: string, value: number, large = false) => (
    <View
      role="group"
      accessible
      aria-label={`${name}: ${value}`}
      style={large ? styles.lead : styles.side}
    >
      <AppText
        color="onFill"
        maxFontSizeMultiplier={1.3}
        style={[styles.number, large && styles.large]}
      >
        {value.toLocaleString()}
      </AppText>
      <AppText variant={large ? 'label' : 'caption'} color="onFill">
        {name}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.banner, { backgroundColor: colors.greenFill }]}>
      <Svg
        viewBox="0 0 400 140"
        preserveAspectRatio="none"
        width="100%"
        height="100%"
        style={styles.land}
        aria-hidden
      >
        <Path d="M0 118C70 96 130 104 190 78S320 18 400 34V140H0Z" fillOpacity={0.1} />
        <Path d="M0 92C80 84 150 118 230 108S340 74 400 82V140H0Z" fillOpacity={0.14} />
      </Svg>
      <View style={styles.words}>
        <View style={styles.counts}>
          {count('Current streak', current, true)}
          <View style={styles.pair}>
            {count('Best streak', best)}
            {count('This month', thisMonth)}
          </View>
        </View>
        <AppText variant="small" color="onFill">
          {encourage(today, { current, best })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 12, overflow: 'hidden' },
  land: { position: 'absolute' },
  words: { padding: 16, gap: 12 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 4,
  },
  lead: { flexGrow: 1 },
  pair: { flexDirection: 'row', gap: 14 },
  side: { alignItems: 'flex-end', paddingBottom: 1 },
  number: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  large: { fontSize: 52, lineHeight: 56, letterSpacing: -2 },
});
