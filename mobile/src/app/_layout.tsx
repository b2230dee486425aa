export { RootNavigator as default } from '@/components/navigation/root-navigator';
export { ErrorScreen as ErrorBoundary } from '@/components/navigation/error-screen';
