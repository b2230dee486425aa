export { ChooseDocumentScreen as default } from '@/components/editor/choose-document-screen';
