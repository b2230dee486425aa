export { PresentationsScreen as default } from '@/components/presentations/presentations-screen';
