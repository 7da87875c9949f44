export { ErrorScreen as ErrorBoundary } from '@/features/shell/dead-end-screens';
export { RootLayout as default, routerSettings as unstable_settings } from '@/features/shell/root-layout';
