import { useStalledProjects } from '@/hooks/lists/useStalledProjects';
import ProjectList from '../projects/ProjectList';

/** The active projects that have no next action. */
export default function StalledProjects() {
  return (
    <ProjectList ids={useStalledProjects()} empty={{ title: 'Every project has a next action' }} />
  );
}
