export { NewChatScreen as default } from '@/components/chat/new-chat-screen';
