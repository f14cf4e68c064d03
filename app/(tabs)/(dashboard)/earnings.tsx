export { EarningsScreen as default } from '@/components/payments/EarningsScreen';
