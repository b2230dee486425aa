export { ShareScreen as default } from '@/components/chat/share-screen';
