import type { ProjectTally, Tally } from '@gtd/core/greenDays/week';
import { useState } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { formatMinutes } from '@/utils/duration';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Box from '../light/Box';

interface WeekProjectsProps {
  projects: ProjectTally[];
  /** What the bars show. */
  measure: keyof Tally;
}

const FIRST_SHOWN = 5;

function say({ actions, minutes }: Tally): string {
  const parts = [actions && countOf(actions, 'action'), minutes && formatMinutes(minutes)];
  return parts.filter(Boolean).join(' · ') || 'nothing';
}

/** Where a week's actions and time went. */
export default function WeekProjects({ projects, measure }: WeekProjectsProps) {
  const colors = useColors();
  const [showsAll, setShowsAll] = useState(false);
  if (projects.length === 0) {
    return (
      <AppText variant="small" color="secondary">
        Finish an action or start work on one, and it shows here under its project.
      </AppText>
    );
  }

  const most = Math.max(1, ...projects.map(({ week }) => week[measure]));
  const widthOf = (tally: Tally): DimensionValue => `${(100 * tally[measure]) / most}%`;

  return (
    <Box style={styles.list}>
      <AppText variant="label" color="secondary">
        By project
      </AppText>
      {projects.slice(0, showsAll ? undefined : FIRST_SHOWN).map(({ id, name, week, before }) => (
        <View
          key={id ?? ''}
          role="group"
          accessible
          aria-label={`${name ?? 'No project'}: ${say(week)}, the week before: ${say(before)}`}
          style={styles.project}
        >
          <Box style={styles.words}>
            <AppText variant="label" numberOfLines={1} style={styles.name}>
              {name ?? 'No project'}
            </AppText>
            <AppText variant="small">{say(week)}</AppText>
          </Box>
          <Box style={[styles.track, { backgroundColor: colors.raised }]}>
            <Box style={[styles.track, { width: widthOf(week), backgroundColor: colors.green }]} />
          </Box>
          <AppText variant="caption" color="secondary">
            Week before: {say(before)}
          </AppText>
        </View>
      ))}
      {!showsAll && projects.length > FIRST_SHOWN && (
        <Button
          look="plain"
          label={`Show ${projects.length - FIRST_SHOWN} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  project: { gap: 4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  track: { height: 6, borderRadius: 3 },
});
