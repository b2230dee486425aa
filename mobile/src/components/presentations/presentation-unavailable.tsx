import { NotFoundScreen } from '@/components/navigation/not-found-screen';

export function PresentationUnavailable() {
  return (
    <NotFoundScreen
      title="This presentation isn’t available"
      message="It may have expired or been archived, or it isn’t assigned to you."
    />
  );
}
