export { InvoicedProjectsScreen as default } from '@/components/projects/InvoicedProjectsScreen';
