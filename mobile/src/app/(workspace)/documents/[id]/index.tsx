export { DocumentScreen as default } from '@/components/library/document-screen';
