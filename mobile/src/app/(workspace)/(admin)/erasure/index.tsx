export { EraseClientScreen as default } from '@/components/erasure/erase-client-screen';
