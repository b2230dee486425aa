export { AssignDocumentScreen as default } from '@/components/assign/assign-document-screen';
