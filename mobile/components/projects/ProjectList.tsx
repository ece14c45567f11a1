import type { ComponentProps } from 'react';
import EmptyState from '../EmptyState';
import RecordList from '../RecordList';
import ProjectCard from './ProjectCard';

interface ProjectListProps {
  ids: readonly string[];
  empty: Omit<ComponentProps<typeof EmptyState>, 'icon'>;
}

const renderRow = ({ item }: { item: string }) => <ProjectCard id={item} />;

/** Projects as cards. */
export default function ProjectList({ ids, empty }: ProjectListProps) {
  return (
    <RecordList ids={ids} renderRow={renderRow} empty={<EmptyState icon="folder-o" {...empty} />} />
  );
}
