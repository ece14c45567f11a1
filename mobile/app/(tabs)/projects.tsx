export { default } from '@/components/projects/ProjectsScreen';
