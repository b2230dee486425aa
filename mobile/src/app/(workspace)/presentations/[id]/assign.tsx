export { AssignPresentationScreen as default } from '@/components/assign/assign-presentation-screen';
