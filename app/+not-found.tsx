export { UnknownRouteScreen as default } from '@/components/app/UnknownRouteScreen';
