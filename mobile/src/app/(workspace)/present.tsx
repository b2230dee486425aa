export { PresentScreen as default } from '@/components/present-mode/present-screen';
