export { PresentationSlidesScreen as default } from '@/components/presentations/presentation-slides-screen';
