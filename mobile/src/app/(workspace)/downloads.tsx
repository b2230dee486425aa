export { DownloadsScreen as default } from '@/components/settings/downloads-screen';
