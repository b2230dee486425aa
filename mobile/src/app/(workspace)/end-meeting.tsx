export { EndMeetingScreen as default } from '@/components/meetings/end-meeting-screen';
