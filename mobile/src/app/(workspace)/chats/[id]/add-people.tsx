export { AddPeopleScreen as default } from '@/components/chat/add-people-screen';
