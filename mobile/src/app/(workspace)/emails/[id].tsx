export { SentEmailScreen as default } from '@/components/emails/sent-email-screen';
