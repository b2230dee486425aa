export { FindMeetingScreen as default } from '@/components/erasure/find-meeting-screen';
