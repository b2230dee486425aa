export { LibraryFolderScreen as default } from '@/components/library/library-folder-screen';
