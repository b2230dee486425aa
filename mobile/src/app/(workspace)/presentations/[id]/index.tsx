export { PresentationScreen as default } from '@/components/presentations/presentation-screen';
