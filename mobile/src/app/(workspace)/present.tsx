export { PresentScreen as default } from '@/components/present/present-screen';
