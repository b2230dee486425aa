export { TimeZoneScreen as default } from '@/components/admin/organisation/time-zone-screen';
