import { NotFoundScreen } from '@/components/navigation/not-found-screen';

export function NoMeetingScreen() {
  return (
    <NotFoundScreen title="No meeting is running" message="Choose a presentation to start one." />
  );
}
