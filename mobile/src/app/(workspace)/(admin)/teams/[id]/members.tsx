export { TeamMembersScreen as default } from '@/components/admin/teams/team-members-screen';
