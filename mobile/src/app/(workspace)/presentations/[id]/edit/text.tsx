export { TextBoxesScreen as default } from '@/components/editor/text-boxes-screen';
