export { NewProjectSheet as default } from '@/components/project-form/NewProjectSheet';
