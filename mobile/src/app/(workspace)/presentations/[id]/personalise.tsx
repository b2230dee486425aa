export { PersonaliseScreen as default } from '@/components/personalise/personalise-screen';
