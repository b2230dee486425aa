export { DetailsScreen as default } from '@/components/chat/details-screen';
