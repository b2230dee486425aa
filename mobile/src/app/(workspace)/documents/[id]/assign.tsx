export { AssignDocumentScreen as default } from '@/components/library/assign-document-screen';
