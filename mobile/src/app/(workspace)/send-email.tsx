export { SendEmailScreen as default } from '@/components/send-email/send-email-screen';
