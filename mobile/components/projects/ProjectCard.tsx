import { isStalled, partKey } from '@gtd/core/projects/projects';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useCount, useRecord } from '@/hooks/records/useRecords';
import { openDetail, useIsOpen } from '@/stores/shell/detail';
import { PROJECT_PARTS } from '@/stores/records/queries';
import { countOf } from '@/utils/format';
import { SOFT_SHADOW } from '@/utils/theme';
import AppText from '../AppText';
import Fact from '../Fact';
import NoteFacts from '../notes/NoteFacts';
import NoticeMark from '../notices/NoticeMark';
import Tappable from '../Tappable';

interface ProjectCardProps {
  id: string;
}

const EDGES = { active: 'accent', onhold: 'outline', done: 'green' } as const;

/** A project with its outcome and its count of open actions. */
export default memo(function ProjectCard({ id }: ProjectCardProps) {
  const colors = useColors();
  const project = useRecord('project', id);
  const open = useCount(PROJECT_PARTS, partKey(id, 'actions'));
  const selected = useIsOpen(id);
  if (!project) return null;

  const stalled = isStalled(project, open);
  const look = selected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.card, look]}>
      <View style={[styles.edge, { backgroundColor: colors[EDGES[project.status]] }]} />
      <Tappable onPress={() => openDetail('project', id)} dataSet={{ row: id }} style={styles.main}>
        <AppText variant="heading" role={undefined} aria-level={undefined} numberOfLines={2}>
          {project.name}
        </AppText>
        {project.outcome ? (
          <AppText variant="small" color="secondary" numberOfLines={1}>
            {project.outcome}
          </AppText>
        ) : null}
        <View style={styles.facts}>
          <Fact icon="check-square-o" text={countOf(open, 'open action')} />
          <NoteFacts title={project.name} also={project.outcome} notes={project.notes} />
          {stalled && <Fact hue="amber" text="No next action" />}
        </View>
      </Tappable>
      <NoticeMark entity="project" id={id} flush />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: 12,
    borderRadius: 12,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: SOFT_SHADOW,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  main: { padding: 16, paddingLeft: 18, gap: 4, borderRadius: 12 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
