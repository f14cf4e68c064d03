export { AppRoot as default } from '@/components/app/AppRoot';
export { RenderErrorScreen as ErrorBoundary } from '@/components/app/RenderErrorScreen';

// A deep link to a sheet opens it above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
