export { MeetingSummaryScreen as default } from '@/components/meetings/meeting-summary-screen';
