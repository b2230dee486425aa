export { PersonScreen as default } from '@/components/admin/people/person-screen';
