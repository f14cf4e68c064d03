export { EditProjectScreen as default } from '@/components/project-form/EditProjectScreen';
