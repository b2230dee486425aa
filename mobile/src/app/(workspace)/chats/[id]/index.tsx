export { ThreadScreen as default } from '@/components/chat/thread-screen';
