export { PaymentTermSheet as default } from '@/components/settings/PaymentTermSheet';
