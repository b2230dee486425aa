export { InviteScreen as default } from '@/components/admin/people/invite-screen';
