export { MessagesScreen as default } from '@/components/messages-tab/messages-screen';
