export { OrganisationScreen as default } from '@/components/admin/organisation/organisation-screen';
