export { WeekStartScreen as default } from '@/components/settings/WeekStartScreen';
