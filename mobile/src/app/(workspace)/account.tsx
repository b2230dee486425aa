export { AccountScreen as default } from '@/components/settings/account-screen';
