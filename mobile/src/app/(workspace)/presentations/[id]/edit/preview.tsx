export { PreviewScreen as default } from '@/components/editor/preview-screen';
