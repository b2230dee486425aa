export { AdminNavigator as default } from '@/components/admin/admin-navigator';
