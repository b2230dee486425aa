export { ReaderScreen as default } from '@/components/library/reader-screen';
