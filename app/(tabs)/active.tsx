export { ActiveProjectsScreen as default } from '@/components/projects/ActiveProjectsScreen';
