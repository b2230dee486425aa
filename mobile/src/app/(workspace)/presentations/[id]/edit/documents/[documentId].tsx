export { ChoosePagesScreen as default } from '@/components/editor/choose-pages-screen';
