export { TeamScreen as default } from '@/components/admin/teams/team-screen';
