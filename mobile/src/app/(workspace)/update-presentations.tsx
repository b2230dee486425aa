export { UpdatePresentationsScreen as default } from '@/components/replace/update-presentations-screen';
