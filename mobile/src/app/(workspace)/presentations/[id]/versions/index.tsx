export { VersionHistoryScreen as default } from '@/components/versions/version-history-screen';
