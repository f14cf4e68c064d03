export { RenameClientScreen as default } from '@/components/clients/RenameClientScreen';
