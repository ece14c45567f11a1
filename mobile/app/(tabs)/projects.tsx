import ProjectsScreen from '@/components/projects/ProjectsScreen';

export default function ProjectsRoute() {
  return <ProjectsScreen />;
}
