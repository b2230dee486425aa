export { UsersAndTeamsScreen as default } from '@/components/admin/users-and-teams-screen';
