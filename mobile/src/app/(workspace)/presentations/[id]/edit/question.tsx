export { QuestionScreen as default } from '@/components/editor/question-screen';
