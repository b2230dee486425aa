export { AnswerScreen as default } from '@/components/reports/answer-screen';
